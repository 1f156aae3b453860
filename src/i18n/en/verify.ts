import { verifyConsent } from './verifyConsent';
import { verifyResult } from './verifyResult';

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
      body: '{{business}} ({{host}}) did not confirm it. Open the link again to retry.',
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
  consent: verifyConsent,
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
  result: verifyResult,
};
