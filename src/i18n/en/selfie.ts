export const selfie = {
  title: 'Selfie',
  attempt: 'Attempt {{number}} of {{total}}',
  progress: 'Selfie progress',
  privacy: 'Your face never leaves this phone',
  prompts: {
    preparing: {
      title: 'Getting ready',
      body: 'You will be asked to blink slowly.',
    },
    no_face: {
      title: 'Put your face in the oval',
      body: 'Hold the phone at eye level.',
    },
    too_dark: {
      title: 'Find more light',
      body: 'Turn towards a window or a lamp.',
    },
    multiple_faces: {
      title: 'Only you, please',
      body: 'There is more than one face in view.',
    },
    too_far: {
      title: 'Move closer',
      body: 'Let your face fill the oval.',
    },
    too_close: {
      title: 'Move back a little',
      body: 'Your whole face has to fit in the oval.',
    },
    off_center: {
      title: 'Centre your face',
      body: 'Move the phone until your face is in the middle.',
    },
    turned_away: {
      title: 'Face the screen',
      body: 'Look straight ahead, as in your document’s photo.',
    },
    hold_still: {
      title: 'Hold still',
      body: 'Keep your eyes open and look at the screen.',
    },
    close_eyes: {
      title: 'Blink slowly',
      body: 'Close your eyes until you feel a buzz, or for a slow count of three.',
    },
    open_eyes: {
      title: 'Open your eyes',
      body: 'Keep looking at the screen.',
    },
    checking: {
      title: 'Checking',
      body: 'Comparing your face with the photo on your chip.',
    },
  },
  spoken: {
    closeEyes: 'Blink slowly: close your eyes until you feel a buzz.',
    openEyes: 'Open your eyes.',
    interrupted: 'Open your eyes. {{guidance}}.',
  },
  failures: {
    no_match: {
      title: 'That did not match your photo',
      body: 'Your selfie did not look enough like the photo on your chip.',
    },
    no_blink: {
      title: 'We did not see you blink',
      body: 'The blink shows that you are here in person.',
    },
    face_changed: {
      title: 'The face in view changed',
      body: 'The same person has to stay in the oval from start to finish.',
    },
    unusable_portrait: {
      title: 'The photo on your chip cannot be used',
      body: 'Sigilo cannot compare a selfie with it, so it cannot confirm that you are the holder. Nothing has been sent.',
    },
    model_failure: {
      title: 'The face check could not run',
      body: 'This did not use an attempt. Close other apps to free memory and try again.',
    },
  },
  attemptsLeft_one: '{{count}} attempt left',
  attemptsLeft_other: '{{count}} attempts left',
  tips: {
    light: { title: 'Face the light', body: 'Avoid a window or lamp behind you' },
    uncover: { title: 'Show your whole face', body: 'Take off glasses, a hat or a mask' },
    wait: { title: 'Wait for the prompt', body: 'Keep your eyes open until then' },
    hold: {
      title: 'Keep both eyes closed',
      body: 'Until the buzz, or for a slow count of three',
    },
    steady: { title: 'Hold the phone steady', body: 'Rest your elbows on something' },
  },
  skip: 'Go on without the selfie',
  decline: 'Decline the request',
};
