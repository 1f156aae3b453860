import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DeviceInfo } from '../../ports/device';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { ScanStage } from '../../store/chip/chipFlow';
import { ThemedText } from '../common/ThemedText';
import { ChipTapIllustration } from '../illustrations/ChipTapIllustration';
import { StageList } from './StageList';

const MIN_ILLUSTRATION_SIZE = 110;
const MAX_ILLUSTRATION_SIZE = 280;
/** The header, the instructions, the stages and the footer at the default text size. */
const RESERVED_HEIGHT = 600;

interface ScanProgressPanelProps {
  stage: ScanStage;
  fraction: number;
  documentType: KeyDocumentType;
  platform: DeviceInfo['platform'];
}

function getInstructions(
  t: TFunction,
  { stage, documentType, platform }: ScanProgressPanelProps,
): [title: string, body: string] {
  if (stage === 'checking') return [t('chip.scan.checking'), t('chip.scan.checkingBody')];
  if (stage !== 'connecting') {
    return [t('chip.scan.holdStill'), t(`chip.scan.holdStillBody.${documentType}`)];
  }
  return [
    t(`chip.scan.waiting.${documentType}`),
    t(`chip.scan.placement.${platform}.${documentType}`),
  ];
}

export function ScanProgressPanel(props: ScanProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  const { stage, fraction, documentType, platform } = props;
  const [title, body] = getInstructions(t, props);
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;

  return (
    <>
      <ChipTapIllustration
        size={Math.min(Math.max(freeHeight, MIN_ILLUSTRATION_SIZE), MAX_ILLUSTRATION_SIZE)}
        documentType={documentType}
        platform={platform}
        isSearching={stage === 'connecting'}
      />
      <View className="min-h-[74px] justify-center gap-1">
        <ThemedText role="heading" variant="title" className="text-center">
          {title}
        </ThemedText>
        <ThemedText color="secondary" className="text-center">
          {body}
        </ThemedText>
      </View>
      <StageList activeStage={stage} fraction={fraction} />
    </>
  );
}
