import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestBlock } from '../../services/request/admitRequest';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';
import { AppLockGate } from '../privacy/AppLockGate';
import { AnsweredPanel } from './AnsweredPanel';
import type { MessageView } from './messageView';

const blockViews = {
  invalid_link: { icon: 'link-variant-off', tone: 'danger' },
  no_reader: { icon: 'cellphone-nfc-off', tone: 'warning' },
  clock_behind: { icon: 'calendar-alert', tone: 'warning' },
  log_unavailable: { icon: 'database-alert-outline', tone: 'danger' },
} satisfies Record<string, MessageView>;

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
