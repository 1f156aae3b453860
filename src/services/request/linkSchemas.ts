import { z } from 'zod';

import { linkLimits } from '../../config/limits';
import { LinkRejectionError, type LinkRejection } from './linkRejection';

/** No C0 or C1 control, line separator, or bidirectional embedding, override or isolate. */
const PRINTABLE_TEXT = /^[^\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]*$/;

const printableTextSchema = z.string().regex(PRINTABLE_TEXT);
const nameSchema = printableTextSchema.trim().min(1).max(linkLimits.maxNameLength);

export const requestedClaimSchemas = {
  age_over: z.object({
    kind: z.literal('age_over'),
    param: z.int().min(linkLimits.minAge).max(linkLimits.maxAge),
  }),
  name_match: z.object({ kind: z.literal('name_match'), param: nameSchema }),
  holder: z.object({ kind: z.literal('holder') }),
};

/** The parameters of a request link after percent-decoding, with JSON values parsed. */
export const linkParametersSchema = z
  .object({
    requestId: printableTextSchema.min(1).max(linkLimits.maxRequestIdLength),
    businessName: nameSchema,
    callbackUrl: z
      .string()
      .max(linkLimits.maxCallbackUrlLength)
      .describe('An https URL without credentials'),
    nonce: printableTextSchema.min(linkLimits.minNonceLength).max(linkLimits.maxNonceLength),
    claims: z
      .array(z.union(Object.values(requestedClaimSchemas)))
      .describe('At most one claim per kind; at least one unless needsSelfie is true'),
    needsSelfie: z.boolean().optional().describe('true adds a holder claim if there is none'),
    expiresAt: z.iso.datetime({ offset: true }),
  })
  .meta({ title: 'Sigilo request link parameters' });

export type LinkParameters = z.infer<typeof linkParametersSchema>;

export function parseOrReject<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  rejection: LinkRejection,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new LinkRejectionError(rejection);
  return result.data;
}
