import type { RandomBytes } from '../../ports/random';
import { performBac } from '../bac/performBac';
import type { CamProof } from '../chip-auth/camProof';
import type { ChipKey } from '../chipRead';
import type { Channel, ResponseApdu } from '../iso7816/apdu';
import { ChipError } from '../iso7816/chipError';
import { EMRTD_APPLICATION_ID } from '../iso7816/chipFiles';
import { sendSelect } from '../iso7816/select';
import { formatStatus, isSecureMessagingStatus, statusWords } from '../iso7816/statusWords';
import type { TransferSettings } from '../iso7816/transferSettings';
import { listPaceInfos, parseSecurityInfos } from '../lds/securityInfos';
import { listPaceSuites, type PaceSuite } from '../pace/paceSuite';
import { performPace, type PaceResult } from '../pace/performPace';
import { SecureChannel } from '../secure-messaging/secureChannel';
import { parseIfWellFormed } from '../tlv/malformedDataError';
import { readCardAccess } from './readCardAccess';
import { getReadFailure, isCausedByChip } from './readFailure';
import type { ChipAccess } from './readState';

const MAX_TRIED_SUITE_COUNT = 2;

export interface AccessOptions {
  channel: Channel;
  settings: TransferSettings;
  key: ChipKey;
  randomBytes: RandomBytes;
}

/** A secure channel on which the eMRTD application is selected. */
export interface OpenSession {
  channel: SecureChannel;
  access: ChipAccess;
  camProof?: CamProof;
}

/** Doc 9303-11 §4.2: PACE where a supported suite is offered, with one fallback to BAC. */
export async function openSecureSession(
  options: AccessOptions,
  knownAccess?: ChipAccess,
): Promise<OpenSession> {
  const { channel, settings } = options;
  if (knownAccess?.protocol === 'bac') return openWithBac(options, knownAccess.cardAccess);
  // Finding the file again confirms that the master file is selected, which PACE may need.
  const cardAccess = (await readCardAccess(channel, settings)) ?? knownAccess?.cardAccess;

  let paceError: unknown;
  for (const suite of listOfferedSuites(cardAccess).slice(0, MAX_TRIED_SUITE_COUNT)) {
    try {
      const { session, camProof } = await performPaceWithFallback(options, suite);
      const secureChannel = new SecureChannel(channel, session);
      await selectApplication(secureChannel);
      return { channel: secureChannel, access: { protocol: 'pace', cardAccess }, camProof };
    } catch (error) {
      if (!isCausedByChip(error)) throw error;
      paceError = error;
      if (getReadFailure(error) === 'wrong_key') break;
    }
  }
  try {
    return await openWithBac(options, cardAccess);
  } catch (bacError) {
    throw paceError ? chooseError(paceError, bacError) : bacError;
  }
}

/** After PACE has failed, BAC's failure counts only where it says more. */
function chooseError(paceError: unknown, bacError: unknown): unknown {
  if (!isCausedByChip(bacError)) return bacError;
  if (getReadFailure(paceError) === 'wrong_key') return paceError;
  const bacFailure = getReadFailure(bacError);
  return bacFailure === 'wrong_key' || bacFailure === 'not_a_document' ? bacError : paceError;
}

function listOfferedSuites(cardAccess: Uint8Array | undefined): PaceSuite[] {
  const paceInfos =
    cardAccess && parseIfWellFormed(() => listPaceInfos(parseSecurityInfos(cardAccess)));
  return listPaceSuites(paceInfos ?? []);
}

/** A chip that refuses an extended step rejects a resend, so PACE restarts from MSE:Set AT. */
async function performPaceWithFallback(
  options: AccessOptions,
  suite: PaceSuite,
): Promise<PaceResult> {
  const { usesExtendedLength } = options.settings;
  try {
    return await performPace({ ...options, suite });
  } catch (error) {
    if (options.settings.usesExtendedLength === usesExtendedLength) throw error;
    return performPace({ ...options, suite });
  }
}

async function openWithBac(
  { channel, key, randomBytes }: AccessOptions,
  cardAccess: Uint8Array | undefined,
): Promise<OpenSession> {
  await selectApplication(channel);
  if (key.kind === 'can') {
    throw new ChipError('can_not_supported', 'The chip offers no supported PACE suite');
  }
  const session = await performBac(channel, key, randomBytes);
  return { channel: new SecureChannel(channel, session), access: { protocol: 'bac', cardAccess } };
}

async function selectApplication(channel: Channel): Promise<void> {
  const sendCommand = (): Promise<ResponseApdu> =>
    sendSelect(channel, 'application', EMRTD_APPLICATION_ID);
  let { status } = await sendCommand();
  // A chip that is still in secure messaging refuses the first plain command, which ends the session.
  if (isSecureMessagingStatus(status)) {
    ({ status } = await sendCommand());
  }
  if (status === statusWords.success) return;
  throw new ChipError(
    // PACE-only chips may hide the application until they are authenticated.
    isSecureMessagingStatus(status) ? 'unsupported_document' : 'not_a_document',
    `SELECT of the eMRTD application returned status ${formatStatus(status)}`,
  );
}
