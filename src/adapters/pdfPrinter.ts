import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../ports/pdfPrinter';
import { takeFile } from './takeFile';
import { deferCacheWipeDuring } from './temporaryFiles';

export const pdfPrinter: PdfPrinter = {
  printHtml: (html, { width, height }) =>
    deferCacheWipeDuring(async () => {
      const { uri } = await printToFileAsync({ html, width, height });
      return takeFile(uri);
    }),
};
