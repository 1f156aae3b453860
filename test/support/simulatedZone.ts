import { CHARACTER_CLASSES } from '../../src/services/text/lineProbabilities';
import {
  toImagePoint,
  toLocalPoint,
  toOrientedBox,
  type Axes,
  type OrientedBox,
} from '../../src/services/text/orientedBox';
import type { TextReader } from '../../src/services/text/textReader';

export const PITCH = 20;
const LINE_HEIGHT = 32;
const IMAGE_SIZE = { width: 1600, height: 1600 };

interface Options {
  angle?: number;
  /** Lines that the detector does not report. */
  undetectedRows?: number[];
  /** Characters that neither model sees, as under glare. */
  isHidden?: (row: number, column: number) => boolean;
}

/** A zone as perfect models would see it, without running them. */
export function simulateZone(lines: readonly string[], options: Options = {}) {
  const { angle = 0, undetectedRows = [], isHidden = () => false } = options;
  const axes: Axes = { center: { x: 800, y: 800 }, angle };
  const rowSpacing = (lines.length === 3 ? 1.67 : 2.5) * PITCH;
  const left = (-lines[0].length * PITCH) / 2;
  const glyphs = lines.flatMap((line, row) =>
    [...line].map((character, column) => ({
      character,
      row,
      column,
      center: toImagePoint(axes, { x: left + (column + 0.5) * PITCH, y: row * rowSpacing }),
    })),
  );
  const visibleGlyphs = glyphs.filter(({ row, column }) => !isHidden(row, column));

  function getLineBox(row: number) {
    const columns = visibleGlyphs.filter((glyph) => glyph.row === row).map(({ column }) => column);
    const [first, last] = [Math.min(...columns), Math.max(...columns)];
    const box = toOrientedBox(axes, {
      x: left + first * PITCH,
      y: row * rowSpacing - LINE_HEIGHT / 2,
      width: (last - first + 1) * PITCH,
      height: LINE_HEIGHT,
    });
    // The detector gives a direction only up to a half turn.
    return { ...box, angle: Math.atan(Math.tan(angle)) };
  }

  function recognizeBox(box: OrientedBox, stretch = 1) {
    const stepCount = Math.ceil((6 * stretch * box.width) / box.height);
    const data = new Float32Array(stepCount * CHARACTER_CLASSES.length);
    const classIndices = Array<number>(stepCount).fill(0);
    const isUpright = Math.cos(box.angle - angle) > 0;
    for (const { character, center } of isUpright ? visibleGlyphs : []) {
      const { x, y } = toLocalPoint(box, center);
      if (Math.abs(x) >= box.width / 2 || Math.abs(y) >= PITCH / 2) continue;
      const step = Math.floor((x / box.width + 0.5) * stepCount);
      classIndices[step] = CHARACTER_CLASSES.indexOf(character);
    }
    classIndices.forEach((index, step) => (data[step * CHARACTER_CLASSES.length + index] = 1));
    return { data, stepCount };
  }

  const boxes = lines.flatMap((_, row) => (undetectedRows.includes(row) ? [] : [getLineBox(row)]));
  const reader: TextReader = {
    size: IMAGE_SIZE,
    detectBoxes: async () => boxes,
    recognizeBox: async (box, stretch) => recognizeBox(box, stretch),
  };
  return { reader, glyphCenters: glyphs.map(({ center }) => center) };
}

/** The examples of Doc 9303 parts 4 to 6. */
export const icaoZones = {
  TD1: [
    'I<UTOD231458907<<<<<<<<<<<<<<<',
    '7408122F1204159UTO<<<<<<<<<<<6',
    'ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
  ],
  TD2: ['I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<', 'D231458907UTO7408122F1204159<<<<<<<6'],
  TD3: [
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ],
} as const;
