export const chipScan = {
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
      body: 'Sigilo reads photos up to {{portraitLimit}}\u00a0KB and other files up to {{fileLimit}}\u00a0KB. Use another ID card or passport.',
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
};
