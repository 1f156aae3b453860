import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Licence } from '../../services/settings/licences';
import { matchesSearch } from '../../services/settings/searchText';
import { ListRow } from '../common/ListRow';
import { MessagePanel } from '../common/MessagePanel';
import { PageList } from '../common/PageList';
import { SearchField } from '../common/SearchField';
import { CardSlice } from './CardSlice';

interface LicenceListProps {
  licences: Licence[];
  onOpen: (name: string) => void;
}

export function LicenceList({ licences, onOpen }: LicenceListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = licences.filter(({ name, spdxId = '' }) =>
    matchesSearch(`${name} ${spdxId}`, searchText),
  );
  return (
    <PageList
      data={matches}
      keyExtractor={(licence) => licence.name}
      header={
        <SearchField
          label={t('settings.licences.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      emptyState={
        <MessagePanel
          icon="magnify"
          title={t('settings.licences.noMatch.title')}
          body={t('settings.licences.noMatch.body')}
        />
      }
      renderRow={({ name, spdxId }, index) => (
        <CardSlice index={index} rowCount={matches.length}>
          <ListRow title={name} description={spdxId} onPress={() => onOpen(name)} />
        </CardSlice>
      )}
    />
  );
}
