import { useTranslation } from 'react-i18next';

import { isNameFieldFull } from '../../emrtd/lds/isNameFieldFull';
import { splitName } from '../../emrtd/lds/parseMrz';
import { convertToAlpha3 } from '../../services/document/countryCodes';
import type { InspectedDocument } from '../../services/document/inspectedDocument';
import {
  getLocalDate,
  isDocumentExpired,
  resolveBirthDate,
  resolveExpiryDate,
} from '../../services/document/mrzDates';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useDateText } from './useDateText';

/** A document's values as text in the holder's language. */
export interface DocumentValues {
  heading: string;
  name: string;
  birthDate: string;
  nationality: string;
  documentNumber: string;
  expiryDate: string;
  isExpired: boolean;
}

function capitalizeWords(text: string): string {
  return text.toLowerCase().replace(/(^|[ -])\S/g, (initial) => initial.toUpperCase());
}

export function useDocumentValues(document: InspectedDocument): DocumentValues {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const getDateText = useDateText();
  const today = getLocalDate(useServices().clock.getNow());
  const { mrz, additionalDetails, kind, issuingCountry } = document;
  const birthDate = resolveBirthDate(mrz.birthDate, today, additionalDetails.fullBirthDate);
  const [year, month, day] = resolveExpiryDate(mrz.expiryDate, today)?.split('-').map(Number) ?? [];
  // DG11 is also read for its birth date, and its name can be partial or in another script.
  const fullName = isNameFieldFull(mrz) && additionalDetails.fullName;
  const { surname, givenNames } = fullName ? splitName(fullName) : mrz;
  const name = `${givenNames} ${surname}`.trim();
  const unknown = t('chip.result.notStated');

  return {
    heading: [t(`common.documentKinds.${kind}`), formatCountry(issuingCountry)]
      .filter(Boolean)
      .join(' · '),
    name: capitalizeWords(name) || unknown,
    birthDate: birthDate ? getDateText(birthDate) : unknown,
    nationality: formatCountry(convertToAlpha3(mrz.nationality)) || unknown,
    documentNumber: mrz.documentNumber || unknown,
    expiryDate: year ? getDateText({ year, month, day }) : unknown,
    isExpired: isDocumentExpired(mrz, today),
  };
}
