import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validationTypes } from '../../services/validations/validation';
import type { LogFilter } from '../../store/validations/validationsStore';
import { ChoiceChips } from '../common/ChoiceChips';
import { SearchField } from '../common/SearchField';

export interface LogFilterProps {
  filter: LogFilter;
  onChange: (changes: Partial<LogFilter>) => void;
}

const filterValues = ['all', ...validationTypes] as const;

export function LogFilterBar({ filter, onChange }: LogFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('validations.search')}
        autoCapitalize="characters"
        value={filter.searchText}
        onChange={(searchText) => onChange({ searchText })}
      />
      <ChoiceChips
        label={t('validations.filter.label')}
        options={filterValues.map((value) => ({ value, label: t(`validations.filter.${value}`) }))}
        value={filter.type ?? 'all'}
        onChange={(value) => onChange({ type: value === 'all' ? undefined : value })}
      />
    </>
  );
}
