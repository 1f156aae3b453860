import type { SkImage } from '@shopify/react-native-skia';

import type { MrzFields } from '../../emrtd/lds/mrzFields';
import type { InferenceRuntime } from '../../ports/inference';
import type { MrzFrameResult, MrzScan, MrzScanner, ScannedMrz } from '../../ports/mrzScanner';
import type { SkiaApi } from '../../ports/skia';
import { decodeImage } from '../imaging/raster';
import { createTextReader, createWorkingImage } from '../text/textReader';
import { getFrameGuidance } from './frameGuidance';
import { scanImage } from './scanImage';

export function createMrzScanner(skia: SkiaApi, inference: InferenceRuntime): MrzScanner {
  return { createScan: () => createScan(skia, inference) };
}

function createScan(skia: SkiaApi, inference: InferenceRuntime): MrzScan {
  const tentativeKeys = new Set<string>();

  async function readImage(image: SkImage): Promise<MrzFrameResult> {
    const scan = await scanImage(createTextReader(skia, inference, image));
    if (!scan || scan.status === 'invalid') {
      return { status: 'searching', guidance: getFrameGuidance(skia, image, scan?.zone) };
    }
    const scanned = toScannedMrz(scan.fields);
    const serializedKey = JSON.stringify(scanned.key);
    if (scan.status === 'verified' || tentativeKeys.has(serializedKey)) {
      return { status: 'read', ...scanned };
    }
    tentativeKeys.add(serializedKey);
    return { status: 'searching', guidance: 'confirming' };
  }

  return {
    async readFrame(frame) {
      const image = decodeFrame(skia, frame);
      try {
        return await readImage(image);
      } finally {
        image.dispose();
      }
    },
  };
}

function decodeFrame(skia: SkiaApi, frame: Uint8Array): SkImage {
  const source = decodeImage(skia, frame);
  try {
    return createWorkingImage(skia, source);
  } finally {
    source.dispose();
  }
}

function toScannedMrz({ format, documentNumber, birthDate, expiryDate }: MrzFields): ScannedMrz {
  return {
    key: { kind: 'mrz', documentNumber, birthDate, expiryDate },
    format,
    documentKind: format === 'TD3' ? 'passport' : 'national_id',
  };
}
