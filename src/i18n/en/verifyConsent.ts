export const verifyConsent = {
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
};
