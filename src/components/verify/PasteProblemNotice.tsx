import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PasteProblem } from '../../hooks/verify/usePasteLink';
import { Notice } from '../common/Notice';

export function PasteProblemNotice({ problem }: { problem: PasteProblem }): ReactElement {
  const { t } = useTranslation();
  const message = t(`verify.entry.clipboard.${problem}`);
  useAnnouncement(message);
  return (
    <Notice
      tone="warning"
      icon="clipboard-alert-outline"
      title={t('verify.entry.clipboard.title')}
      message={message}
    />
  );
}
