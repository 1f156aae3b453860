import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { matchesSearch } from '../../services/settings/searchText';
import type { TrustListSummary } from '../../services/trust/trustStore';
import { MessagePanel } from '../common/MessagePanel';
import { PageList } from '../common/PageList';
import { SearchField } from '../common/SearchField';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { CardSlice } from './CardSlice';
import { TrustListOverview } from './TrustListOverview';

interface Issuer {
  code: string;
  name: string;
}

function useSortedIssuers(codes: string[]): Issuer[] {
  const { t, i18n } = useTranslation();
  const { formatCountry } = useFormatters();
  return useMemo(() => {
    const organisations: Partial<Record<string, string>> = t('settings.trustList.organisations', {
      returnObjects: true,
    });
    const collator = new Intl.Collator(i18n.language);
    return codes
      .map((code) => ({ code, name: organisations[code] ?? formatCountry(code) }))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [codes, t, i18n.language, formatCountry]);
}

export function TrustListIssuers({ summary }: { summary: TrustListSummary }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const issuers = useSortedIssuers(summary.issuingStates);
  const matches = issuers.filter(({ code, name }) => matchesSearch(`${name} ${code}`, searchText));

  return (
    <PageList
      data={matches}
      keyExtractor={(issuer) => issuer.code}
      header={
        <>
          <SearchField
            label={t('settings.trustList.search')}
            value={searchText}
            onChange={setSearchText}
          />
          {searchText === '' && (
            <>
              <TrustListOverview summary={summary} />
              <SectionLabel>
                {t('settings.trustList.count', { total: issuers.length })}
              </SectionLabel>
            </>
          )}
        </>
      }
      emptyState={
        <MessagePanel
          icon="earth-off"
          title={t('settings.trustList.noMatch.title')}
          body={t('settings.trustList.noMatch.body')}
        />
      }
      renderRow={({ code, name }, index) => (
        <CardSlice index={index} rowCount={matches.length}>
          <View accessible className="flex-row items-center gap-3 px-4 py-3">
            <ThemedText className="flex-1">{name}</ThemedText>
            <ThemedText variant="label">{code}</ThemedText>
          </View>
        </CardSlice>
      )}
    />
  );
}
