import { getClosedEyeRate, getErrorRates, getHeldOutErrorRates, scorePairs } from './errorRates';

test('every chip photo is paired with every selfie, and a missed face is a rejection', () => {
  const photos = [
    { role: 'chip', identity: 'a', embedding: [1, 0] },
    { role: 'chip', identity: 'b', embedding: [0, 1] },
    { role: 'selfie', identity: 'a', embedding: [0.8, 0.6] },
    { role: 'selfie', identity: 'b' },
  ];

  expect(getErrorRates(scorePairs(photos))).toEqual({ falseRejectRate: 0.5, falseAcceptRate: 0.5 });
});

test('an absent data set has no rates', () => {
  const noRates = { falseRejectRate: null, falseAcceptRate: null };

  expect([getErrorRates(scorePairs([])), getHeldOutErrorRates([]), getClosedEyeRate([])]).toEqual([
    noRates,
    noRates,
    null,
  ]);
});

test('a missed face does not count as closed eyes', () => {
  expect(getClosedEyeRate([{ eyeAspectRatio: 0.1 }, {}])).toBe(0.5);
});
