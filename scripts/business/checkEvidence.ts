import { base64 } from '@scure/base';

import { verifyActiveAuthentication } from '../../src/emrtd/active-auth/verifyActiveAuthentication';
import type { MrzFields } from '../../src/emrtd/lds/mrzFields';
import { needsPersonalDetails } from '../../src/emrtd/reader/needsPersonalDetails';
import { MalformedDataError } from '../../src/emrtd/tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../../src/emrtd/x509/unsupportedAlgorithmError';
import { deriveActiveAuthChallenge } from '../../src/services/answer/activeAuthChallenge';
import type { ApprovedAnswer } from '../../src/services/answer/answerPayload';
import {
  authenticateFiles,
  type AuthenticatedFiles,
} from '../../src/services/document/authenticateFiles';
import type { VerificationRequest } from '../../src/services/request/verificationRequest';
import type { TrustStore } from '../../src/services/trust/trustStore';
import { AnswerRejectionError } from './answerRejection';

/** What the issuer's and the chip's signatures establish. */
export interface VerifiedEvidence {
  issuingCountry: string;
  /** Absent for Answers only. */
  mrz?: MrzFields;
  /** Whether the device may have settled a claim with DG11, which is never sent. */
  mayHaveUsedDg11: boolean;
  /** Whether the chip signed this request, so that the proof is not a replay. */
  isBoundToRequest: boolean;
}

function decodeDataGroups({ dataGroups }: ApprovedAnswer): Map<number, Uint8Array> {
  return new Map(
    Object.entries<string>(dataGroups ?? {}).map(([number, file]) => [
      Number(number),
      base64.decode(file),
    ]),
  );
}

function assertGenuine(files: AuthenticatedFiles): void {
  if (!files.isSignatureValid) {
    throw new AnswerRejectionError('invalid_issuer_signature', 'the signature of sod is not valid');
  }
  if (files.alteredDataGroups.length > 0) {
    const detail = `data group ${files.alteredDataGroups.join(', ')} does not match its hash in sod`;
    throw new AnswerRejectionError('altered_data_group', detail);
  }
  if (!files.isIssuerTrusted) {
    const detail = `unknown issuer: no trusted CSCA of "${files.issuingCountry}" signed sod`;
    throw new AnswerRejectionError('unknown_issuer', detail);
  }
}

function assertChipSignature(
  request: VerificationRequest,
  dg15: Uint8Array | undefined,
  encodedSignature: string | undefined,
): void {
  if (!dg15 || !encodedSignature) {
    const detail = `the chip signature is incomplete: ${dg15 ? 'activeAuthSignature' : 'data group 15'} is missing`;
    throw new AnswerRejectionError('missing_chip_signature', detail);
  }
  const challenge = deriveActiveAuthChallenge(request);
  const signature = base64.decode(encodedSignature);
  if (!verifyActiveAuthentication({ dg15, challenge, signature }).isValid) {
    const detail =
      "the chip signature is not over this link's callback origin, requestId and nonce";
    throw new AnswerRejectionError('invalid_chip_signature', detail);
  }
}

async function verifyFiles(
  request: VerificationRequest,
  answer: ApprovedAnswer,
  trustStore: TrustStore,
): Promise<VerifiedEvidence> {
  const dataGroups = decodeDataGroups(answer);
  const files = await authenticateFiles({ sod: base64.decode(answer.sod), dataGroups }, trustStore);
  assertGenuine(files);

  const dg1 = dataGroups.get(1);
  const { dataGroupHashes } = files.securityObject;
  // The signed file list decides, so that removing DG15 cannot skip the check.
  const isBoundToRequest =
    (dg1 !== undefined && dataGroupHashes.has(15)) || answer.activeAuthSignature !== undefined;
  if (isBoundToRequest)
    assertChipSignature(request, dataGroups.get(15), answer.activeAuthSignature);

  return {
    issuingCountry: files.issuingCountry,
    mrz: files.mrz,
    mayHaveUsedDg11: dg1 !== undefined && dataGroupHashes.has(11) && needsPersonalDetails(dg1),
    isBoundToRequest,
  };
}

/** Ignores the answer's own `passiveAuth` and `chipAuthenticity`. Rejects with `AnswerRejectionError`. */
export async function checkEvidence(
  request: VerificationRequest,
  answer: ApprovedAnswer,
  trustStore: TrustStore,
): Promise<VerifiedEvidence> {
  try {
    return await verifyFiles(request, answer, trustStore);
  } catch (error) {
    if (error instanceof MalformedDataError || error instanceof UnsupportedAlgorithmError) {
      const detail = `sod or a data group is altered or unsupported: ${error.message}`;
      throw new AnswerRejectionError('unreadable_document', detail);
    }
    throw error;
  }
}
