import {
  alignBox,
  createImageBox,
  encloseBoxes,
  getAspectRatio,
  getDominantAngle,
  getSkewAngle,
  padBox,
  reverseBox,
  type OrientedBox,
} from './orientedBox';
import { readTextLine, type TextLine } from './textLine';
import type { TextReader } from './textReader';

export interface Page {
  /** The part of the image that holds the text, turned so that most of the text is upright. */
  region: OrientedBox;
  lines: TextLine[];
}

const DETECTION_SIDE_LENGTH = 960;
const ORIENTATION_SAMPLE_COUNT = 4;
const MAX_LEVEL_ANGLE = 0.04;
/** Text that spans less of the image than this is detected again at a larger scale. */
const MIN_TEXT_EXTENT = 0.55;
const MIN_LINE_ASPECT_RATIO = 3;
const MIN_UPRIGHT_CONFIDENCE = 0.93;
/** A document has about 50 lines. On a page of prose the shortest keep their box but are not read. */
const MAX_READ_LINE_COUNT = 80;

/** Detects and recognises all text, whichever way the image is turned. */
export async function readPage(reader: TextReader): Promise<Page> {
  const imageBox = createImageBox(reader.size);
  const firstBoxes = await reader.detectBoxes(imageBox, DETECTION_SIDE_LENGTH);
  const region = (await findUprightRegion(reader, firstBoxes)) ?? imageBox;
  const boxes =
    region === imageBox ? firstBoxes : await reader.detectBoxes(region, DETECTION_SIDE_LENGTH);

  const lines: TextLine[] = [];
  for (const box of sortByWidth(boxes)) {
    lines.push(
      lines.length < MAX_READ_LINE_COUNT
        ? await readOrientedLine(reader, box, region)
        : { box, text: '', positions: [], confidence: 0 },
    );
  }
  return { region, lines };
}

function sortByWidth(boxes: readonly OrientedBox[]): OrientedBox[] {
  return [...boxes].sort((first, second) => second.width - first.width);
}

/** `undefined` when the text is already upright and fills the image. */
async function findUprightRegion(
  reader: TextReader,
  boxes: readonly OrientedBox[],
): Promise<OrientedBox | undefined> {
  const lineBoxes = boxes.filter((box) => getAspectRatio(box) >= MIN_LINE_ASPECT_RATIO);
  if (lineBoxes.length === 0) return undefined;

  const angle = await findReadingAngle(reader, lineBoxes);
  const imageBounds = encloseBoxes([createImageBox(reader.size)], angle);
  const textBounds = encloseBoxes(boxes, angle);
  if (textBounds.width < MIN_TEXT_EXTENT * imageBounds.width) {
    const padded = padBox(textBounds, 0.3 * textBounds.width, 0.3 * textBounds.width);
    if (padded.width < imageBounds.width && padded.height < imageBounds.height) return padded;
  }
  return Math.abs(angle) > MAX_LEVEL_ANGLE ? imageBounds : undefined;
}

async function findReadingAngle(
  reader: TextReader,
  lineBoxes: readonly OrientedBox[],
): Promise<number> {
  const dominant = { center: lineBoxes[0].center, angle: getDominantAngle(lineBoxes) };
  const samples = sortByWidth(lineBoxes.filter((box) => getSkewAngle(box, dominant) < 0.3))
    .slice(0, ORIENTATION_SAMPLE_COUNT)
    .map((box) => alignBox(box, dominant.angle));
  let forwardLead = 0;
  for (const box of samples) {
    const forward = await readTextLine(reader, box);
    if (isUpright(forward)) return dominant.angle;
    forwardLead +=
      getLegibility(forward) - getLegibility(await readTextLine(reader, reverseBox(box)));
  }
  return forwardLead >= 0 ? dominant.angle : dominant.angle + Math.PI;
}

/** Digits and a few letters also read well upside down, so this asks for many letters. */
function isUpright({ text, confidence }: TextLine): boolean {
  return confidence >= MIN_UPRIGHT_CONFIDENCE && text.replace(/[\dHINOSXZ]/g, '').length >= 10;
}

function getLegibility({ text, confidence }: TextLine): number {
  return text.length * confidence ** 4;
}

/** A line across the page's direction may run either way, so both are read. */
async function readOrientedLine(
  reader: TextReader,
  box: OrientedBox,
  region: OrientedBox,
): Promise<TextLine> {
  if (getSkewAngle(box, region) < Math.PI / 4 || getAspectRatio(box) < 2) {
    return readTextLine(reader, alignBox(box, region.angle));
  }
  const forward = await readTextLine(reader, box);
  const backward = await readTextLine(reader, reverseBox(box));
  return getLegibility(forward) >= getLegibility(backward) ? forward : backward;
}
