import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from '../common/MessagePanel';
import { PillButton } from '../common/PillButton';
import { validationTypeIcons } from '../common/validationTypeIcons';
import type { LogFilterProps } from './LogFilterBar';

/** The empty state of a filter or a search. */
export function NoMatchPanel({ filter, onChange }: LogFilterProps): ReactElement {
  const { t } = useTranslation();
  const { type, searchText } = filter;
  const removeTypeFilter = (): void => onChange({ type: undefined });

  if (type && searchText === '') {
    return (
      <MessagePanel
        icon={validationTypeIcons[type]}
        title={t(`validations.emptyFilter.${type}.title`)}
        body={t(`validations.emptyFilter.${type}.body`)}
      >
        <PillButton
          variant="text"
          label={t('validations.emptyFilter.action')}
          onPress={removeTypeFilter}
        />
      </MessagePanel>
    );
  }
  const body = type
    ? t('validations.emptySearch.bodyWithFilter', { filter: t(`validations.filter.${type}`) })
    : t('validations.emptySearch.body');
  return (
    <MessagePanel icon="magnify" title={t('validations.emptySearch.title')} body={body}>
      {type && (
        <PillButton
          variant="text"
          label={t('validations.emptySearch.searchAll')}
          onPress={removeTypeFilter}
        />
      )}
    </MessagePanel>
  );
}
