import type { ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import type { SecureSession } from '../../src/emrtd/secure-messaging/secureSession';
import type { Tlv } from '../../src/emrtd/tlv/readTlv';
import type { RandomBytes } from '../../src/ports/random';
import type { ChipContents, ChipProfile } from './chipProfile';

/** Answers the next GENERAL AUTHENTICATE, given the data objects inside its tag 7C. */
export type AuthenticationStep = (dataObjects: Tlv[]) => Promise<ResponseApdu>;

/** A powered chip. Everything optional is lost when it leaves the field. */
export interface ChipState {
  readonly contents: ChipContents;
  readonly profile: ChipProfile;
  readonly randomBytes: RandomBytes;
  directory: 'master' | 'application';
  selectedFileId?: number;
  session?: SecureSession;
  /** Takes effect after the current response has been protected. */
  nextSession?: SecureSession;
  bacNonce?: Uint8Array;
  nextAuthenticationStep?: AuthenticationStep;
  /** The data of a command chain so far. */
  chainedData?: Uint8Array;
  /** What GET RESPONSE has yet to deliver. */
  remainingResponse?: ResponseApdu;
}
