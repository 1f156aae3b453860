import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageList } from '../../components/common/PageList';
import { ThemedText } from '../../components/common/ThemedText';
import { LoadedPage } from '../../components/settings/LoadedPage';
import { useLoadedValue } from '../../hooks/settings/useLoadedValue';
import { useRouteParams } from '../../navigation/useAppNavigation';
import { loadLicences } from '../../services/settings/licences';

export function LicenceTextScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useRouteParams<'LicenceText'>();
  return (
    <LoadedPage
      title={t('settings.licences.title')}
      state={useLoadedValue(loadLicences)}
      renderList={(licences) => (
        <PageList
          data={licences.find((licence) => licence.name === name)?.text.split('\n\n')}
          header={
            <ThemedText role="heading" variant="header">
              {name}
            </ThemedText>
          }
          renderRow={(paragraph) => (
            <ThemedText variant="caption" color="body" className="pb-3">
              {paragraph}
            </ThemedText>
          )}
        />
      )}
    />
  );
}
