import type { Size } from '../services/imaging/geometry';

export interface PdfPrinter {
  /** `pageSize` is in points. The PDF has the platform's metadata. No file remains on disk. */
  printHtml(html: string, pageSize: Size): Promise<Uint8Array>;
}
