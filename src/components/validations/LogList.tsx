import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useValidationsStore } from '../../hooks/useStores';
import { useForegroundDate } from '../../hooks/validations/useForegroundDate';
import { insertDayHeadings } from '../../services/validations/groupByDay';
import type { LogEntry, UnreadableEntry } from '../../services/validations/logEntry';
import { PageList } from '../common/PageList';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { LogFilterBar } from './LogFilterBar';
import { LogListRow } from './LogListRow';
import { NoMatchPanel } from './NoMatchPanel';

interface LogListProps {
  entries: LogEntry[];
  onOpen: (id: string) => void;
}

export function LogList({ entries, onOpen }: LogListProps): ReactElement {
  const { t } = useTranslation();
  const { validationLog } = useServices();
  const now = useForegroundDate();
  const { filter, setFilter, loadFirstPage, loadNextPage } = useValidationsStore((state) => state);
  const [unreadableEntry, setUnreadableEntry] = useState<UnreadableEntry>();
  const items = useMemo(() => insertDayHeadings(entries), [entries]);

  function openEntry(entry: LogEntry): void {
    if (entry.kind === 'readable') onOpen(entry.validation.id);
    else setUnreadableEntry(entry);
  }

  async function deleteUnreadableEntry(locator: string): Promise<void> {
    await validationLog.deleteUnreadableEntry(locator);
    setUnreadableEntry(undefined);
    await loadFirstPage();
  }

  return (
    <>
      <PageList
        data={items}
        keyExtractor={(item) => (item.kind === 'day' ? `day-${item.firstLocator}` : item.locator)}
        getItemType={(item) => item.kind}
        onEndReached={loadNextPage}
        header={<LogFilterBar filter={filter} onChange={setFilter} />}
        emptyState={<NoMatchPanel filter={filter} onChange={setFilter} />}
        renderRow={(item) => <LogListRow item={item} now={now} onPress={openEntry} />}
      />
      {unreadableEntry && (
        <DeleteEntryDialog
          title={t(`validations.unreadable.${unreadableEntry.kind}.title`)}
          message={t(`validations.unreadable.${unreadableEntry.kind}.message`)}
          dismissLabel={t('validations.unreadable.keep')}
          onDelete={() => deleteUnreadableEntry(unreadableEntry.locator)}
          onDismiss={() => setUnreadableEntry(undefined)}
        />
      )}
    </>
  );
}
