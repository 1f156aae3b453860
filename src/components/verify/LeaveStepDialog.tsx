import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before going back from a step after the chip read, which drops the chip data. */
export function LeaveStepDialog(confirmation: LeaveConfirmation): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...confirmation}
      icon="undo-variant"
      tone="warning"
      title={t('verify.consent.leave.title')}
      message={t('verify.consent.leave.message')}
      confirmLabel={t('verify.consent.leave.confirm')}
      dismissLabel={t('verify.consent.leave.dismiss')}
    />
  );
}
