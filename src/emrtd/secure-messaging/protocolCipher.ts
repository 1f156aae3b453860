import { cipherSuites, type CipherName, type CipherSuite } from '../../crypto/cipherSuites';

const cipherNamesByArc: Partial<Record<string, CipherName>> = {
  1: '3DES',
  2: 'AES-128',
  3: 'AES-192',
  4: 'AES-256',
};

/** The cipher that the last arc of a PACE or Chip Authentication OID names (Doc 9303-11 §9.2). */
export function findProtocolCipher(oid: string): CipherSuite | undefined {
  const name = cipherNamesByArc[oid.slice(oid.lastIndexOf('.') + 1)];
  return name && cipherSuites[name];
}
