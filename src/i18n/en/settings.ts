export const settings = {
  sections: { about: 'About', data: 'Your data' },
  version: 'Sigilo {{version}}',
  clearSearch: 'Clear search',
  loading: 'Loading',
  loadFailed: { title: 'This page could not be loaded', body: 'Close Sigilo and open it again.' },
  appLock: {
    title: 'App lock',
    description: 'Validations open with your face, fingerprint or passcode',
    enablePrompt: 'Turn on app lock',
    disablePrompt: 'Turn off app lock',
  },
  lock: {
    prompt: 'Unlock your validations',
    action: 'Unlock',
    locked: {
      title: 'Validations are locked',
      body: 'Use your face, fingerprint or phone passcode to see them.',
    },
    cancelled: {
      title: 'Still locked',
      body: 'Unlocking was cancelled. You can use your face, fingerprint or phone passcode.',
    },
    not_enrolled: {
      title: 'This phone has no screen lock',
      body: 'App lock uses the phone’s own lock. Set a passcode in the phone’s settings, then come back.',
    },
    locked_out: {
      title: 'Too many attempts',
      body: 'The phone has paused face and fingerprint unlock. Wait a moment, or try again with your passcode.',
    },
    failed: {
      title: 'You were not recognised',
      body: 'Try again, or use your phone passcode.',
    },
    not_saved: {
      title: 'That did not work',
      body: 'The phone’s storage could not be changed. Free some space or restart the phone, then try again.',
    },
  },
  clear: {
    title: 'Clear all data',
    description: 'Deletes every validation and your last exported copy',
    question: 'Clear all data?',
    message:
      'Every validation and its locator is deleted from this phone, and answers still waiting are not sent. This cannot be undone.',
    confirm: 'Delete everything',
    done: 'All data was cleared from this phone.',
  },
  trustList: {
    title: 'Trust list',
    summary: 'Version {{version}}',
    introduction:
      'Sigilo checks a chip’s signature against these issuers’ certificates. They come with the app and are never downloaded.',
    version: 'Version',
    updated: 'Updated',
    outdated: {
      title: 'This list is out of date',
      message:
        'Recently issued documents may show as “Issuer unknown”. Update Sigilo to get a newer list.',
    },
    search: 'Search countries',
    count: '{{total}} countries and organisations',
    noMatch: {
      title: 'Not on the list',
      body: 'You can still read a document from an issuer that is not listed. It shows as “Issuer unknown”.',
    },
    organisations: {
      EUE: 'European Union',
      RKS: 'Kosovo',
      UNO: 'United Nations',
      XOM: 'Sovereign Order of Malta',
      XPO: 'Interpol',
    },
  },
  privacy: {
    title: 'How privacy works',
    description: 'What is kept and what is sent',
    topics: {
      device: {
        title: 'Everything happens on this phone',
        body: 'Sigilo has no account, no server and no analytics. Reading your chip and covering a copy work offline.',
      },
      face: {
        title: 'Your face is never sent',
        body: 'The chip’s photo and your selfie are compared on this phone and then discarded. A covered copy shows your photo only if you leave it readable.',
      },
      answer: {
        title: 'You approve every answer',
        body: 'A business gets only what you see on the consent screen. If you choose to add proof, that includes the document’s machine-readable zone, with your name, birth date and document number.',
      },
      signature: {
        title: 'An answer is not anonymous',
        body: 'Each answer carries the issuer’s signature. It names the issuing country and is the same every time, so businesses could recognise the same document or test a guess at its data.',
      },
      log: {
        title: 'The log keeps very little',
        body: 'It is encrypted, and holds the date, the business, the answers sent, the document’s type and country, and the last 4 characters of its number. No photo and no birth date.',
      },
      files: {
        title: 'Photos do not stay',
        body: 'Temporary files are erased when you finish or leave the app. Your last covered copy is kept until Sigilo next starts, so that the app you shared it with can read it.',
      },
    },
  },
  licences: {
    title: 'Licences',
    description: 'Software, fonts, models and data',
    search: 'Search licences',
    noMatch: { title: 'No match', body: 'Check the spelling, or search for part of the name.' },
  },
};
