/** Why a chip is read: for the holder's own eyes, or to answer a business's request. */
export type ChipJob =
  | { purpose: 'read' }
  | {
      purpose: 'verify';
      needsPortrait: boolean;
      activeAuthChallenge: Uint8Array;
      /** The number of steps in the request's flow, of which the chip screens are the second. */
      stepCount: number;
    };
