import { parseRequestLink } from '../../src/services/request/parseRequestLink';
import { createLink } from './createLink';

const NOW = new Date('2027-01-10T18:00:00Z');
const required = [
  '--business',
  'Peña & Hijos (S.L.)',
  '--callback',
  'https://pena.example/a?b=1&c=2',
];

test('every option reaches the app as typed', () => {
  const args = [
    ...required,
    '--age-over',
    '18',
    '--name',
    "Mary O'Connor",
    '--holder',
    '--expires-in',
    '30',
  ];
  expect(parseRequestLink(createLink(args, NOW))).toMatchObject({
    businessName: 'Peña & Hijos (S.L.)',
    callbackUrl: 'https://pena.example/a?b=1&c=2',
    claims: [
      { kind: 'age_over', param: 18 },
      { kind: 'name_match', param: "Mary O'Connor" },
      { kind: 'holder' },
    ],
    expiresAt: '2027-01-10T18:30:00.000Z',
  });
});

test('each link has its own requestId and nonce', () => {
  const [first, second] = [1, 2].map(() =>
    parseRequestLink(createLink([...required, '--holder'], NOW)),
  );
  expect(first.requestId).not.toBe(second.requestId);
  expect(first.nonce).not.toBe(second.nonce);
});

test.each([
  [['--holder'], /Usage/],
  [required, /at least one of/],
  [[...required, '--age-over', 'eighteen'], /integer from 1 to 130/],
  [[...required, '--holder', '--expires-in', '0'], /--expires-in/],
  [[...required, '--holder', '--callback', 'http://pena.example'], /must use https/],
])('the arguments %j are refused with their cause', (args, message) => {
  expect(() => createLink(args, NOW)).toThrow(message);
});
