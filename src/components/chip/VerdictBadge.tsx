import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassiveAuthVerdict } from '../../services/document/inspectedDocument';
import { Badge } from '../common/Badge';

const verdictStyles = {
  genuine: { tone: 'success', icon: 'shield-check' },
  unknown_issuer: { tone: 'warning', icon: 'shield-search' },
  tampered: { tone: 'danger', icon: 'shield-alert' },
} as const;

export function VerdictBadge({ verdict }: { verdict: PassiveAuthVerdict }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`chip.result.verdicts.${verdict}`)} {...verdictStyles[verdict]} />;
}
