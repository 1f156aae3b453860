import type { SkImage } from '@shopify/react-native-skia';

import type { EnrolledFace, FaceMatcher } from '../../ports/faceMatcher';
import type { SkiaApi } from '../../ports/skia';
import { decodePortrait } from '../document/decodePortrait';
import { PortraitDecodeError } from '../document/portraitDecodeError';

/** Resolves to `undefined` when `dg2` is absent, cannot be decoded or shows no face. */
export async function enrollChipPortrait(
  skia: SkiaApi,
  faceMatcher: FaceMatcher,
  dg2: Uint8Array | undefined,
): Promise<EnrolledFace | undefined> {
  if (!dg2) return undefined;
  let portrait: SkImage | undefined;
  try {
    portrait = await decodePortrait(skia, dg2);
    return await faceMatcher.enrollPortrait(portrait);
  } catch (error) {
    if (error instanceof PortraitDecodeError) return undefined;
    throw error;
  } finally {
    portrait?.dispose();
  }
}
