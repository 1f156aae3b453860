import { equalBytes } from '@noble/curves/utils.js';

import { hashes } from '../../crypto/hashes';
import { readOctetString, readOid } from '../tlv/readAsn1';
import { getHashName } from '../x509/algorithmIdentifier';
import { readPublicKey } from '../x509/publicKey';
import { getSignatureScheme } from '../x509/signatureScheme';
import { verifySignature } from '../x509/verifySignature';
import { cmsOids, getSignerCertificate, type SignedData } from './signedData';

/**
 * Whether the signer's certificate key signed the attributes, and they bind the content and its
 * type (RFC 5652 §5.6). Says nothing about who issued that certificate.
 */
export function verifySignedData(signedData: SignedData): boolean {
  const { signer, content, acceptedContentTypes } = signedData;
  const hashName = getHashName(signer.digestAlgorithm);
  const scheme = getSignatureScheme(signer.signatureAlgorithm, hashName);
  const key = readPublicKey(getSignerCertificate(signedData).subjectPublicKeyInfo);
  return (
    verifySignature(key, scheme, signer.signedBytes, signer.signature) &&
    acceptedContentTypes.includes(readOid(signer.attributes.get(cmsOids.contentType))) &&
    equalBytes(
      readOctetString(signer.attributes.get(cmsOids.messageDigest)),
      hashes[hashName](content),
    )
  );
}
