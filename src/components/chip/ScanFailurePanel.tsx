import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chipLimits } from '../../config/limits';
import type { DeviceInfo } from '../../ports/device';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { ScanFailure } from '../../store/chip/chipFlow';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MessagePanel } from '../common/MessagePanel';
import { RowCard } from '../common/RowCard';
import { scanFailureViews } from './scanFailureViews';

const tipIcons = {
  otherPolling: 'refresh',
  removeCase: 'cellphone',
  useTable: 'table-furniture',
} as const;

interface ScanFailurePanelProps {
  failure: ScanFailure;
  /** The share of the chip's bytes that the next attempt keeps. */
  fraction: number;
  documentType: KeyDocumentType;
  platform: DeviceInfo['platform'];
}

function getTitle(t: TFunction, { failure, documentType }: ScanFailurePanelProps): string {
  return failure === 'tag_lost'
    ? t(`chip.scan.tagLost.${documentType}`)
    : t(`chip.scan.failures.${failure}.title`);
}

function getBody(t: TFunction, { failure, fraction }: ScanFailurePanelProps): string {
  const percent = Math.round(fraction * 100);
  if (percent > 0 && scanFailureViews[failure].hasPlacementTips) {
    return t('chip.scan.resume', { percent });
  }
  return t(`chip.scan.failures.${failure}.body`, {
    portraitLimit: chipLimits.maxPortraitFileByteCount / 1024,
    fileLimit: chipLimits.maxFileByteCount / 1024,
  });
}

function getTips(props: ScanFailurePanelProps): (keyof typeof tipIcons)[] {
  const { failure, fraction, documentType, platform } = props;
  const isCardUndetected = failure === 'no_tag' && fraction === 0 && documentType === 'national_id';
  return isCardUndetected && platform === 'ios'
    ? ['otherPolling', 'removeCase', 'useTable']
    : ['removeCase', 'useTable'];
}

export function ScanFailurePanel(props: ScanFailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const { icon, hasPlacementTips } = scanFailureViews[props.failure];
  return (
    <MessagePanel
      icon={icon}
      tone={props.failure === 'cancelled' ? 'primary' : 'warning'}
      title={getTitle(t, props)}
      body={getBody(t, props)}
    >
      {hasPlacementTips && (
        <RowCard>
          {getTips(props).map((tip) => (
            <ListRow
              key={tip}
              leading={<IconTile icon={tipIcons[tip]} />}
              title={t(`chip.scan.tips.${tip}.title`)}
              description={t(`chip.scan.tips.${tip}.body`)}
            />
          ))}
        </RowCard>
      )}
    </MessagePanel>
  );
}
