import { hex } from '@scure/base';
import fc from 'fast-check';

import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from './encodeTlv';
import { MalformedDataError, parseIfWellFormed } from './malformedDataError';
import { readInteger, readOctetString, readOid, readSequence } from './readAsn1';
import { readTlv, readTlvHeader, readTlvList } from './readTlv';

const parseHex = (text: string) => readTlv(hex.decode(text));

describe('readTlv', () => {
  it('reads back any tag and value that was encoded', () => {
    const tags = fc.constantFrom(0x04, 0x30, 0x5f1f, 0x7f61, 0x5f8101);
    const values = fc.uint8Array({ maxLength: 700, size: 'max' });
    fc.assert(
      fc.property(tags, values, (tag, value) => {
        expect(readTlv(encodeTlv(tag, value))).toMatchObject({ tag, value });
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('leaves padding after the object out of its encoding', () => {
    expect(hex.encode(parseHex('0401aa0000ff').encoded)).toBe('0401aa');
  });

  it('reads nested indefinite lengths', () => {
    const [inner, last] = readSequence(parseHex('3080' + '30800201000000' + '020102' + '0000'));
    expect([readInteger(readSequence(inner)[0]), readInteger(last)]).toEqual([0n, 2n]);
  });

  it('joins the segments of a constructed OCTET STRING', () => {
    expect(hex.encode(readOctetString(parseHex('24800402aabb24030401cc0000')))).toBe('aabbcc');
  });

  it('reads the length from a header whose value has not arrived', () => {
    expect(readTlvHeader(hex.decode('75823ae7'))).toEqual({
      tag: 0x75,
      headerLength: 4,
      valueLength: 15079,
    });
  });

  it.each([
    ['empty input', ''],
    ['a truncated value', '0405aa'],
    ['a length of 4 GB', '0484ffffffff'],
    ['a five-byte length', '04850000000001aa'],
    ['an endless tag', '5fffffff0100'],
    ['a missing end of contents', '3080020100'],
    ['a primitive with an indefinite length', '04800000'],
    ['10,000 nested indefinite lengths', '3080'.repeat(10_000)],
  ])('rejects %s', (_, text) => {
    expect(() => parseHex(text)).toThrow(MalformedDataError);
  });

  it('reads 32 levels of nesting and rejects 33', () => {
    const nestString = (depth: number): Uint8Array =>
      depth === 1 ? encodeTlv(0x04, Uint8Array.of(7)) : encodeTlv(0x24, nestString(depth - 1));
    expect(readOctetString(readTlv(nestString(32)))).toEqual(Uint8Array.of(7));
    expect(() => readOctetString(readTlv(nestString(33)))).toThrow('exceeds 32 levels');
  });

  it('either accounts for every byte or throws MalformedDataError', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 12 }), (bytes) => {
        const list = parseIfWellFormed(() => readTlvList(bytes));
        return !list || list.reduce((sum, tlv) => sum + tlv.encoded.length, 0) === bytes.length;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('ASN.1 values', () => {
  it.each([
    ['1.2.840.113549.1.7.2', '06092a864886f70d010702'],
    ['2.23.136.1.1.1', '0606678108010101'],
    ['0.4.0.127.0.7.2.2.4.2.2', '060a04007f00070202040202'],
  ])('encodes and reads the OID %s', (oid, encoded) => {
    expect(hex.encode(encodeOid(oid))).toBe(encoded);
    expect(readOid(parseHex(encoded))).toBe(oid);
  });

  it('rejects an integer longer than any supported key', () => {
    expect(() => readInteger(readTlv(encodeTlv(0x02, new Uint8Array(1026))))).toThrow(
      MalformedDataError,
    );
  });

  it('adds a sign octet only to an integer whose top bit is set', () => {
    expect(hex.encode(encodeSequence(...[0, 127, 128].map(encodeInteger)))).toBe(
      '300a02010002017f02020080',
    );
  });
});
