import type { LogEntry } from './logEntry';

export interface DayHeading {
  kind: 'day';
  /** The locator of the first row under the heading: a clock change can repeat a day. */
  firstLocator: string;
  date: Date;
}

export function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** Inserts a heading before the first row of each local day. Unreadable rows have no date. */
export function insertDayHeadings(entries: LogEntry[]): (LogEntry | DayHeading)[] {
  let currentDate: Date | undefined;
  return entries.flatMap((entry) => {
    if (entry.kind !== 'readable') return [entry];
    const date = new Date(entry.validation.createdAt);
    if (currentDate && isSameDay(currentDate, date)) return [entry];
    currentDate = date;
    return [{ kind: 'day', firstLocator: entry.locator, date }, entry];
  });
}
