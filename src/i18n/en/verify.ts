export const verify = {
  entry: {
    title: 'Verify for a business',
    heading: 'Open their request',
    body: 'A business sends you a link or shows you a QR code. You see what it asks first.',
    scan: 'Scan QR code',
    scanHint: 'On their screen, counter or letter',
    paste: 'Paste link',
    pasteHint: 'Copy it from their message first',
    privacy: 'Nothing about you leaves this phone until you tap Send. Your photo never does.',
    clipboard: {
      title: 'No request link to paste',
      empty: 'Nothing is copied, or pasting was not allowed. Copy the link and try again.',
      no_link: 'What you copied has no link that starts with sigilo://verify. Copy the whole link.',
    },
  },
  scan: {
    title: 'Scan QR code',
    searching: 'Point the camera at the business’s QR code',
    other_code: 'That QR code is not a Sigilo request',
    found: 'Opening the request…',
    pasteInstead: 'Paste a link instead',
  },
  replace: {
    title: 'Open the new request?',
    message: 'What you are doing now will be closed, and you would have to start it again.',
    confirm: 'Open the request',
    dismiss: 'Carry on here',
  },
  blocked: {
    invalid_link: {
      title: 'This link cannot be used',
      nextStep: 'Nothing was read or sent. Ask the business for a new link.',
      action: 'Try another link',
    },
    no_reader: {
      title: 'Open this link on a phone',
      body: '$t(common.readerNote)',
      nextStep: 'Nothing was read or sent. You can still cover a copy on this device.',
    },
    clock_behind: {
      title: 'This phone’s date is wrong',
      body: 'It is set to a day in the past, so your age cannot be worked out.',
      nextStep: 'Set the date and time automatically in your phone’s settings, then try again.',
    },
    log_unavailable: {
      title: 'Your validations cannot be saved',
      body: 'Every answer is logged on this phone first, so nothing was read or sent.',
      nextStep: 'Free up some storage or check the Validations tab, then try again.',
    },
    completed: {
      title: 'You have already answered',
      body: '{{business}} ({{host}}) received your answer to this request.',
    },
    undelivered: {
      title: 'Your answer was not delivered',
      body: '{{business}} ({{host}}) did not accept it. Open the link again to retry.',
    },
    pending: {
      title: 'Your answer is on its way',
      body: 'Keep Sigilo open until it reaches {{business}} ({{host}}).',
    },
  },
  rejections: {
    not_a_request: 'It is not a Sigilo request.',
    too_long: 'It is longer than the 8 KB that a request may be.',
    malformed_encoding: 'Some of its characters were damaged on the way.',
    repeated_parameter: 'It gives the same detail twice, so its meaning is unclear.',
    invalid_request_id: 'Its request number is missing, unreadable or over 128 characters.',
    invalid_business_name:
      'The business’s name is missing, has hidden characters or is over 200 characters.',
    invalid_callback: 'The address for your answer is missing, not valid or over 2,048 characters.',
    insecure_callback: 'It asks for your answer over a connection that is not secure (not HTTPS).',
    callback_credentials:
      'The address for your answer has a user name in it, which can disguise where it goes.',
    missing_nonce: 'It has no one-time code, so your answer could be reused.',
    invalid_nonce: 'Its one-time code is not 16 to 64 readable characters.',
    no_claims: 'It does not ask you to confirm anything.',
    malformed_claims: 'Its questions cannot be read. The link may have been cut short.',
    unknown_claim:
      'It asks for something other than your age, your name or that the document is yours.',
    repeated_claim:
      'It asks the same kind of question twice, which could reveal more than a yes or no.',
    invalid_age: 'The age that it asks about is not a whole number from 1 to 130.',
    invalid_name:
      'The name that it asks about is missing, has hidden characters or is over 200 characters.',
    invalid_expiry: 'Its expiry time is missing or unclear. The link may have been cut short.',
  },
  review: {
    title: 'Request',
    hostNote: 'The name is given by the link. Your answer goes to',
    claimsLabel: 'They ask you to confirm',
    age_over: 'You are {{param}} or over',
    name_match: 'Your name is {{param}}',
    holder: 'The document is yours',
    yesOrNo: 'Answered with yes or no',
    selfieStays: 'Selfie stays on this phone',
    noSelfieAttempts: 'No selfie attempts are left for this request',
    declined: 'Not answered',
    nothingApproved:
      'With everything switched off, there is nothing to answer. Declining sends nothing.',
    decline: 'Decline',
    expiresIn: {
      second_one: 'Expires in {{count}} second',
      second_other: 'Expires in {{count}} seconds',
      minute_one: 'Expires in {{count}} minute',
      minute_other: 'Expires in {{count}} minutes',
      date: 'Expires {{date}}',
    },
  },
  claims: {
    age_over: 'Age ≥ {{param}}',
    name_match: 'Name is {{param}}',
    holder: 'The document is yours',
    yes: 'yes',
    no: 'no',
  },
  consent: {
    title: 'Review and send',
    goingTo: 'Going to {{host}}',
    issuerSignature: 'Issuer signature',
    attached: 'Attached',
    document: 'Document',
    expired: 'Expired',
    falseReasons: {
      age_over: 'By the birth date on your chip, you are under {{param}}.',
      name_match: 'The name on your chip is {{name}}.',
      holder: 'The selfie did not match your document.',
      expired: 'It expired on {{date}}. The business is told that it has expired.',
    },
    evidence: {
      choose: 'Choose what goes with your answers',
      fixed: 'What goes with your answers',
      answers_only: 'Answers only',
      answersOnlyHint:
        'No data group is sent. The business has to take this app’s word for the answers.',
      with_proof: 'Answers with proof',
      withProofHint: 'The business can check them, and sees all of data group 1:',
      chipSignature: 'Data group 15 (public key) and chip signature',
      would_reveal_declined: 'Proof is not offered: it would reveal what you chose not to answer.',
    },
    dg1: {
      holder: '{{name}} · {{sex}} · Nationality: {{nationality}}',
      birth: 'Born {{birthDate}}',
      document: '{{heading}} · {{documentNumber}}',
      expiry: 'Expiry date {{expiryDate}}',
      optionalData: 'Personal number {{optionalData}}',
      sexes: { female: 'Female', male: 'Male', unspecified: 'Sex not stated' },
    },
    warnings: {
      unknown_issuer: {
        title: 'Issuer unknown',
        message:
          'Sigilo does not have the certificate that signed this document. The business is told, and may not accept the answer.',
        confirm: 'Send with an unknown issuer',
      },
      chip_check_incomplete: {
        title: 'Chip check not finished',
        message:
          'The chip did not prove that it is the original. The business is told, and may not accept the answer.',
        confirm: 'Send without the chip check',
      },
    },
    failures: {
      queue_full: {
        title: 'Not sent',
        message: '20 answers are already waiting for a connection. Go online, then tap Send again.',
      },
      log_unavailable: {
        title: 'Not sent',
        message:
          'The answer could not be logged on this phone first. Free up some storage, then tap Send again.',
      },
    },
    photoNote: 'Your photo is never sent.',
    seeEverything: 'See everything sent',
    chooseFirst: 'To send, choose what goes with your answers.',
    confirmFirst: 'To send, tick the box in the warning.',
    send: 'Send',
    leave: {
      title: 'Go back to the request?',
      message: 'Nothing has been sent. You would have to read your chip again.',
      confirm: 'Go back',
      dismiss: 'Stay here',
    },
  },
  details: {
    title: 'Everything sent',
    intro: 'This is the whole answer that goes to {{host}} with “{{evidence}}”.',
    noChoice:
      'You have not chosen yet, so this shows “Answers only”. Choose “Answers with proof” to see what it adds.',
    bytes: '{{size}} bytes',
    dataGroup: 'Data group {{number}}: {{size}} bytes',
    values: {
      approved: 'Approved',
      genuine: 'Genuine',
      unknown_issuer: 'Issuer unknown',
      passed: 'Passed',
      not_supported: 'Not available on this chip',
      incomplete: 'Not finished',
    },
    fields: {
      version: 'Format version',
      outcome: 'Your decision',
      requestId: 'The business’s request number',
      nonce: 'The business’s one-time code',
      locator: 'Your locator',
      evaluatedOn: 'Today’s date on this phone',
      claims: 'Your answers',
      passiveAuth: 'Issuer check',
      chipAuthenticity: 'Original chip check',
      documentExpired: 'Document expired',
      sod: 'Issuer signature (security object)',
      dataGroups: 'Data groups',
      activeAuthSignature: 'Chip signature',
    },
    notes: {
      sod: 'It names the country that issued your document and is the same for every business, so it does not make you anonymous. It also holds an unsalted hash of data group 1: someone who guesses your details can test the guess against it.',
      dataGroups:
        'Data group 1 is the whole machine-readable zone, with the values listed on the previous screen. Data group 15, where there is one, is the chip’s public key.',
      activeAuthSignature:
        'Made by your chip for this request only, so no one can reuse the proof with another business.',
    },
  },
  result: {
    title: 'Result',
    locatorHint: 'Quote it if the business has a question.',
    useAnotherDocument: 'Use another document',
    logFailed: 'This result could not be saved to your validations. Free up some storage.',
    keepOpen: 'Keep Sigilo open. The answer is held in memory only, and is lost if the app closes.',
    sending: { title: 'Sending your answer', body: 'Waiting for {{business}} to confirm it.' },
    retrying: {
      title: 'Trying again',
      body: '{{business}} has not confirmed it yet. Retry {{retryNumber}} of {{retryCount}}.',
    },
    queued: {
      title: 'Send when online',
      body: 'You are offline. Your answer goes to {{business}} as soon as you reconnect, unless the request expires first.',
    },
    completed: { title: 'Answer sent', body: '{{business}} received the answers you approved.' },
    rejected: {
      title: 'The answer was not accepted',
      body: '{{business}} received your answer but turned it down. Ask them for a new link.',
    },
    redirected: {
      title: 'The answer was not accepted',
      body: '{{business}} asked to pass your answer to another address, which Sigilo never does. Ask them for a new link.',
    },
    unreachable: {
      title: 'No reply from the business',
      body: '{{business}} did not confirm your answer after 4 tries. Try again later.',
    },
    not_sent: {
      title: 'The answer was not sent',
      body: 'It could not be logged on this phone first. Free up some storage and try again.',
    },
    delivery_unknown: {
      title: 'The answer may not have arrived',
      body: 'Sending stopped before {{business}} confirmed it. Ask them, quoting your locator.',
    },
    expired: {
      title: 'This request has expired',
      body: 'Nothing was sent. Ask {{business}} for a new link.',
    },
    expired_after_post: {
      title: 'This request has expired',
      body: '{{business}} did not confirm your answer in time. Ask them for a new link.',
    },
    declined: { title: 'Request declined', body: '{{business}} was not sent anything.' },
    refusal_pending: {
      title: 'Request refused',
      body: '{{business}} will be told that you refused. Nothing about you is sent.',
    },
    refusal_sent: {
      title: 'Request refused',
      body: '{{business}} was told that you refused. Nothing about you was sent.',
    },
    refusal_failed: {
      title: 'Request refused',
      body: '{{business}} did not confirm that it got your refusal. Nothing about you was sent.',
    },
    tampered: {
      title: 'This document cannot be used',
      body: 'Its chip does not match what the issuer signed, so nothing was sent. Use another document, or contact the office that issued it.',
    },
    face_mismatch: {
      title: 'We could not confirm it is you',
      body: 'The selfie check failed 3 times, so nothing was sent. Ask {{business}} for a new link.',
    },
  },
};
