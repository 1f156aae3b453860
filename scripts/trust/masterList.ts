import { cmsOids, getSignerCertificate, readSignedData } from '../../src/emrtd/cms/signedData';
import { verifySignedData } from '../../src/emrtd/cms/verifySignedData';
import { MASTER_LIST_SIGNER_OID } from '../../src/emrtd/passive-auth/trustAnchor';
import { readSequence, readSet } from '../../src/emrtd/tlv/readAsn1';
import { readTlv } from '../../src/emrtd/tlv/readTlv';
import {
  listExtendedKeyUsages,
  readCertificate,
  type Certificate,
} from '../../src/emrtd/x509/certificate';
import { readPublicKey } from '../../src/emrtd/x509/publicKey';
import { isCertificateSignedBy } from '../../src/emrtd/x509/verifySignature';
import type { CertificateSource } from './mergeCertificates';
import { readTime } from './readTime';
import { getFingerprint, type TrustPolicy } from './trustPolicy';

export const MASTER_LIST_CONTENT_TYPE = '2.23.136.1.1.2';

export interface MasterList extends CertificateSource {
  /** The policy's name for the root that issued the list's signer. */
  rootName: string;
}

/** Returns the content of a CSCA master list (Doc 9303-12 §9), or throws why it is not trusted. */
export function verifyMasterList(bytes: Uint8Array, policy: TrustPolicy): MasterList {
  const signedData = readSignedData(readTlv(bytes), [MASTER_LIST_CONTENT_TYPE]);
  if (!verifySignedData(signedData)) throw new Error('The CMS signature or digest is invalid');

  const signer = getSignerCertificate(signedData);
  if (!listExtendedKeyUsages(signer).includes(MASTER_LIST_SIGNER_OID)) {
    throw new Error('The signer certificate is not that of a master list signer');
  }
  const [, certificateSet] = readSequence(readTlv(signedData.content));
  const certificates = readSet(certificateSet).map(readCertificate);
  // Some publishers put their root only in the content.
  const rootName = findRootName(signer, [...signedData.certificates, ...certificates], policy);
  if (!rootName) throw new Error('No pinned root issued the signer certificate');

  const date = readTime(signedData.signer.attributes.get(cmsOids.signingTime));
  return { date, certificates, rootName };
}

function findRootName(
  signer: Certificate,
  candidates: readonly Certificate[],
  { pinnedRoots }: TrustPolicy,
): string | undefined {
  const root = candidates.find(
    (candidate) =>
      pinnedRoots.has(getFingerprint(candidate)) &&
      isCertificateSignedBy(signer, readPublicKey(candidate.subjectPublicKeyInfo)),
  );
  return root && pinnedRoots.get(getFingerprint(root));
}
