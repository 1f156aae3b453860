import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime, ModelName, Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import {
  clampValue,
  createRectifyingMatrix,
  createScaleMatrix,
  getBoxCenter,
  type Size,
} from '../imaging/geometry';
import { drawTransformedImage, getImageSize, renderImage, samplePixels } from '../imaging/raster';
import { extractTextBoxes } from './extractTextBoxes';
import type { LineProbabilities } from './lineProbabilities';
import { getAspectRatio, getOrientedCorners, toImagePoint, type OrientedBox } from './orientedBox';

const MAX_WORKING_SIDE_LENGTH = 2048;
const DETECTION_SIZE_MULTIPLE = 32;
const LINE_HEIGHT = 48;
const LINE_STEP_WIDTH = 8;
const MAX_LINE_WIDTH = 2048;

/** The two text models over one image. All boxes are in pixels of that image. */
export interface TextReader {
  size: Size;
  /** Finds the text in `region`, resampled so that its longer side has `sideLength` pixels. */
  detectBoxes(region: OrientedBox, sideLength: number): Promise<OrientedBox[]>;
  /** Recognises one line, resampled to `stretch` times its natural width. */
  recognizeBox(box: OrientedBox, stretch?: number): Promise<LineProbabilities>;
}

/** A decoded copy of `image`, small enough to resample once per line. The caller disposes it. */
export function createWorkingImage(skia: SkiaApi, image: SkImage): SkImage {
  const { width, height } = getImageSize(image);
  const scale = Math.min(1, MAX_WORKING_SIDE_LENGTH / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('white'));
    drawTransformedImage(
      canvas,
      image,
      createScaleMatrix(size.width / width, size.height / height),
    );
  });
}

export function createTextReader(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
): TextReader {
  async function runOnBox(model: ModelName, box: OrientedBox, size: Size): Promise<Tensor> {
    const matrix = createRectifyingMatrix(getOrientedCorners(box), size);
    const { data } = samplePixels(skia, image, matrix, size);
    const rgba = { data, dims: [1, size.height, size.width, 4] };
    const [output] = Object.values(await inference.runModel(model, { rgba }));
    return output;
  }

  return {
    size: getImageSize(image),

    async detectBoxes(region, sideLength) {
      const scale = sideLength / Math.max(region.width, region.height);
      const size = {
        width: roundUp(region.width * scale, DETECTION_SIZE_MULTIPLE),
        height: roundUp(region.height * scale, DETECTION_SIZE_MULTIPLE),
      };
      const sampledRegion = { ...region, width: size.width / scale, height: size.height / scale };
      const { data } = await runOnBox('text_detection', sampledRegion, size);
      const middle = getBoxCenter({ x: 0, y: 0, ...size });
      return extractTextBoxes({ ...size, data: data as Uint8Array }).map((box) => ({
        center: toImagePoint(region, {
          x: (box.center.x - middle.x) / scale,
          y: (box.center.y - middle.y) / scale,
        }),
        width: box.width / scale,
        height: box.height / scale,
        angle: box.angle + region.angle,
      }));
    },

    async recognizeBox(box, stretch = 1) {
      const naturalWidth = LINE_HEIGHT * getAspectRatio(box);
      const width = clampValue(naturalWidth * stretch, LINE_HEIGHT, MAX_LINE_WIDTH);
      const size = { width: roundUp(width, LINE_STEP_WIDTH), height: LINE_HEIGHT };
      const { data, dims } = await runOnBox('text_recognition', box, size);
      return { data: data as Float32Array, stepCount: dims[1] };
    },
  };
}

/** Rounds to whole pixels first, so that floating-point error never adds a `multiple`. */
function roundUp(value: number, multiple: number): number {
  return Math.max(1, Math.ceil(Math.round(value) / multiple)) * multiple;
}
