import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestBlock } from '../../services/request/admitRequest';
import type { Validation } from '../../services/validations/validation';
import { LocatorCard } from '../common/LocatorCard';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';
import { AppLockGate } from '../privacy/AppLockGate';
import type { MessageView } from './messageView';

const blockViews = {
  invalid_link: { icon: 'link-variant-off', tone: 'danger' },
  no_reader: { icon: 'cellphone-nfc-off', tone: 'warning' },
  clock_behind: { icon: 'calendar-alert', tone: 'warning' },
  log_unavailable: { icon: 'database-alert-outline', tone: 'danger' },
} satisfies Record<string, MessageView>;

function AnsweredPanel({ row }: { row: Validation }): ReactElement {
  const { t } = useTranslation();
  const status = row.status === 'pending' ? 'pending' : 'completed';
  return (
    <MessagePanel
      icon={status === 'pending' ? 'send-clock-outline' : 'check-decagram-outline'}
      tone={status === 'pending' ? 'warning' : 'success'}
      title={t(`verify.blocked.${status}.title`)}
      body={t(`verify.blocked.${status}.body`, {
        business: row.businessName,
        host: row.callbackHost,
      })}
    >
      <LocatorCard locator={row.locator} hint={t('verify.result.locatorHint')} />
    </MessagePanel>
  );
}

export function BlockPanel({ block }: { block: RequestBlock }): ReactElement {
  const { t } = useTranslation();
  if (block.cause === 'already_answered') {
    return (
      <AppLockGate>
        <AnsweredPanel row={block.row} />
      </AppLockGate>
    );
  }

  const body =
    block.cause === 'invalid_link'
      ? t(`verify.rejections.${block.rejection}`)
      : t(`verify.blocked.${block.cause}.body`);
  return (
    <MessagePanel
      {...blockViews[block.cause]}
      title={t(`verify.blocked.${block.cause}.title`)}
      body={body}
    >
      <Notice tone="primary" message={t(`verify.blocked.${block.cause}.nextStep`)} />
    </MessagePanel>
  );
}
