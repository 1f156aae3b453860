import type { LogEntry } from './logEntry';

export interface DayHeading {
  kind: 'day';
  /** The locator of the first row under the heading: a clock change can repeat a day. */
  firstLocator: string;
  date: Date;
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

export function getRelativeDay(date: Date, now: Date): 'today' | 'yesterday' | undefined {
  if (isSameDay(date, now)) return 'today';
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return isSameDay(date, yesterday) ? 'yesterday' : undefined;
}

/** Inserts a heading before the first row of each local day. Unreadable rows have no date. */
export function insertDayHeadings(entries: LogEntry[]): (LogEntry | DayHeading)[] {
  let currentDate: Date | undefined;
  return entries.flatMap<LogEntry | DayHeading>((entry) => {
    if (entry.kind !== 'readable') return [entry];
    const date = new Date(entry.validation.createdAt);
    if (currentDate && isSameDay(currentDate, date)) return [entry];
    currentDate = date;
    return [{ kind: 'day', firstLocator: entry.locator, date }, entry];
  });
}
