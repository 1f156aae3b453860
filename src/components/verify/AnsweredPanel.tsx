import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useValidation } from '../../hooks/validations/useValidation';
import type { Validation } from '../../services/validations/validation';
import { LocatorCard } from '../common/LocatorCard';
import { MessagePanel } from '../common/MessagePanel';
import type { MessageView } from './messageView';

const answeredViews = {
  completed: { icon: 'check-decagram-outline', tone: 'success' },
  pending: { icon: 'send-clock-outline', tone: 'warning' },
  undelivered: { icon: 'alert-circle-outline', tone: 'danger' },
} satisfies Record<string, MessageView>;

/** The row of a request that was opened again. It follows a pending row to its final status. */
export function AnsweredPanel({ row }: { row: Validation }): ReactElement {
  const { t } = useTranslation();
  const [state] = useValidation(row.id);
  const { status } = state.status === 'ready' ? state.validation : row;
  const name = status === 'completed' || status === 'pending' ? status : 'undelivered';
  const values = { business: row.businessName, host: row.callbackHost };
  return (
    <MessagePanel
      {...answeredViews[name]}
      title={t(`verify.blocked.${name}.title`)}
      body={t(`verify.blocked.${name}.body`, values)}
    >
      <LocatorCard locator={row.locator} hint={t('verify.result.locatorHint')} />
    </MessagePanel>
  );
}
