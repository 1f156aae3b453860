import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { SectionLabel } from '../common/SectionLabel';
import { toneColors } from '../common/tones';
import { findingTones, listFindings } from './checkFindings';

const toneIcons = {
  success: 'check-circle',
  neutral: 'minus-circle',
  warning: 'alert',
  danger: 'close-circle',
} as const;

/** Explains the verdict, one row for each check. */
export function CheckList({ document }: { document: InspectedDocument }): ReactElement {
  const { t } = useTranslation();
  const country = useFormatters().formatCountry(document.issuingCountry);
  return (
    <>
      <SectionLabel>{t(`chip.result.why.${document.passiveAuth}`)}</SectionLabel>
      <RowCard>
        {listFindings(document).map((finding) => {
          const tone = findingTones[finding];
          return (
            <ListRow
              key={finding}
              leading={
                <Icon name={toneIcons[tone]} size={22} color={toneColors[tone].foreground} />
              }
              title={t(`chip.result.checks.${finding}.title`, { country })}
              description={t(`chip.result.checks.${finding}.body`, { country })}
            />
          );
        })}
      </RowCard>
    </>
  );
}
