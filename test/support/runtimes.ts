import { createCanvasKitSkia } from '../../scripts/support/createCanvasKitSkia';
import { createFileInference } from '../../scripts/support/createFileInference';

export async function loadTestSkia() {
  return createCanvasKitSkia(await globalThis.sharedRuntimes.loadCanvasKit());
}

export function createTestInference() {
  return createFileInference(globalThis.sharedRuntimes.onnxRuntime);
}
