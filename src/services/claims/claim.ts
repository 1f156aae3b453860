import { z } from 'zod';

const ageOverSchema = z.object({ kind: z.literal('age_over'), param: z.int() });
const nameMatchSchema = z.object({ kind: z.literal('name_match'), param: z.string() });
const holderSchema = z.object({ kind: z.literal('holder') });
const resultShape = { result: z.boolean() };

export const claimSchema = z.discriminatedUnion('kind', [
  ageOverSchema.extend(resultShape),
  nameMatchSchema.extend(resultShape),
  holderSchema.extend(resultShape),
]);

/** A requested claim with its result. */
export type Claim = z.infer<typeof claimSchema>;
export type RequestedClaim = z.infer<
  typeof ageOverSchema | typeof nameMatchSchema | typeof holderSchema
>;
export type ClaimKind = Claim['kind'];
