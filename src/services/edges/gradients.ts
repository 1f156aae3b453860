import type { Size } from '../imaging/geometry';
import type { RgbaPixels } from '../imaging/raster';

/** Red, green and blue weights of luma and of two colour differences. */
export const CHANNEL_WEIGHTS = [
  [1, 2, 1],
  // Weighted up, because a pale card on a pale table differs from it mostly in hue.
  [5, -5, 0],
  [-3, -3, 6],
] as const;

/** The gradient of a step of one grey level: the luma weights times Sobel's gain of 4. */
export const GRADIENT_PER_LEVEL = 16;

/** Per pixel, the Sobel gradient of the channel in which it is strongest. */
export interface Gradients extends Size {
  xValues: Int16Array;
  yValues: Int16Array;
  squaredMagnitudes: Int32Array;
}

export function createGradients({ width, height }: Size): Gradients {
  const pixelCount = width * height;
  return {
    width,
    height,
    xValues: new Int16Array(pixelCount),
    yValues: new Int16Array(pixelCount),
    squaredMagnitudes: new Int32Array(pixelCount),
  };
}

export function extractChannel({ data }: RgbaPixels, weights: readonly number[]): Int16Array {
  const [red, green, blue] = weights;
  const pixelCount = data.length / 4;
  const channel = new Int16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    channel[index] = red * data[offset] + green * data[offset + 1] + blue * data[offset + 2];
  }
  return channel;
}

/** Writes the gradient of `channel` into `gradients` wherever it is the strongest so far. */
export function mergeChannelGradients(gradients: Gradients, channel: Int16Array): void {
  const { width, height, xValues, yValues, squaredMagnitudes } = gradients;
  for (let y = 1; y < height - 1; y++) {
    const rowEnd = (y + 1) * width - 1;
    for (let index = y * width + 1; index < rowEnd; index++) {
      const falling = channel[index + width + 1] - channel[index - width - 1];
      const rising = channel[index - width + 1] - channel[index + width - 1];
      const xValue = falling + rising + 2 * (channel[index + 1] - channel[index - 1]);
      const yValue = falling - rising + 2 * (channel[index + width] - channel[index - width]);
      const squaredMagnitude = xValue * xValue + yValue * yValue;
      if (squaredMagnitude <= squaredMagnitudes[index]) continue;
      squaredMagnitudes[index] = squaredMagnitude;
      xValues[index] = xValue;
      yValues[index] = yValue;
    }
  }
}
