import { hex } from '@scure/base';
import { z } from 'zod';

/** Hexadecimal text in either case, with optional `0x`, white space or colons, decoded to bytes. */
export const hexBytesSchema = z
  .string('must be a string of hexadecimal digits')
  .transform((text) => text.replace(/[\s:]/g, '').replace(/^0x/i, ''))
  .refine((digits) => /^[0-9a-f]*$/i.test(digits), 'has a character that is not hexadecimal')
  .refine((digits) => digits.length % 2 === 0, 'has an odd number of hexadecimal digits')
  .transform((digits): Uint8Array => hex.decode(digits));
