import { readFileSync } from 'node:fs';

/** The typeface of the watermark and of the drawn specimens. */
export function readFontBytes(): Uint8Array {
  return readFileSync(
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  );
}
