import type { ActionFailure } from '../../store/settings/settingsStore';
import type { IconName } from '../common/Icon';

export const lockIcons: Record<ActionFailure | 'locked', IconName> = {
  locked: 'lock-outline',
  cancelled: 'lock-outline',
  not_enrolled: 'cellphone-lock',
  locked_out: 'timer-lock-outline',
  failed: 'lock-alert-outline',
  not_saved: 'database-alert-outline',
};
