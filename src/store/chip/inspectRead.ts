import type { ChipRead } from '../../emrtd/chipRead';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../../emrtd/x509/unsupportedAlgorithmError';
import type { Services } from '../../ports/services';
import { inspectDocument } from '../../services/document/inspectDocument';
import type { ChipEvent, ScanFailure } from './chipFlow';
import type { ChipJob } from './chipJob';

function classifyError(error: unknown): ScanFailure {
  if (error instanceof MalformedDataError) return 'malformed_data';
  return error instanceof UnsupportedAlgorithmError ? 'unsupported_algorithm' : 'unexpected';
}

/** Verifies `chipRead` and, for a read job, decodes its portrait. Never rejects. */
export async function inspectRead(
  { trustStore }: Services,
  chipRead: ChipRead,
  job: ChipJob,
): Promise<ChipEvent> {
  try {
    const document = await inspectDocument(chipRead, trustStore);
    return { type: 'inspected', inspection: { document } };
  } catch (error) {
    return { type: 'failed', failure: classifyError(error) };
  }
}
