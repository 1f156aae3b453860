import { MalformedDataError } from '../../src/emrtd/tlv/malformedDataError';
import { readLatin1 } from '../../src/emrtd/tlv/readAsn1';
import { expectTag, type Tlv } from '../../src/emrtd/tlv/readTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';

/** Reads a UTCTime or GeneralizedTime (RFC 5280 §4.1.2.5) as an ISO date and time. */
export function readTime(tlv: Tlv | undefined): string {
  const isUtcTime = tlv?.tag === asn1Tags.utcTime;
  const text = readLatin1(isUtcTime ? tlv.value : expectTag(tlv, asn1Tags.generalizedTime).value);
  const century = text < '50' ? '20' : '19';
  const match = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)Z$/.exec(isUtcTime ? century + text : text);
  if (!match) throw new MalformedDataError('Time is not in UTC with whole seconds');
  const [, year, month, day, hour, minute, second] = match;
  return `${year}-${month}-${day}T${hour}:${minute}:${second}Z`;
}
