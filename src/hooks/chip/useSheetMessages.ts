import { useTranslation } from 'react-i18next';

import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { SheetMessages } from '../../store/chip/chipScan';

/** The text of the iOS system sheet, which covers the lower half of Chip scan. */
export function useSheetMessages(documentType: KeyDocumentType): SheetMessages {
  const { t } = useTranslation();
  return {
    getSheetMessage: ({ stage, fraction }) =>
      stage === 'connecting'
        ? t(`chip.scan.placement.ios.${documentType}`)
        : t(`chip.scan.sheet.${stage}`, { percent: Math.round(fraction * 100) }),
    getSheetFailureMessage: (failure) =>
      failure === 'wrong_key' || failure === 'can_not_supported'
        ? t('chip.scan.sheet.keyRejected')
        : t(`chip.scan.failures.${failure}.title`),
  };
}
