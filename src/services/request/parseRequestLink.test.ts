import fc from 'fast-check';
import { URL as PhoneUrl } from 'whatwg-url-minimum';

import { buildRequestLink } from './buildRequestLink';
import { LinkRejectionError } from './linkRejection';
import { parseRequestLink } from './parseRequestLink';
import { isRequestExpired } from './verificationRequest';

const parameters = {
  requestId: 'r-1',
  businessName: 'Hotel Mirador',
  callbackUrl: 'https://checkin.mirador.example/answers?source=app&v=1',
  nonce: 'b1946ac92492d2347c6235b4',
  claims: [{ kind: 'age_over', param: 18 }],
  expiresAt: '2027-01-10T19:00:00Z',
};
const request = { ...parameters, callbackHost: 'checkin.mirador.example' };
const link = buildRequestLink(parameters);

/** The link with each parameter's raw text replaced, or removed for `undefined`. */
function editLink(changes) {
  const query = new Map(
    link
      .split('?')[1]
      .split('&')
      .map((pair) => pair.split('=')),
  );
  for (const [name, text] of Object.entries(changes)) query.set(name, text);
  const pairs = [...query].filter(([, text]) => text !== undefined);
  return `sigilo://verify?${pairs.map((pair) => pair.join('=')).join('&')}`;
}

function moveNonceLast(nonce) {
  return `${editLink({ nonce: undefined })}&nonce=${nonce}`;
}

function encodeClaims(...claims) {
  return encodeURIComponent(JSON.stringify(claims));
}

function findRejection(text) {
  try {
    parseRequestLink(text);
    return undefined;
  } catch (error) {
    if (error instanceof LinkRejectionError) return error.rejection;
    throw error;
  }
}

test.each([
  ['as built', link],
  ['with surrounding white space', `\ufeff \t${link}\r\n`],
  ['inside a message', `Please verify here: ${link}\nThanks & see you`],
  ['at the end of a sentence', `Open ${link}.`],
  ['with a copied full stop', `${link}.`],
  ['in angle brackets', `<${link}>`],
  ['in Markdown', `[Verify](${link})`],
  ['in square brackets', `[${link}]`],
  ['in an HTML anchor', `<a href="${link}">Verify</a>`],
  ['with a chat label', `<${link}|Verify>`],
  ['followed by an emoji', `${link}👍`],
  ['followed by an ideographic full stop', `请验证：${link}。谢谢`],
  ['between direction marks', `\u2068${link}\u2069`],
  ['that ends in its nonce and a direction mark', `${moveNonceLast(parameters.nonce)}\u200e`],
  ['in quotes', `“${link}”`],
  ['copied from HTML source', link.replaceAll('&', '&amp;')],
  ['wrapped by a mail client', link.replace('%3A%2F%2F', '%3A\r\n%2F%2F')],
  ['followed by a second link', `${link} or ${editLink({ requestId: 'r-2' })}`],
  ['with an upper-case scheme', link.replace('sigilo://verify', 'SIGILO://Verify')],
  ['with a slash before the query', link.replace('verify?', 'verify/?')],
  ['with a fragment', `${link}#top`],
  ['with + for a space', editLink({ businessName: 'Hotel+Mirador' })],
  ['with an unescaped space', editLink({ businessName: 'Hotel Mirador' })],
  ['with unescaped claims', editLink({ claims: '[{"kind":"age_over", "param":18}]' })],
  ['with the age as text', editLink({ claims: encodeClaims({ kind: 'age_over', param: '18' }) })],
  ['without needsSelfie', editLink({ needsSelfie: undefined })],
  ['with repeated unknown parameters', `${link}&utm=a&utm=%zz&constructor=1`],
])('a link %s gives the same request', (_name, text) => {
  expect(parseRequestLink(text)).toEqual(request);
});

test.each([
  '2027-01-10T20:00:00+01:00',
  '2027-01-10T20:00:00%2B01:00',
  '2027-01-10T20:00:00+0100',
  '2027-01-10T14:00-05',
  '2027-01-10t19:00:00.000000z',
  '2027-01-10%2019:00:00Z',
])('expiresAt=%s is 19:00 UTC', (expiresAt) => {
  const parsed = parseRequestLink(editLink({ expiresAt }));
  expect(isRequestExpired(parsed, new Date('2027-01-10T18:59:59.999Z'))).toBe(false);
  expect(isRequestExpired(parsed, new Date('2027-01-10T19:00:00.000Z'))).toBe(true);
});

test('needsSelfie adds one holder claim', () => {
  const holder = { kind: 'holder' };
  for (const claims of [undefined, encodeClaims(), encodeClaims(holder)]) {
    expect(parseRequestLink(editLink({ claims, needsSelfie: 'true' })).claims).toEqual([holder]);
  }
});

test('a nonce that ends the link keeps its last punctuation', () => {
  expect(parseRequestLink(moveNonceLast('0123456789abcdef!')).nonce).toBe('0123456789abcdef!');
});

test('an unescaped base64 nonce keeps its plus signs', () => {
  const nonce = 'q83v+Ej0/1Rk+mJ3aA9xZw==';
  expect(parseRequestLink(editLink({ nonce })).nonce).toBe(nonce);
});

