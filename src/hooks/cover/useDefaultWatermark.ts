import { useTranslation } from 'react-i18next';

import { RECIPIENT_PLACEHOLDER } from '../../services/redaction/watermarkText';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

/** Returns a function that gives "Copy for: ____ – date" for the current day. */
export function useDefaultWatermark(): () => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  return () =>
    t('cover.watermark.template', {
      recipient: RECIPIENT_PLACEHOLDER,
      date: formatDate(clock.getNow(), 'short'),
    });
}
