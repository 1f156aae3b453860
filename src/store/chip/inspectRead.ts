import { yieldToEventLoop } from '../../crypto/yieldToEventLoop';
import type { ChipRead } from '../../emrtd/chipRead';
import { dataGroupNumbers } from '../../emrtd/iso7816/chipFiles';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../../emrtd/x509/unsupportedAlgorithmError';
import type { Services } from '../../ports/services';
import type { SkiaApi } from '../../ports/skia';
import { decodePortrait } from '../../services/document/decodePortrait';
import { inspectDocument } from '../../services/document/inspectDocument';
import { encodeJpegDataUri } from '../../services/imaging/raster';
import type { ChipEvent, ScanFailure } from './chipFlow';
import type { ChipJob } from './chipJob';

const PORTRAIT_JPEG_QUALITY = 92;

async function createPortraitUri(skia: SkiaApi, dg2: Uint8Array): Promise<string> {
  const portrait = await decodePortrait(skia, dg2);
  try {
    return encodeJpegDataUri(portrait, PORTRAIT_JPEG_QUALITY);
  } finally {
    portrait.dispose();
  }
}

function classifyError(error: unknown): ScanFailure {
  if (error instanceof MalformedDataError) return 'malformed_data';
  return error instanceof UnsupportedAlgorithmError ? 'unsupported_algorithm' : 'unexpected';
}

/** Verifies `chipRead` and, for a read job, decodes its portrait. Never rejects. */
export async function inspectRead(
  { trustStore, skia }: Services,
  chipRead: ChipRead,
  job: ChipJob,
): Promise<ChipEvent> {
  try {
    // Verification blocks the JavaScript thread, so the screen first gets a turn to show its stage.
    await yieldToEventLoop();
    const document = await inspectDocument(chipRead, trustStore);
    const dg2 = job.purpose === 'read' && chipRead.dataGroups.get(dataGroupNumbers.portrait);
    const portraitUri = dg2 ? await createPortraitUri(skia, dg2).catch(() => undefined) : undefined;
    return { type: 'inspected', inspection: { document, portraitUri } };
  } catch (error) {
    return { type: 'failed', failure: classifyError(error) };
  }
}
