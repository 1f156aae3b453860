import type { Skia } from '@shopify/react-native-skia';

/** Passed in by the entry, because the library binds its native module or CanvasKit at import. */
export type SkiaApi = typeof Skia;
