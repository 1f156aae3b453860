import type { SkCanvas, SkData, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import type { Matrix3, Size } from './geometry';

// Values of Skia's enums, which cannot be imported without binding the library.
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_LINEAR = 2;
const COLOR_TYPE_RGBA_8888 = 4;
const ALPHA_TYPE_UNPREMULTIPLIED = 3;
const IMAGE_FORMAT_JPEG = 3;

export interface RgbaPixels extends Size {
  data: Uint8Array;
}

export class ImageDecodeError extends Error {
  constructor(byteCount: number) {
    super(`Image of ${byteCount} bytes is not a decodable JPEG, PNG or WebP`);
    this.name = 'ImageDecodeError';
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Decodes `bytes`, applying the EXIF orientation. The caller disposes the image. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const data = createData(skia, bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new ImageDecodeError(bytes.length);
  return image;
}

/** The caller disposes the image. */
export function createImageFromPixels(skia: SkiaApi, pixels: RgbaPixels): SkImage {
  const { width, height } = pixels;
  const data = createData(skia, pixels.data);
  const image = skia.Image.MakeImage(getRgbaInfo(pixels), data, width * 4);
  data.dispose();
  if (!image) throw new Error(`Skia could not create an image of ${width}×${height} pixels`);
  return image;
}

/** Runs `draw` on a CPU surface of `size`. The caller disposes the image. */
export function renderImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia could not create a surface of ${size.width}×${size.height}`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Draws `image` through `matrix`, with mipmaps so that a reduction does not alias. */
export function drawTransformedImage(canvas: SkCanvas, image: SkImage, matrix: Matrix3): void {
  canvas.save();
  canvas.concat([...matrix]);
  canvas.drawImageOptions(image, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_LINEAR);
  canvas.restore();
}

export function readPixels(image: SkImage): RgbaPixels {
  const size = getImageSize(image);
  const data = image.readPixels(0, 0, getRgbaInfo(size));
  if (!(data instanceof Uint8Array)) throw new Error('Skia returned no 8-bit pixels');
  return { ...size, data };
}

/** The pixels of `image` mapped through `matrix` on to a black area of `size`. */
export function samplePixels(
  skia: SkiaApi,
  image: SkImage,
  matrix: Matrix3,
  size: Size,
): RgbaPixels {
  const sample = renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('black'));
    drawTransformedImage(canvas, image, matrix);
  });
  try {
    return readPixels(sample);
  } finally {
    sample.dispose();
  }
}

/** Skia writes no EXIF, XMP or thumbnail. `quality` is 0 to 100. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return image.encodeToBytes(IMAGE_FORMAT_JPEG, quality);
}

/** A `data:` URI for React Native's `Image`, so that showing a picture writes no file. */
export function encodeJpegDataUri(image: SkImage, quality: number): string {
  return `data:image/jpeg;base64,${image.encodeToBase64(IMAGE_FORMAT_JPEG, quality)}`;
}

/** Native Skia copies a view's whole buffer, whatever its offset and length. */
export function createData(skia: SkiaApi, bytes: Uint8Array): SkData {
  return skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice());
}

function getRgbaInfo({ width, height }: Size): Size & { colorType: number; alphaType: number } {
  return { width, height, colorType: COLOR_TYPE_RGBA_8888, alphaType: ALPHA_TYPE_UNPREMULTIPLIED };
}
