import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Validation } from '../../services/validations/validation';
import { Badge } from '../common/Badge';
import type { Tone } from '../common/tones';
import { getDisplayStatus, type DisplayStatus } from './validationText';

export const statusTones: Record<DisplayStatus, Tone> = {
  queued: 'warning',
  sending: 'primary',
  completed: 'success',
  refused: 'neutral',
  failed: 'danger',
  expired: 'neutral',
};

export function OutcomeBadge({ validation }: { validation: Validation }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(validation);
  return <Badge label={t(`validations.statuses.${status}`)} tone={statusTones[status]} />;
}
