import type { Services } from '../../ports/services';
import type { DocumentAnalysis } from '../../ports/textDetector';
import { getNumberSuffix } from '../validations/documentFields';
import type { Validation, ValidationDraft } from '../validations/validation';
import { createPdf } from './createPdf';
import type { FlattenedCopy } from './flattenCopy';

export const exportFormats = ['jpeg', 'pdf'] as const;
export type ExportFormat = (typeof exportFormats)[number];

/** The names are fixed, so that they hold no personal data. */
const fileTypes = {
  jpeg: { fileName: 'sigilo-copy.jpg', mimeType: 'image/jpeg' },
  pdf: { fileName: 'sigilo-copy.pdf', mimeType: 'application/pdf' },
} as const;

export type DocumentSummary = Omit<DocumentAnalysis, 'suggestions'>;

export type ExportStage = 'file' | 'log' | 'share';

export class ExportError extends Error {
  constructor(
    readonly stage: ExportStage,
    cause: unknown,
  ) {
    super(`Export failed at stage "${stage}"`, { cause });
    this.name = 'ExportError';
  }
}

export interface ExportedCopy {
  uri: string;
  format: ExportFormat;
  validation: Validation;
}

type ExportServices = Pick<
  Services,
  'pdfPrinter' | 'shareSheet' | 'temporaryFiles' | 'validationLog'
>;

/**
 * Writes the file, logs it and opens the share sheet, in that order, so that no copy leaves without
 * a row. Rejects with `ExportError`.
 */
export async function exportCopy(
  services: ExportServices,
  copy: FlattenedCopy,
  format: ExportFormat,
  documents: readonly DocumentSummary[],
): Promise<ExportedCopy> {
  const { pdfPrinter, temporaryFiles, validationLog } = services;
  const uri = await runStage('file', async () => {
    const bytes = format === 'pdf' ? await createPdf(pdfPrinter, copy) : copy.jpegBytes;
    return temporaryFiles.writeExport(fileTypes[format].fileName, bytes);
  });
  const validation = await runStage('log', () =>
    validationLog.addValidation(createDraft(format, documents)),
  );
  const exported = { uri, format, validation };
  await runStage('share', () =>
    shareExportedCopy(services, exported).catch(async (error: unknown) => {
      await validationLog.deleteValidation(validation.id);
      throw error;
    }),
  );
  return exported;
}

export function shareExportedCopy(
  { shareSheet }: Pick<Services, 'shareSheet'>,
  { uri, format }: ExportedCopy,
): Promise<void> {
  return shareSheet.shareFile(uri, fileTypes[format].mimeType);
}

async function runStage<Result>(stage: ExportStage, run: () => Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw new ExportError(stage, error);
  }
}

/** Each value comes from the first side that gave it. */
function createDraft(format: ExportFormat, documents: readonly DocumentSummary[]): ValidationDraft {
  const recognized = documents.find((document) => document.documentKind !== 'other');
  const documentNumber = documents.find((document) => document.documentNumber)?.documentNumber;
  return {
    type: 'cover',
    status: 'completed',
    exportFormat: format,
    documentKind: recognized?.documentKind ?? 'other',
    issuingCountry: documents.find((document) => document.issuingCountry)?.issuingCountry,
    docNumberLast4: getNumberSuffix(documentNumber ?? ''),
  };
}
