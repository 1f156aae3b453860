import { getModulusByteCount } from '../../crypto/rsa';
import { NfcError } from '../../ports/nfc';
import { verifyCamProof, type CamProof } from '../chip-auth/camProof';
import {
  isChipAuthenticationUnambiguous,
  listStaticChipKeys,
  type StaticChipKey,
} from '../chip-auth/chipKeys';
import {
  confirmSessionKeys,
  performChipAuthentication,
} from '../chip-auth/performChipAuthentication';
import {
  ACTIVE_AUTH_CHALLENGE_LENGTH,
  requestActiveAuthSignature,
} from '../chip-auth/requestActiveAuthSignature';
import type { CloneCheck } from '../chipRead';
import { SessionEndedError } from '../iso7816/chipError';
import { chipFiles, dataGroupNumbers, MASTER_FILE_ID } from '../iso7816/chipFiles';
import { FileDownload } from '../iso7816/fileDownload';
import { sendSelect } from '../iso7816/select';
import { parseCardSecurity } from '../lds/cardSecurity';
import { parseDg15 } from '../lds/dg15';
import {
  ACTIVE_AUTHENTICATION_INFO_OID,
  listChipAuthenticationInfos,
  listChipAuthenticationKeys,
  listPaceInfos,
  parseDg14,
  type SecurityInfo,
} from '../lds/securityInfos';
import { resolvePaceSuite } from '../pace/paceSuite';
import { isCausedByChip } from './readFailure';
import { finishDownload, readDataGroup, type ReadContext } from './readState';

const INCOMPLETE: CloneCheck = { method: 'incomplete' };
/** A chip that keeps dropping the link at this step would otherwise never give a result. */
const MAX_TAG_LOSS_COUNT = 3;

/**
 * Asks the chip to prove that it is not a copy. An inconclusive first result throws
 * `SessionEndedError`, so that the check is repeated once in a new secure session.
 */
export async function checkForClone(
  context: ReadContext,
  listedNumbers: ReadonlySet<number>,
): Promise<CloneCheck> {
  const { state } = context;
  if (state.cloneCheckLossCount >= MAX_TAG_LOSS_COUNT) return INCOMPLETE;

  const result = await runBestMethod(context, listedNumbers).catch((error: unknown) => {
    if (error instanceof NfcError && error.failure === 'tag_lost') state.cloneCheckLossCount++;
    if (error instanceof SessionEndedError || !isCausedByChip(error)) throw error;
    return INCOMPLETE;
  });
  if (result.method !== 'incomplete' && !isWrongChipAuthentication(result)) return result;
  // Chip Authentication's proof is one MAC, so it counts as wrong only if both sessions agree.
  if (state.firstCloneCheck)
    return isWrongChipAuthentication(state.firstCloneCheck) ? result : INCOMPLETE;
  state.firstCloneCheck = result;
  state.cardSecurity = new FileDownload(chipFiles.cardSecurity);
  throw new SessionEndedError();
}

function isWrongChipAuthentication(check: CloneCheck): boolean {
  return check.method === 'chip_authentication' && !check.isProofValid;
}

/** Only the signed file list and DG14 decide what the chip must prove, since a copy controls the rest. */
async function runBestMethod(
  context: ReadContext,
  listedNumbers: ReadonlySet<number>,
): Promise<CloneCheck> {
  const { options, state, camProof } = context;
  const infos = listedNumbers.has(dataGroupNumbers.securityInfos)
    ? parseDg14(await readDataGroup(context, dataGroupNumbers.securityInfos))
    : [];
  const hasActiveAuthKey = listedNumbers.has(dataGroupNumbers.activeAuthKey);
  // Some genuine chips fail Chip Authentication, so the repeat uses the other key if there is one.
  if (hasActiveAuthKey && (options.activeAuthChallenge || state.firstCloneCheck))
    return runActiveAuthentication(context);

  const keys = listStaticChipKeys(infos);
  if (camProof && (await verifyCamProof(camProof, keys))) {
    return { method: 'pace_cam', isProofValid: true };
  }
  if (keys.length > 0) {
    const check = await runChipAuthentication(context, keys[0]);
    // With another choice of key, cipher or version, the chip might have passed.
    return isWrongChipAuthentication(check) && !isChipAuthenticationUnambiguous(infos)
      ? INCOMPLETE
      : check;
  }
  if (hasActiveAuthKey) return runActiveAuthentication(context);
  // Without the signed mention, a copy could add CAM with another chip's EF.CardSecurity.
  if (listsCam(infos)) return camProof ? verifyCamWithCardSecurity(context, camProof) : INCOMPLETE;
  return hasUnprovenMethod(context, infos) ? INCOMPLETE : { method: 'none' };
}

function listsCam(infos: SecurityInfo[]): boolean {
  return listPaceInfos(infos).some(
    (info) => resolvePaceSuite(info)?.mapping === 'chip_authentication',
  );
}

/** Whether DG14 shows that something was withheld or could not be run. */
function hasUnprovenMethod({ state }: ReadContext, infos: SecurityInfo[]): boolean {
  return (
    listChipAuthenticationKeys(infos).length > 0 ||
    listChipAuthenticationInfos(infos).length > 0 ||
    infos.some(({ oid }) => oid === ACTIVE_AUTHENTICATION_INFO_OID) ||
    (listPaceInfos(infos).length > 0 && !state.access?.cardAccess)
  );
}

async function runActiveAuthentication(context: ReadContext): Promise<CloneCheck> {
  const { channel, state, options, randomBytes } = context;
  const key = parseDg15(await readDataGroup(context, dataGroupNumbers.activeAuthKey));
  const challenge = options.activeAuthChallenge ?? randomBytes(ACTIVE_AUTH_CHALLENGE_LENGTH);
  const signature = await requestActiveAuthSignature({
    channel,
    settings: state.settings,
    cipher: channel.session.suite,
    challenge,
    modulusByteCount: key.kind === 'rsa' ? getModulusByteCount(key) : undefined,
  });
  return { method: 'active_authentication', challenge, signature };
}

async function runChipAuthentication(
  { channel, state, randomBytes }: ReadContext,
  chipKey: StaticChipKey,
): Promise<CloneCheck> {
  await performChipAuthentication({
    channel,
    settings: state.settings,
    chipKey,
    randomBytes,
    prefersGeneralAuthenticate: state.firstCloneCheck?.method === 'incomplete',
  });
  return { method: 'chip_authentication', isProofValid: await confirmSessionKeys(channel) };
}

/** The last resort: EF.CardSecurity is long, and the security object does not cover it. */
async function verifyCamWithCardSecurity(
  context: ReadContext,
  camProof: CamProof,
): Promise<CloneCheck> {
  const { channel, state } = context;
  await sendSelect(channel, 'masterFile', state.firstCloneCheck ? MASTER_FILE_ID : undefined);
  if (!channel.isOpen) return INCOMPLETE;
  const cardSecurity = await finishDownload(context, state.cardSecurity);
  const keys = listStaticChipKeys(parseCardSecurity(cardSecurity).securityInfos);
  const isProofValid = await verifyCamProof(camProof, keys);
  return isProofValid === undefined
    ? INCOMPLETE
    : { method: 'pace_cam', isProofValid, cardSecurity };
}
