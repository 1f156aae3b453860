import { z } from 'zod';

import { claimSchema } from '../claims/claim';
import { validationSchema } from '../validations/validation';

export const ANSWER_VERSION = 1;

const bytesSchema = z.base64().min(1);

const envelopeShape = {
  version: z.literal(ANSWER_VERSION),
  requestId: z.string(),
  nonce: z.string(),
};

const approvedAnswerSchema = z.strictObject({
  ...envelopeShape,
  outcome: z.literal('approved'),
  locator: validationSchema.shape.locator.describe("The locator of the row in the holder's log"),
  evaluatedOn: z.iso.date().describe("The device's local date; not to be trusted"),
  claims: z.array(claimSchema).min(1).describe('The approved claims; declined ones are absent'),
  passiveAuth: z.enum(['genuine', 'unknown_issuer']),
  chipAuthenticity: z.enum(['passed', 'not_supported', 'incomplete']),
  documentExpired: z.boolean(),
  sod: bytesSchema.describe('EF.SOD, the security object that the issuer signed'),
  dataGroups: z
    .strictObject({ 1: bytesSchema, 15: bytesSchema.optional() })
    .optional()
    .describe('Present only when the holder chose Answers with proof'),
  activeAuthSignature: bytesSchema.optional().describe("The chip's signature over this request"),
});

const refusedAnswerSchema = z.strictObject({ ...envelopeShape, outcome: z.literal('refused') });

/** The body of the POST. The objects are strict, so no field can hold the portrait. */
export const answerSchema = z
  .discriminatedUnion('outcome', [approvedAnswerSchema, refusedAnswerSchema])
  .meta({ title: 'Sigilo answer' });

export type Answer = z.infer<typeof answerSchema>;
export type ApprovedAnswer = z.infer<typeof approvedAnswerSchema>;
export type RefusedAnswer = z.infer<typeof refusedAnswerSchema>;
