import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import { getBoxCenter, getDistance } from '../imaging/geometry';
import { getImageSize } from '../imaging/raster';
import { detectFaces, type DetectedFace } from './detectFaces';
import { findLandmarks, type FaceLandmarks } from './faceLandmarks';

/** The landmarks of the face nearest to the centre of a photo, with no framing checks. */
export async function findCentralFace(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
): Promise<FaceLandmarks | undefined> {
  const imageCenter = getBoxCenter({ x: 0, y: 0, ...getImageSize(image) });
  const getOffset = ({ box }: DetectedFace): number => getDistance(getBoxCenter(box), imageCenter);

  const faces = await detectFaces(skia, inference, image);
  const face = faces.sort((first, second) => getOffset(first) - getOffset(second)).at(0);
  return face && findLandmarks(skia, inference, image, face);
}
