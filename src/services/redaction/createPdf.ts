import type { PdfPrinter } from '../../ports/pdfPrinter';
import type { Size } from '../imaging/geometry';
import type { FlattenedCopy } from './flattenCopy';
import { loadPdfLib } from './loadPdfLib';

/** In points. */
const A4_SIZE: Size = { width: 595, height: 842 };

/** One A4 page that holds the flattened image and nothing else. */
export async function createPdf(printer: PdfPrinter, copy: FlattenedCopy): Promise<Uint8Array> {
  return keepFirstPageOnly(await printer.printHtml(createPageHtml(copy), A4_SIZE));
}

/**
 * Sizes are percentages of the page's width, because Android and iOS print a CSS pixel at different
 * scales. The image is at most as tall as the page is wide plus a fifth, which A4 holds.
 */
function createPageHtml({ size, dataUri }: FlattenedCopy): string {
  const widthPercent = Math.min(76, (120 * size.width) / size.height);
  const style = `@page{margin:0}body{margin:0;padding-top:10%}img{display:block;margin:0 auto;width:${widthPercent.toFixed(2)}%}`;
  return `<!DOCTYPE html><html><head><meta name="viewport" content="width=device-width"><style>${style}</style></head><body><img src="${dataUri}"></body></html>`;
}

/** A new document has none of the printer's Info dictionary, XMP packet or file identifier. */
async function keepFirstPageOnly(printedBytes: Uint8Array): Promise<Uint8Array> {
  const { PDFDocument, PDFName } = await loadPdfLib();
  const printed = await PDFDocument.load(printedBytes, { updateMetadata: false });
  printed.getPage(0).node.delete(PDFName.of('Metadata'));
  const cleaned = await PDFDocument.create({ updateMetadata: false });
  const [page] = await cleaned.copyPages(printed, [0]);
  cleaned.addPage(page);
  return cleaned.save({ useObjectStreams: false });
}
