import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectedDocument } from '../../services/document/inspectedDocument';
import { Notice } from '../common/Notice';

interface ResultNoticesProps {
  document: InspectedDocument;
  isExpired: boolean;
}

/** What qualifies the badge, most serious first. */
export function ResultNotices({ document, isExpired }: ResultNoticesProps): ReactElement {
  const { t } = useTranslation();
  const notices = [
    document.passiveAuth !== 'genuine' && document.passiveAuth,
    document.chipAuthenticity === 'incomplete' && document.chipAuthenticity,
    isExpired && ('expired' as const),
  ].filter((notice) => notice !== false);

  return (
    <>
      {notices.map((notice) => (
        <Notice
          key={notice}
          tone={notice === 'tampered' ? 'danger' : 'warning'}
          title={t(`chip.result.notices.${notice}.title`)}
          message={t(`chip.result.notices.${notice}.body`)}
        />
      ))}
    </>
  );
}
