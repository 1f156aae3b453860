import { base64 } from '@scure/base';

import encodedPortraits from './portraits.json';

/** portrait.svg at 240×320 pixels, encoded by ImageMagick (JPEG) or opj_compress (JP2). */
export function getSpecimenPortrait(format: keyof typeof encodedPortraits): Uint8Array {
  return base64.decode(encodedPortraits[format]);
}
