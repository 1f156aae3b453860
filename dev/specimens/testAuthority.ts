import {
  createBundledTrustStore,
  extendTrustStore,
  type TrustStore,
} from '../../src/services/trust/trustStore';
import { createLazy } from './createLazy';
import { createTestSigner } from './testCertificates';

/** A CSCA for Spain whose private key anyone can derive. testCsca.pem holds its certificate. */
export const getTestCsca = createLazy(() => createTestSigner({ commonName: 'Sigilo Test CSCA' }));

export const getTestDocumentSigner = createLazy(() =>
  createTestSigner({ commonName: 'Sigilo Test Document Signer', issuer: getTestCsca() }),
);

/** A document signer whose CSCA is in no trust store. */
export const getUnknownDocumentSigner = createLazy(() =>
  createTestSigner({
    commonName: 'Sigilo Test Unknown Signer',
    issuer: createTestSigner({ commonName: 'Sigilo Test Unknown CSCA' }),
  }),
);

/** The bundled trust list plus the test CSCA, for the dev entry and tests. */
export function createTestTrustStore(): TrustStore {
  return extendTrustStore(createBundledTrustStore(), [getTestCsca().certificate]);
}
