import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './projectDirectory';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

/** The typeface of the watermark and of the drawn specimens. */
export function readFontBytes(): Uint8Array {
  return new Uint8Array(readFileSync(path.join(PROJECT_DIRECTORY, FONT_PATH)));
}
