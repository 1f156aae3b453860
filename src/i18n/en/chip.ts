import { chipResult } from './chipResult';
import { chipScan } from './chipScan';

export const chip = {
  illustration: {
    idCard: 'IDENTITY CARD',
    passport: 'PASSPORT',
    surname: 'SURNAME',
    name: 'NAME',
    birthDate: 'DATE OF BIRTH',
    expiryDate: 'EXPIRY DATE',
    supportNumber: 'NUM SOPORTE',
    passportNumber: 'PASSPORT NO.',
  },
  dates: {
    dayUnknown: '{{date}}, day unknown',
    monthUnknown: '{{year}}, month unknown',
    yearUnknown: 'Year unknown',
    notStated: 'No date',
  },
  key: {
    title: 'Unlock the chip',
    documentType: 'Document type',
    can: {
      heading: 'Enter the 6-digit number',
      body: 'It is on the front of your card, bottom right. It is not your PIN.',
      label: 'Card access number',
    },
    scanned: 'Read by the camera. Check the details, then continue.',
    documentNumber: 'Document number',
    documentNumberHint: {
      national_id: 'On a Spanish DNI, the support number (NUM SOPORTE)',
      passport: 'At the top right of the photo page',
    },
    birthDate: 'Date of birth',
    birthDateHint: 'As printed. Type XX for an unknown day or month.',
    expiryDate: 'Expiry date',
    expiryDateHint: 'As printed: day, month, year',
    datePlaceholder: 'DD MM YYYY',
    understoodAs: 'Read as {{date}}',
    useAlternative: 'I meant {{date}}',
    expiredWarning: 'This document has expired. You can still read its chip.',
    scan: { national_id: 'Scan the back of the card', passport: 'Scan the photo page' },
    scanInstead: 'Scan the back instead',
    typeDetails: 'Type the document details',
    useCan: 'Use the 6-digit number',
    problems: {
      can_length: 'Enter all 6 digits.',
      number_required: 'Enter the document number.',
      number_characters: 'Use only the letters A to Z and digits.',
      number_too_long: 'A passport number has at most 9 characters.',
      id_number_too_long:
        'The number has at most 9 characters, or 12 on Belgian and Portuguese cards.',
      personal_number:
        'That is your DNI or NIE number. Enter the document’s own number: the support number (NUM SOPORTE) or the passport number.',
      date_required: 'Enter the date.',
      date_unreadable: 'Type the day, month and year, such as 25 08 1985.',
      date_impossible: 'That date does not exist. Type the day first, then the month.',
      birth_in_future: 'That date is in the future. Enter your date of birth.',
      expiry_partial: 'Enter the whole expiry date.',
      expiry_before_birth: 'This is before the date of birth. Are the two dates swapped?',
    },
    rejections: {
      wrong_can: {
        title: 'Wrong key: the chip did not open',
        body: 'Check the 6 digits against the card you are holding to the phone.',
      },
      wrong_details: {
        title: 'Wrong key: the chip did not open',
        body: 'Check the number and both dates against your document. The letter O and the digit 0 are easy to mix up.',
      },
      can_not_supported: {
        title: 'This chip does not take a 6-digit number',
        body: 'Scan the document or type its details.',
      },
    },
    discard: {
      title: 'Discard what you entered?',
      body: 'You will need to enter it again to read the chip.',
      confirm: 'Discard',
      keep: 'Keep editing',
    },
  },
  mrz: {
    title: 'Scan the document',
    withoutCamera: 'You can also type the details.',
    typeInstead: 'Type it instead',
    example: {
      national_id: 'Show the back of your card, with its three lines of <<<. No photo is kept.',
      passport: 'Show the photo page, with its two lines of <<<. No photo is kept.',
    },
    guidance: {
      no_zone: 'Fit the document in the frame',
      too_dark: 'Too dark. Turn on the torch.',
      too_far: 'Move closer',
      cut_off: 'Move back until every line fits',
      unreadable: 'Hold still and tilt away from glare',
      confirming: 'Almost there. Hold still.',
    },
  },
  scan: chipScan,
  result: chipResult,
};
