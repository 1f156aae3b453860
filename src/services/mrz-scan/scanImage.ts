import {
  createImageBox,
  encloseBoxes,
  getAspectRatio,
  getDominantAngle,
  padBox,
  type OrientedBox,
} from '../text/orientedBox';
import type { TextReader } from '../text/textReader';
import type { DecodedZone } from './decodeZone';
import { findZone, type Zone } from './findZone';
import { readZone } from './readZone';

export interface ZoneScan extends DecodedZone {
  zone: Zone;
}

const DETECTION_SIDE_LENGTH = 640;
const MIN_LINE_ASPECT_RATIO = 4;
const STATUS_RANKS = { invalid: 0, tentative: 1, verified: 2 };

/** Finds and decodes the zone of one frame. */
export async function scanImage(reader: TextReader): Promise<ZoneScan | undefined> {
  const boxes = await reader.detectBoxes(createImageBox(reader.size), DETECTION_SIDE_LENGTH);
  const firstScan = await scanBoxes(reader, boxes);
  if (firstScan?.status === 'verified') return firstScan;

  // The detector does better on level text that fills its input.
  const region = firstScan ? getZoneSurroundings(firstScan.zone) : getTextRegion(boxes);
  if (!region) return undefined;
  const secondScan = await scanBoxes(
    reader,
    await reader.detectBoxes(region, DETECTION_SIDE_LENGTH),
  );
  return selectBetterScan(firstScan, secondScan);
}

export async function scanBoxes(
  reader: TextReader,
  boxes: readonly OrientedBox[],
): Promise<ZoneScan | undefined> {
  const zone = await findZone(reader, boxes);
  return zone && { zone, ...(await readZone(reader, zone)) };
}

function selectBetterScan(first?: ZoneScan, second?: ZoneScan): ZoneScan | undefined {
  if (!first || !second) return first ?? second;
  return STATUS_RANKS[second.status] > STATUS_RANKS[first.status] ? second : first;
}

function getZoneSurroundings({ lines }: Zone): OrientedBox {
  const boxes = lines.map((line) => line.box);
  const bounds = encloseBoxes(boxes, boxes[0].angle);
  return padBox(bounds, 0.1 * bounds.width, 0.15 * bounds.width);
}

function getTextRegion(boxes: readonly OrientedBox[]): OrientedBox | undefined {
  const lineBoxes = boxes.filter((box) => getAspectRatio(box) >= MIN_LINE_ASPECT_RATIO);
  if (lineBoxes.length === 0) return undefined;
  const bounds = encloseBoxes(lineBoxes, getDominantAngle(lineBoxes));
  return padBox(bounds, 0.15 * bounds.width, 0.15 * bounds.width);
}
