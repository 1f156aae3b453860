import { z } from 'zod';

import { claimSchema } from '../claims/claim';
import {
  chipAuthenticityVerdicts,
  documentKinds,
  passiveAuthVerdicts,
} from '../document/inspectedDocument';
import { LOCATOR_PATTERN } from './locator';

export const VALIDATION_SCHEMA_VERSION = 1;

export const validationTypes = ['verify', 'read', 'cover'] as const;
export type ValidationType = (typeof validationTypes)[number];

const failureReasonSchema = z.enum([
  'tampered',
  'face_mismatch',
  /** The callback answered 4xx. */
  'rejected',
  /** The callback answered 3xx. */
  'redirected',
  /** The callback answered 5xx or did not answer, on every attempt. */
  'unreachable',
  /** The app ended before the first POST. */
  'not_sent',
  /** The app ended after a POST whose response had not arrived. */
  'delivery_unknown',
]);

/** One row of the log. This is a stored format: a change needs a new version and a migration. */
export const validationSchema = z.object({
  schemaVersion: z.literal(VALIDATION_SCHEMA_VERSION),
  id: z.uuid(),
  /** 10 characters, without the hyphen. */
  locator: z.string().regex(LOCATOR_PATTERN),
  type: z.enum(validationTypes),
  createdAt: z.iso.datetime(),
  status: z.enum(['pending', 'completed', 'refused', 'failed', 'expired']),
  /** Present while `status` is `pending`. */
  deliveryPhase: z.enum(['queued', 'sending']).optional(),
  failureReason: failureReasonSchema.optional(),
  documentKind: z.enum(documentKinds).optional(),
  issuingCountry: z.string().max(3).optional(),
  docNumberLast4: z.string().max(4).optional(),
  passiveAuth: z.enum(passiveAuthVerdicts).optional(),
  chipAuthenticity: z.enum(chipAuthenticityVerdicts).optional(),
  documentExpired: z.boolean().optional(),
  requestId: z.string().optional(),
  businessName: z.string().optional(),
  callbackHost: z.string().optional(),
  claimsSent: z.array(claimSchema).optional(),
  evidenceSent: z.array(z.enum(['sod', 'dg1', 'dg15', 'active_auth_signature'])).optional(),
  faceMatchScore: z.number().min(0).max(1).optional(),
  failedSelfieCount: z.int().min(0).optional(),
  exportFormat: z.enum(['jpeg', 'pdf']).optional(),
});

export type Validation = z.infer<typeof validationSchema>;
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** The fields that a caller supplies; the log adds the rest. */
export type ValidationDraft = Omit<Validation, 'schemaVersion' | 'id' | 'locator' | 'createdAt'>;
