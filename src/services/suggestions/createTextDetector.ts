import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import {
  DetectionAbortedError,
  type Suggestion,
  type TextDetector,
} from '../../ports/textDetector';
import { clampValue, getBoundingBox, type Size } from '../imaging/geometry';
import { getImageSize } from '../imaging/raster';
import { scanBoxes, scanImage } from '../mrz-scan/scanImage';
import { getOrientedCorners, padBox } from '../text/orientedBox';
import { readPage } from '../text/readPage';
import { createTextReader, createWorkingImage } from '../text/textReader';
import type { Field } from './field';
import { findPortraits, trimPortrait } from './findPortraits';
import { labelPage, type LabeledPage } from './labelPage';
import { getPortraitArea } from './passportFields';
import { getZoneBox } from './zoneField';

/** Of the image's longer side. */
const RELATIVE_PADDING = 0.002;
const MIN_VALUE_KEY_LENGTH = 4;

export function createTextDetector(skia: SkiaApi, inference: InferenceRuntime): TextDetector {
  return {
    async analyzeDocument(source, signal) {
      const size = getImageSize(source);
      const image = createWorkingImage(skia, source);
      try {
        const { fields, documentKind, issuingCountry, documentNumber } = await analyzeImage(
          skia,
          createAbortableInference(inference, signal),
          image,
        );
        const suggestions = fields
          .map((field) => toSuggestion(field, size.width / image.width(), size))
          .filter(({ box }) => box.width > 0 && box.height > 0);
        return { documentKind, issuingCountry, documentNumber, suggestions };
      } finally {
        image.dispose();
      }
    },
  };
}

function createAbortableInference(
  inference: InferenceRuntime,
  signal?: AbortSignal,
): InferenceRuntime {
  return {
    async runModel(model, inputs) {
      const outputs = signal?.aborted ? undefined : await inference.runModel(model, inputs);
      if (!outputs || signal?.aborted) throw new DetectionAbortedError();
      return outputs;
    },
  };
}

async function analyzeImage(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
): Promise<LabeledPage> {
  const reader = createTextReader(skia, inference, image);
  const { region, lines } = await readPage(reader);
  const lineBoxes = lines.map((line) => line.box);
  const scan = (await scanImage(reader)) ?? (await scanBoxes(reader, lineBoxes));
  const page = labelPage(lines, scan);
  if (page.hasLayout) return page;

  const portraits = await findPortraits(skia, inference, image, region);
  if (scan && page.documentKind === 'passport' && portraits.length === 0) {
    portraits.push(getPortraitArea(getZoneBox(scan.zone)));
  }
  const photoFields = portraits.map((box): Field => ({
    box: trimPortrait(box, lineBoxes),
    label: 'photo',
  }));
  return { ...page, fields: [...photoFields, ...page.fields] };
}

function toSuggestion(field: Field, scale: number, size: Size): Suggestion {
  const { label, repeatedLabels = [], text = '' } = field;
  const padding = (RELATIVE_PADDING * Math.max(size.width, size.height)) / scale;
  const corners = getOrientedCorners(padBox(field.box, padding, padding)).map(({ x, y }) => ({
    x: clampValue(x * scale, 0, size.width),
    y: clampValue(y * scale, 0, size.height),
  }));
  const valueKey = text.replace(/</g, '');
  return {
    box: getBoundingBox(corners),
    label,
    repeatedLabels,
    valueKey: valueKey.length >= MIN_VALUE_KEY_LENGTH ? valueKey : undefined,
  };
}
