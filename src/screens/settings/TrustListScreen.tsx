import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadedPage } from '../../components/settings/LoadedPage';
import { TrustListIssuers } from '../../components/settings/TrustListIssuers';
import { useTrustListSummary } from '../../hooks/settings/useTrustListSummary';

export function TrustListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedPage
      title={t('settings.trustList.title')}
      state={useTrustListSummary()}
      renderList={(summary) => <TrustListIssuers summary={summary} />}
    />
  );
}