test.each([
  ['not_a_request', 'https://mirador.example/verify?requestId=1'],
  ['not_a_request', 'sigilo://verifying?requestId=1'],
  ['too_long', `${link}&padding=${'x'.repeat(8192)}`],
  ['too_long', `${link}&padding=${'ñ'.repeat(4096)}`],
  ['malformed_encoding', editLink({ businessName: 'Pe%F1a' })],
  ['repeated_parameter', `${link}&callbackUrl=https%3A%2F%2Fother.example`],
  ['invalid_request_id', 'sigilo://verify'],
  ['invalid_request_id', editLink({ requestId: 'r'.repeat(129) })],
  ['invalid_business_name', editLink({ businessName: '%20' })],
  ['invalid_business_name', editLink({ businessName: 'n'.repeat(201) })],
  ['invalid_business_name', editLink({ businessName: 'Bank%0Abank.example' })],
  ['invalid_business_name', editLink({ businessName: 'Hotel%E2%80%AEknab' })],
  ['invalid_callback', editLink({ callbackUrl: undefined })],
  ['invalid_callback', editLink({ callbackUrl: 'mirador.example/a' })],
  ['invalid_callback', editLink({ callbackUrl: `https://a.example/${'p'.repeat(2048)}` })],
  ['insecure_callback', editLink({ callbackUrl: 'http://mirador.example/a' })],
  ['callback_credentials', editLink({ callbackUrl: 'https://bank.example@other.example/a' })],
  ['missing_nonce', editLink({ nonce: undefined })],
  ['invalid_nonce', editLink({ nonce: 'n'.repeat(15) })],
  ['invalid_nonce', editLink({ nonce: 'n'.repeat(65) })],
  ['no_claims', editLink({ claims: encodeClaims() })],
  ['malformed_claims', editLink({ claims: '%5B%7B%22kind' })],
  ['malformed_claims', editLink({ claims: '%5Bnull%5D' })],
  ['malformed_claims', editLink({ needsSelfie: 'maybe' })],
  ['unknown_claim', editLink({ claims: encodeClaims({ kind: 'nationality' }) })],
  ['repeated_claim', editLink({ claims: encodeClaims({ kind: 'holder' }, { kind: 'holder' }) })],
  ...[0, 131, 17.5, '', '1e1', true, undefined].map((param) => [
    'invalid_age',
    editLink({ claims: encodeClaims({ kind: 'age_over', param }) }),
  ]),
  ['invalid_name', editLink({ claims: encodeClaims({ kind: 'name_match', param: 7 }) })],
  ['invalid_expiry', editLink({ expiresAt: '2027-01-10T19:00:00' })],
  ['invalid_expiry', editLink({ expiresAt: '2027-02-30T19:00:00Z' })],
  ['invalid_expiry', editLink({ expiresAt: undefined })],
])('rejection %# is %s', (rejection, text) => {
  expect(findRejection(text)).toBe(rejection);
});

describe.each([
  ['Node', URL],
  ['Expo', PhoneUrl],
])("with %s's URL", (_name, UrlClass) => {
  const nodeUrl = URL;
  beforeEach(() => void (globalThis.URL = UrlClass));
  afterEach(() => void (globalThis.URL = nodeUrl));

  test.each([
    ['HTTPS://Mirador.Example:443', 'mirador.example', '/'],
    ['https://mirador.example:8443/a?b#c', 'mirador.example:8443', '/a?b'],
    ['https://peña.example/año', 'xn--pea-8ma.example', '/a%C3%B1o'],
    ['https://\u0430pple.example/', 'xn--pple-43d.example', '/'],
    ['https://ｍirador。example/', 'mirador.example', '/'],
    ['https://other.example\\@bank.example/', 'other.example', '/@bank.example/'],
    ['https://192.0.2.1/', '192.0.2.1', '/'],
    ['https://[2001:DB8:0::1]:8443/', '[2001:db8::1]:8443', '/'],
  ])('%s is posted to the ASCII host %s', (callbackUrl, callbackHost, path) => {
    expect(parseRequestLink(buildRequestLink({ ...parameters, callbackUrl }))).toMatchObject({
      callbackHost,
      callbackUrl: `https://${callbackHost}${path}`,
    });
  });

  test('a host that is too long to encode is rejected', () => {
    const callbackUrl = `https://${'a'.repeat(2000)}\u{10fffd}/`;
    expect(findRejection(buildRequestLink({ ...parameters, callbackUrl }))).toBe(
      'invalid_callback',
    );
  });

  test('a host that normalises to a path is rejected', () => {
    const text = buildRequestLink({
      ...parameters,
      callbackUrl: 'https://bank.example／.a.example',
    });
    expect(findRejection(text)).toBe('invalid_callback');
  });
});

test('any printable name and nonce survive a link that is pasted in a message', () => {
  const text = fc
    .string({ unit: 'grapheme', minLength: 16, maxLength: 16 })
    .filter((value) => value === value.trim() && value.length <= 64);
  fc.assert(
    fc.property(text, text, (businessName, nonce) => {
      const message = `Here (${buildRequestLink({ ...parameters, businessName, nonce })}). Bye`;
      expect(parseRequestLink(message)).toEqual({ ...request, businessName, nonce });
    }),
    { seed: 4 },
  );
});

test('a damaged link is rejected with a cause, or still posts over HTTPS to the host shown', () => {
  fc.assert(
    fc.property(
      fc.nat(link.length),
      fc.nat(8),
      fc.string({ unit: 'binary' }),
      (index, count, insert) => {
        const text = link.slice(0, index) + insert + link.slice(index + count);
        if (findRejection(text)) return;
        const { callbackUrl, callbackHost } = parseRequestLink(text);
        expect(new URL(callbackUrl).origin).toBe(`https://${callbackHost}`);
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});
