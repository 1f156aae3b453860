import { getMean } from '../statistics';
import { decodeCharacters, normalizeText } from './lineProbabilities';
import { toImagePoint, type OrientedBox } from './orientedBox';
import type { TextReader } from './textReader';
import type { Point } from '../imaging/geometry';

export interface TextLine {
  box: OrientedBox;
  /** A–Z, 0–9 and `<` only: the model drops spaces and punctuation unpredictably. */
  text: string;
  /** For each character of `text`, its fraction of the way along `box`. */
  positions: number[];
  /** The mean probability of the characters; 0 when there are none. */
  confidence: number;
}

export async function readTextLine(reader: TextReader, box: OrientedBox): Promise<TextLine> {
  const characters = decodeCharacters(await reader.recognizeBox(box))
    .map((recognized) => ({ ...recognized, character: normalizeText(recognized.character) }))
    .filter(({ character }) => /^[A-Z0-9<]$/.test(character));
  return {
    box,
    text: characters.map(({ character }) => character).join(''),
    positions: characters.map(({ position }) => position),
    confidence: characters.length > 0 ? getMean(characters.map((each) => each.probability)) : 0,
  };
}

/** The centre, in the image, of the `length` characters of `line` from `index`. */
export function locateText({ box, positions }: TextLine, index: number, length: number): Point {
  const position = (positions[index] + positions[index + length - 1]) / 2;
  return toImagePoint(box, { x: (position - 0.5) * box.width, y: 0 });
}
