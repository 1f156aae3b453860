import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../../src/ports/skia';
import { decodeFrame } from '../../../src/services/face/decodeFrame';
import { measureEyeAspectRatio } from '../../../src/services/face/eyeAspectRatio';
import { computeEmbedding, type FaceEmbedding } from '../../../src/services/face/faceEmbedding';
import { findCentralFace } from '../../../src/services/face/findCentralFace';
import {
  createImageFromPixels,
  decodeImage,
  readPixels,
} from '../../../src/services/imaging/raster';
import type { VisionRuntimes } from '../../support/loadVisionRuntimes';
import type { FaceLabel } from './faceLabels';

/** A value is absent when the label does not need it or no face was found. */
export interface PhotoMeasurement extends FaceLabel {
  isFaceFound: boolean;
  embedding?: FaceEmbedding;
  greyscaleEmbedding?: FaceEmbedding;
  eyeAspectRatio?: number;
}

/** Luma as JPEG defines it (ITU-R BT.601). */
function convertToGreyscale(skia: SkiaApi, image: SkImage): SkImage {
  const pixels = readPixels(image);
  const { data } = pixels;
  for (let index = 0; index < data.length; index += 4) {
    const luma = 0.299 * data[index] + 0.587 * data[index + 1] + 0.114 * data[index + 2];
    data.fill(Math.round(luma), index, index + 3);
  }
  return createImageFromPixels(skia, pixels);
}

async function embedInGreyscale(
  { skia, inference }: VisionRuntimes,
  image: SkImage,
): Promise<FaceEmbedding | undefined> {
  const greyscale = convertToGreyscale(skia, image);
  try {
    const landmarks = await findCentralFace(skia, inference, greyscale);
    return landmarks && (await computeEmbedding(skia, inference, greyscale, landmarks));
  } finally {
    greyscale.dispose();
  }
}

/** Runs the app's models on the central face of a photo. Framing guidance does not apply. */
export async function measurePhoto(
  runtimes: VisionRuntimes,
  facesDirectory: string,
  label: FaceLabel,
): Promise<PhotoMeasurement> {
  const { skia, inference } = runtimes;
  const bytes = readFileSync(path.resolve(facesDirectory, label.file));
  const image = label.role === 'chip' ? decodeImage(skia, bytes) : decodeFrame(skia, bytes);
  try {
    const landmarks = await findCentralFace(skia, inference, image);
    const measurement: PhotoMeasurement = { ...label, isFaceFound: landmarks !== undefined };
    if (landmarks && label.role !== 'eye_state') {
      measurement.embedding = await computeEmbedding(skia, inference, image, landmarks);
    }
    if (landmarks && label.eye_state !== 'unknown') {
      measurement.eyeAspectRatio = await measureEyeAspectRatio(skia, inference, image, landmarks);
    }
    if (label.role === 'chip') {
      measurement.greyscaleEmbedding = await embedInGreyscale(runtimes, image);
    }
    return measurement;
  } finally {
    image.dispose();
  }
}
