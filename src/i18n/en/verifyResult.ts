export const verifyResult = {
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
    body: 'Keep Sigilo open until {{business}} is told that you refused. Nothing about you is sent.',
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
    body: 'Its chip was altered or copied, so nothing was sent. Use another document, or contact the office that issued it.',
  },
  face_mismatch: {
    title: 'We could not confirm it is you',
    body: 'The selfie check failed 3 times, so nothing was sent. Ask {{business}} for a new link.',
  },
};
