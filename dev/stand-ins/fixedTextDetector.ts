import type { FieldLabel, TextDetector } from '../../src/ports/textDetector';
import { idCardFront } from '../camera/specimenDrawings';

type FixedBox = [label: FieldLabel, x: number, y: number, width: number, height: number];

/** Where the drawn ID card prints its fields, in the drawing's units. */
const fixedBoxes: FixedBox[] = [
  ['photo', 32, 146, 269, 356],
  ['personalNumber', 386, 104, 200, 38],
  ['name', 324, 170, 76, 34],
  ['name', 324, 230, 72, 34],
  ['sex', 324, 290, 30, 34],
  ['nationality', 424, 290, 64, 34],
  ['birthDate', 634, 290, 164, 34],
  ['issueDate', 324, 350, 164, 34],
  ['expiryDate', 524, 350, 164, 34],
  ['documentNumber', 324, 410, 176, 34],
  ['signature', 394, 452, 202, 66],
  ['can', 680, 468, 140, 40],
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
