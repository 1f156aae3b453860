import { styleText } from 'node:util';

import encodeQR from 'qr';

import { runCommand } from '../support/command';
import { createLink } from './createLink';

/** Version 40 at the default error correction level. */
const MAX_QR_BYTE_COUNT = 2331;
const QUIET_ZONE_MODULE_COUNT = 4;

runCommand(() => {
  const link = createLink(process.argv.slice(2), new Date());
  console.log(link);
  if (link.length > MAX_QR_BYTE_COUNT) {
    console.error(
      `No QR code: the link has ${link.length} bytes, and one holds ${MAX_QR_BYTE_COUNT}`,
    );
    return;
  }
  const code = encodeQR(link, 'ascii', { border: QUIET_ZONE_MODULE_COUNT });
  // The light modules are the drawn ones, so a terminal with a light theme would invert the code.
  const lines = code.trimEnd().split('\n');
  const styleLine = (line: string): string => styleText(['whiteBright', 'bgBlack'], line);
  console.log((process.stdout.isTTY ? lines.map(styleLine) : lines).join('\n'));
});
