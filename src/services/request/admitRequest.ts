import type { Services } from '../../ports/services';
import { getLocalDate } from '../document/mrzDates';
import type { Validation, ValidationDraft } from '../validations/validation';
import { LinkRejectionError, type LinkRejection } from './linkRejection';
import { parseRequestLink } from './parseRequestLink';
import { isRequestExpired, type VerificationRequest } from './verificationRequest';

type AdmissionServices = Pick<Services, 'chipReader' | 'clock' | 'device' | 'validationLog'>;

/** Why a link cannot be answered. */
export type RequestBlock =
  | { cause: 'invalid_link'; rejection: LinkRejection }
  | { cause: 'no_reader' }
  | { cause: 'clock_behind' }
  | { cause: 'log_unavailable' }
  | { cause: 'already_answered'; row: Validation };

export type Admission =
  | { status: 'admitted'; request: VerificationRequest; row: Validation }
  /** `row` is absent when it could not be written. */
  | { status: 'expired'; request: VerificationRequest; row?: Validation }
  | { status: 'blocked'; block: RequestBlock };

function getRequestFields(request: VerificationRequest): Omit<ValidationDraft, 'status'> {
  const { requestId, businessName, callbackHost } = request;
  return { type: 'verify', requestId, businessName, callbackHost };
}

async function findDeviceBlock(services: AdmissionServices): Promise<RequestBlock | undefined> {
  const { isTablet, buildDate } = services.device.getInfo();
  // When the availability cannot be read, Chip scan reports the reader's problem.
  const availability = await services.chipReader.getAvailability().catch(() => undefined);
  if (isTablet || availability === 'unsupported') return { cause: 'no_reader' };
  // A clock that was set back would move a child's two-digit birth year to the last century.
  const startOfBuildDay = new Date(buildDate).setHours(0, 0, 0, 0);
  return services.clock.getNow().getTime() < startOfBuildDay
    ? { cause: 'clock_behind' }
    : undefined;
}

/** Whether `row` records no more than that its link was opened today, with no chip read. */
function isUnusedRow({ status, documentKind, createdAt }: Validation, now: Date): boolean {
  const isFromToday = getLocalDate(new Date(createdAt)) === getLocalDate(now);
  return status === 'refused' && documentKind === undefined && isFromToday;
}

async function admitWithLog(
  services: AdmissionServices,
  request: VerificationRequest,
  deviceBlock: RequestBlock | undefined,
): Promise<Admission> {
  const { validationLog, clock } = services;
  const rows = await validationLog.findByRequest(request.callbackHost, request.requestId);
  const answeredRow = rows.find(({ status }) => status === 'completed' || status === 'pending');
  if (answeredRow) {
    return { status: 'blocked', block: { cause: 'already_answered', row: answeredRow } };
  }

  const fields = getRequestFields(request);
  const latestRow = rows.at(0);
  const now = clock.getNow();
  if (isRequestExpired(request, now)) {
    const isLogged = latestRow?.status === 'expired' && latestRow.claimsSent === undefined;
    const row = isLogged
      ? latestRow
      : await validationLog.addValidation({ ...fields, status: 'expired' });
    return { status: 'expired', request, row };
  }
  if (deviceBlock) return { status: 'blocked', block: deviceBlock };

  // The row starts as `refused`, which stays true if the flow is abandoned or the app is killed.
  const failedSelfieCount = rows.find((row) => row.failedSelfieCount)?.failedSelfieCount;
  const draft = { ...fields, status: 'refused', failedSelfieCount } as const;
  const reusedRow =
    latestRow && isUnusedRow(latestRow, now)
      ? await validationLog.updateValidation(latestRow.id, draft)
      : undefined;
  return {
    status: 'admitted',
    request,
    row: reusedRow ?? (await validationLog.addValidation(draft)),
  };
}

/** Decides whether the link in `text` can be answered on this device now, and writes its row. */
export async function admitRequest(services: AdmissionServices, text: string): Promise<Admission> {
  let request: VerificationRequest;
  try {
    request = parseRequestLink(text);
  } catch (error) {
    if (!(error instanceof LinkRejectionError)) throw error;
    return { status: 'blocked', block: { cause: 'invalid_link', rejection: error.rejection } };
  }

  const deviceBlock = await findDeviceBlock(services);
  return admitWithLog(services, request, deviceBlock).catch(() =>
    isRequestExpired(request, services.clock.getNow())
      ? { status: 'expired', request }
      : { status: 'blocked', block: deviceBlock ?? { cause: 'log_unavailable' } },
  );
}
