import type { MrzKey } from '../../src/emrtd/chipRead';
import type { CommandApdu, ResponseApdu } from '../../src/emrtd/iso7816/apdu';

/** The files and secrets that a simulated chip holds. */
export interface ChipContents {
  sod: Uint8Array;
  dataGroups: ReadonlyMap<number, Uint8Array>;
  /** The chip offers exactly the PACE suites that this file lists. */
  cardAccess?: Uint8Array;
  cardSecurity?: Uint8Array;
  mrzKey: MrzKey;
  can?: string;
  /** Without it the chip refuses Chip Authentication and omits the CAM proof. */
  chipAuthenticationPrivateKey?: bigint;
  /** Without it the chip refuses Active Authentication. */
  signChallenge?: (challenge: Uint8Array) => Uint8Array;
}

/** A command after secure messaging has been removed. */
export interface ReceivedCommand extends CommandApdu {
  data: Uint8Array;
  /** Whether the APDU on the wire had extended length. */
  isExtended: boolean;
  isProtected: boolean;
}

/** Replaces or alters the response to a command; `respond` gives the standard behaviour. */
export type Interceptor = (
  command: ReceivedCommand,
  respond: (command: ReceivedCommand) => Promise<ResponseApdu>,
) => Promise<ResponseApdu> | ResponseApdu;

/** How a chip differs from one that implements all of Doc 9303. */
export interface ChipProfile {
  refusesBac?: boolean;
  refusesExtendedLength?: boolean;
  refusesShortIdentifiers?: boolean;
  /** The eMRTD application is already selected on connection, as on iOS. */
  startsInApplication?: boolean;
  /** PACE is refused while the eMRTD application is selected. */
  requiresMasterFileForPace?: boolean;
  /** An error status is sent unprotected and ends secure messaging. */
  endsSessionOnError?: boolean;
  /** Longer responses are split with status 61xx. */
  maxResponseLength?: number;
  /** The only iOS polling mode that detects the chip. */
  requiredPolling?: 'pace' | 'standard';
  intercept?: Interceptor;
}
