export const home = {
  heroTitle: 'Prove who you are.\nKeep your ID.',
  heroBody: 'No account. Nothing leaves this phone until you approve it.',
  actionsTitle: 'What do you need to do?',
  verify: {
    title: 'Verify for a business',
    body: 'Prove your age, your name or that the document is yours',
  },
  cover: { title: 'Cover a copy', body: 'Hide details and add a watermark before you send it' },
  read: { title: 'Read my chip', body: 'See what your document holds and check it is genuine' },
};
