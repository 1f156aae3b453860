import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';

import type { SkiaApi } from '../../src/ports/skia';

/** The Skia API that the app uses, over CanvasKit instead of the native module. */
export function createCanvasKitSkia(canvasKit: CanvasKit): SkiaApi {
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}
