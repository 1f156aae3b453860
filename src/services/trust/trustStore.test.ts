import { readFileSync } from 'node:fs';
import { X509Certificate } from 'node:crypto';

import { getTestCsca } from '../../../dev/specimens/testAuthority';
import { createTestSigner } from '../../../dev/specimens/testCertificates';
import trustList from '../../../assets/trust/trustList.json';
import { readTlv } from '../../emrtd/tlv/readTlv';
import { readPublicKey } from '../../emrtd/x509/publicKey';
import { findIssuingState } from '../document/countryCodes';
import { createBundledTrustStore, extendTrustStore } from './trustStore';

const store = createBundledTrustStore();

describe('the bundled trust store', () => {
  it('covers more than 100 countries, Spain included', async () => {
    const { issuingStates } = await store.getSummary();
    expect(issuingStates.length).toBeGreaterThan(100);
    expect(issuingStates).toContain('ESP');
  });

  it('maps every country code of the list to an issuing state', () => {
    expect(Object.keys(trustList.keysByCountry).filter((code) => !findIssuingState(code))).toEqual(
      [],
    );
  });

  it('holds only keys that the app can use, each reachable from its issuing state', async () => {
    const { issuingStates } = await store.getSummary();
    const anchors = (await Promise.all(issuingStates.map(store.findAnchors))).flat();
    const kinds = anchors.map((anchor) => readPublicKey(readTlv(anchor.subjectPublicKeyInfo)).kind);
    expect(anchors).toHaveLength(Object.values(trustList.keysByCountry).flat().length);
    expect(new Set(kinds)).toEqual(new Set(['rsa', 'ec']));
  });

  it.each([
    ['D', 'DEU'],
    ['GBN', 'GBR'],
    ['UNA', 'UNO'],
  ])('finds the keys of %s under %s', async (mrzCode, issuingState) => {
    const anchors = await store.findAnchors(mrzCode);
    expect(anchors).not.toEqual([]);
    expect(anchors).toEqual(await store.findAnchors(issuingState));
  });

  it.each(['UTO', '', 'ES'])('has no key for the issuing state "%s"', async (mrzCode) => {
    expect(await store.findAnchors(mrzCode)).toEqual([]);
  });
});

describe('extendTrustStore', () => {
  it.each([
    ['hk', 'CHN'],
    ['LTU', 'LTU'],
  ])(
    'trusts a certificate of country %s for %s and no other issuer',
    async (country, issuingState) => {
      const csca = createTestSigner({ commonName: 'Added', country });
      const extended = extendTrustStore(store, [csca.certificate]);
      const [anchor] = await extended.findAnchors(issuingState);
      expect(anchor.subjectPublicKeyInfo).toEqual(csca.key.subjectPublicKeyInfo);
      expect(await extended.findAnchors('ESP')).toEqual(await store.findAnchors('ESP'));
    },
  );

  it("finds the test CSCA's certificate in its PEM file", () => {
    const pem = readFileSync(require.resolve('../../../dev/specimens/testCsca.pem'));
    expect(Uint8Array.from(new X509Certificate(pem).raw)).toEqual(getTestCsca().certificate);
  });
});
