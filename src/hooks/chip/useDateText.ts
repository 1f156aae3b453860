import { useTranslation } from 'react-i18next';

import type { TypedDate } from '../../services/chip-key/typedDate';
import { useFormatters } from '../useFormatters';

/** Returns the function that writes a date in words, naming any part that is unknown. */
export function useDateText(): (date: TypedDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ year, month, day }) => {
    if (!year) return t(month ? 'chip.dates.yearUnknown' : 'chip.dates.notStated');
    if (!month) return t('chip.dates.monthUnknown', { year });
    const date = new Date(year, month - 1, day || 1, 12);
    if (!day) return t('chip.dates.dayUnknown', { date: formatDate(date, 'monthAndYear') });
    return formatDate(date, 'long');
  };
}
