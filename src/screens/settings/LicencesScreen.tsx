import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceList } from '../../components/settings/LicenceList';
import { LoadedPage } from '../../components/settings/LoadedPage';
import { useLoadedValue } from '../../hooks/settings/useLoadedValue';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { loadLicences } from '../../services/settings/licences';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LoadedPage
      title={t('settings.licences.title')}
      state={useLoadedValue(loadLicences)}
      renderList={(licences) => (
        <LicenceList
          licences={licences}
          onOpen={(name) => navigation.navigate('LicenceText', { name })}
        />
      )}
    />
  );
}
