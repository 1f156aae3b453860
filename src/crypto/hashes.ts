import { sha1 } from '@noble/hashes/legacy.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

/** The digest algorithms of Doc 9303, by name. */
export const hashes = { sha1, sha224, sha256, sha384, sha512 };

export type HashName = keyof typeof hashes;

export const hashOids: Record<HashName, string> = {
  sha1: '1.3.14.3.2.26',
  sha224: '2.16.840.1.101.3.4.2.4',
  sha256: '2.16.840.1.101.3.4.2.1',
  sha384: '2.16.840.1.101.3.4.2.2',
  sha512: '2.16.840.1.101.3.4.2.3',
};

export function findHashNameByOid(oid: string): HashName | undefined {
  return (Object.keys(hashOids) as HashName[]).find((name) => hashOids[name] === oid);
}
