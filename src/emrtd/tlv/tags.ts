/** Identifier octets of the ASN.1 universal types (X.690 §8.1.2). */
export const asn1Tags = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  utf8String: 0x0c,
  printableString: 0x13,
  utcTime: 0x17,
  generalizedTime: 0x18,
  bmpString: 0x1e,
  constructedOctetString: 0x24,
  sequence: 0x30,
  set: 0x31,
} as const;

export function formatTag(tag: number): string {
  return tag.toString(16).toUpperCase().padStart(2, '0');
}
