import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import * as onnxRuntime from 'onnxruntime-node';

import type { InferenceRuntime } from '../../src/ports/inference';
import type { SkiaApi } from '../../src/ports/skia';
import { createCanvasKitSkia } from './createCanvasKitSkia';
import { createFileInference } from './createFileInference';

export interface VisionRuntimes {
  skia: SkiaApi;
  inference: InferenceRuntime;
}

export async function loadVisionRuntimes(): Promise<VisionRuntimes> {
  return {
    skia: createCanvasKitSkia(await initCanvasKit()),
    inference: createFileInference(onnxRuntime),
  };
}
