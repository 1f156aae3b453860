import type { FieldLabel, TextDetector } from '../../src/ports/textDetector';
import { idCardFront } from '../camera/specimenDrawings';

type FixedBox = [label: FieldLabel, x: number, y: number, width: number, height: number];

/** Where the drawn ID card prints its fields, in the drawing's units. */
const fixedBoxes: FixedBox[] = [
  ['photo', 24, 133, 287, 380],
  ['personalNumber', 374, 94, 258, 42],
  ['name', 333, 156, 64, 25],
  ['name', 333, 231, 62, 25],
  ['sex', 333, 281, 26, 25],
  ['nationality', 441, 281, 56, 25],
  ['birthDate', 673, 281, 136, 25],
  ['issueDate', 333, 330, 138, 25],
  ['expiryDate', 499, 330, 138, 25],
  ['documentNumber', 333, 381, 148, 25],
  ['signature', 384, 420, 202, 68],
  ['can', 664, 444, 150, 40],
];

/** Returns the same boxes for every image, scaled to its size. */
export const fixedTextDetector: TextDetector = {
  async analyzeDocument(image) {
    const scaleX = image.width() / idCardFront.size.width;
    const scaleY = image.height() / idCardFront.size.height;
    const suggestions = fixedBoxes.map(([label, x, y, width, height]) => ({
      label,
      repeatedLabels: [],
      box: { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY },
    }));
    return { documentKind: 'national_id', issuingCountry: 'ESP', suggestions };
  },
};
