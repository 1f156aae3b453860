import type { Size } from '../../src/services/imaging/geometry';
import { loadPdfLib } from '../../src/services/redaction/loadPdfLib';

const XMP_PACKET = '<x:xmpmeta xmlns:x="adobe:ns:meta/">Stand-in printer</x:xmpmeta>';

/**
 * Prints the one image in `html`. Like the system printers, it adds metadata of its own and may
 * spill on to an empty second page.
 */
export async function printImageHtml(html: string, pageSize: Size): Promise<Uint8Array> {
  const { PDFDocument, PDFName } = await loadPdfLib();
  const dataUri = /<img src="([^"]+)"/.exec(html)?.[1];
  const widthPercent = /width:([\d.]+)%/.exec(html)?.[1];
  if (!dataUri || !widthPercent) throw new Error('html has no image with a percentage width');

  const pdf = await PDFDocument.create();
  pdf.setTitle('Stand-in printer');
  pdf.catalog.set(PDFName.of('Metadata'), pdf.context.register(pdf.context.stream(XMP_PACKET)));
  const image = await pdf.embedJpg(dataUri);
  const { width, height } = image.scale(
    (pageSize.width * Number(widthPercent)) / 100 / image.width,
  );
  pdf.addPage([pageSize.width, pageSize.height]).drawImage(image, {
    x: (pageSize.width - width) / 2,
    y: pageSize.height - height - 0.1 * pageSize.width,
    width,
    height,
  });
  pdf.addPage([pageSize.width, pageSize.height]);
  return pdf.save({ useObjectStreams: false });
}
