import { instructions, type Channel, type ResponseApdu } from './apdu';

/** P1 of SELECT. */
export const selectionModes = { masterFile: 0x00, elementaryFile: 0x02, application: 0x04 };

const P2_NO_RESPONSE_DATA = 0x0c;

export function sendSelect(
  channel: Channel,
  mode: keyof typeof selectionModes,
  data?: Uint8Array,
): Promise<ResponseApdu> {
  const p1 = selectionModes[mode];
  return channel.transmit({ cla: 0, ins: instructions.select, p1, p2: P2_NO_RESPONSE_DATA, data });
}

export function selectElementaryFile(channel: Channel, fileId: number): Promise<ResponseApdu> {
  return sendSelect(channel, 'elementaryFile', Uint8Array.of(fileId >> 8, fileId));
}
