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
  scan: {
    title: 'Read the chip',
    waiting: {
      national_id: 'Hold your phone to the card',
      passport: 'Hold your phone to the passport',
    },
    placement: {
      ios: {
        national_id: 'Rest the top of your phone flat on the card.',
        passport:
          'Rest the top of your phone on the closed passport. If nothing happens, try the photo page.',
      },
      android: {
        national_id:
          'Rest the middle of your phone’s back on the card, and slide it slowly until it buzzes.',
        passport:
          'Rest your phone’s back on the closed passport. If nothing happens, try the photo page.',
      },
    },
    holdStill: 'Hold still',
    holdStillBody: {
      national_id: 'Keep your phone flat on the card.',
      passport: 'Keep your phone flat on the passport.',
    },
    checking: 'Chip read',
    checkingBody: 'You can put the document away.',
    stages: {
      connecting: 'Connecting',
      authenticating: 'Authenticating',
      reading: 'Reading data groups',
      checking: 'Checking signature',
    },
    stageStates: {
      done: '{{stage}}: done',
      active: '{{stage}}: in progress',
      pending: '{{stage}}: waiting',
    },
    percent: '{{percent}}%',
    sheet: {
      keyRejected: 'The chip did not accept the key',
      authenticating: 'Unlocking the chip. Hold still.',
      reading: 'Reading, {{percent}}%. Hold still.',
    },
    openNfcSettings: 'Open NFC settings',
    tryAnother: 'Try another document',
    tagLost: { national_id: 'The card moved', passport: 'The passport moved' },
    resume: 'We have read {{percent}}%. Put it back and we will carry on from there.',
    failures: {
      cancelled: { title: 'Reading paused', body: 'Try again when your document is at hand.' },
      nfc_disabled: {
        title: 'NFC is turned off',
        body: 'Turn on NFC in your phone’s settings. Reading starts when you come back.',
      },
      nfc_busy: {
        title: 'The reader is busy',
        body: 'Your phone’s contactless reader is in use. Wait a few seconds, then try again.',
      },
      no_tag: {
        title: 'No chip found',
        body: 'Check that your document has the chip symbol, a rectangle with a circle in it.',
      },
      tag_lost: {
        title: 'The document moved',
        body: 'Put it back and keep it still until the end.',
      },
      not_a_document: {
        title: 'That is not an identity document',
        body: 'It may be a bank or travel card. Move other cards away and hold only your document to the phone.',
      },
      unsupported_document: {
        title: 'This document is not supported',
        body: 'Its chip uses a kind of security that Sigilo cannot open. Use another ID card or passport.',
      },
      different_document: {
        title: 'That is a different document',
        body: 'Reading will start again from the beginning. Use the same document throughout.',
      },
      secure_channel_error: {
        title: 'The connection was disturbed',
        body: 'The chip’s replies did not arrive intact. Keep it still and try again.',
      },
      malformed_data: {
        title: 'The chip’s data is unreadable',
        body: 'Try once more. If it happens again, the chip may be damaged: ask the office that issued it.',
      },
      file_too_large: {
        title: 'The chip holds too much data',
        body: 'Sigilo reads photos up to {{portraitLimit}} KB and other files up to {{fileLimit}} KB. Use another ID card or passport.',
      },
      unsupported_algorithm: {
        title: 'The signature cannot be checked',
        body: 'The issuer signs in a way that Sigilo does not know yet. It does not mean that the document is false. Update the app or use another document.',
      },
      unexpected: {
        title: 'The check could not finish',
        body: 'The fault is in the app, not in your document. Try again.',
      },
    },
    tips: {
      removeCase: { title: 'Take the case off', body: 'Metal and wallets block the signal' },
      useTable: { title: 'Lay it on a table', body: 'Then rest the phone on top of it' },
      otherPolling: {
        title: 'Try once more',
        body: 'Some cards, such as French ones, are found only on the next try',
      },
    },
  },
  result: {
    title: 'Your chip',
    name: 'Name',
    birthDate: 'Date of birth',
    nationality: 'Nationality',
    documentNumber: 'Document number',
    expires: 'Expires',
    expired: 'Expired',
    portrait: 'Photo from the chip',
    notStated: 'Not stated',
    noPortrait: 'Photo cannot be shown',
    verdicts: { genuine: 'Genuine', unknown_issuer: 'Issuer unknown', tampered: 'Tampered' },
    why: {
      genuine: 'Why it is genuine',
      unknown_issuer: 'Why the issuer is unknown',
      tampered: 'Why it cannot be trusted',
    },
    notices: {
      tampered: {
        title: 'Do not rely on these details',
        body: 'This chip failed a security check. If the document is yours, ask the office that issued it.',
      },
      unknown_issuer: {
        title: 'We cannot confirm who issued it',
        body: 'This does not mean that it is false. An app update may bring the issuer’s certificate.',
      },
      incomplete: {
        title: 'The copy check did not finish',
        body: 'Read the chip again. A copied chip would never finish it.',
      },
      expired: {
        title: 'This document has expired',
        body: 'Businesses may not accept it.',
      },
    },
    checks: {
      signature_trusted: {
        title: 'Signed by {{country}}',
        body: 'The signature matches the issuer’s certificate',
      },
      signature_untrusted: {
        title: 'Signer not recognised',
        body: 'None of this app’s certificates for {{country}} vouches for the signature',
      },
      signature_invalid: {
        title: 'The signature is not valid',
        body: 'It does not match the data it is meant to cover',
      },
      hashes_valid: { title: 'Nothing was changed', body: 'The data read matches what was signed' },
      hashes_invalid: {
        title: 'The data was changed',
        body: 'The data read differs from what was signed',
      },
      hashes_unproven: {
        title: 'Changes cannot be ruled out',
        body: 'The data matches a signature that is not confirmed',
      },
      clone_active_authentication: {
        title: 'Original chip',
        body: 'It signed a fresh challenge with a key that cannot be copied (Active Authentication)',
      },
      clone_chip_authentication: {
        title: 'Original chip',
        body: 'It proved that it holds a key that cannot be copied (Chip Authentication)',
      },
      clone_pace_cam: {
        title: 'Original chip',
        body: 'While unlocking, it proved that it holds a key that cannot be copied (PACE-CAM)',
      },
      clone_unproven: {
        title: 'Copy check not conclusive',
        body: 'The chip answered correctly, but that counts only when the other checks pass',
      },
      clone_not_supported: {
        title: 'No copy check on this chip',
        body: 'Like many older chips, it cannot prove that it is not a copy',
      },
      clone_incomplete: {
        title: 'Copy check incomplete',
        body: 'The chip offers the check but did not complete it',
      },
      clone_failed: {
        title: 'The chip may be a copy',
        body: 'It could not prove that it holds the original’s key',
      },
    },
    save: 'Save to log',
    saveFailed: {
      title: 'The read was not saved',
      body: 'The log could not be written. Free some storage and try again.',
      leave: 'Leave without saving',
    },
  },
};
