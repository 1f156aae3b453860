import type { Point, Size } from '../../src/services/imaging/geometry';
import { specimenHolder, specimenIdCard, specimenPassport } from '../specimens/identities';
import type { SceneCanvas } from './sceneCanvas';

export interface Drawing {
  size: Size;
  draw(canvas: SceneCanvas): void;
}

/** ID-1 and ID-3 formats, in tenths of a millimetre. */
const CARD_SIZE = { width: 856, height: 540 };
const PASSPORT_SIZE = { width: 1250, height: 880 };

const CARD_VALUE_SIZE = 23;
const PASSPORT_VALUE_SIZE = 30;

const INK = '#14171f';
const NAVY = '#002887';
const PALE_BLUE = '#dbe4f7';

type Field = [label: string, value: string, x: number, y: number];

function formatPrintedDate(yymmdd: string, century: string): string {
  return `${yymmdd.slice(4)} ${yymmdd.slice(2, 4)} ${century}${yymmdd.slice(0, 2)}`;
}

const printedBirthDate = formatPrintedDate(specimenHolder.birthDate, '19');

function drawSheet(canvas: SceneCanvas, size: Size): void {
  canvas.fillBox({ x: 0, y: 0, ...size }, '#f6f8fd', 28);
}

function drawFields(canvas: SceneCanvas, valueSize: number, fields: Field[]): void {
  for (const [label, value, x, y] of fields) {
    canvas.drawText(label, { x, y: y - valueSize }, 13, '#566378');
    canvas.drawText(value, { x, y }, valueSize, INK);
  }
}

function drawSignature(canvas: SceneCanvas, { x, y }: Point): void {
  const strokes = 'c20-70 40-70 36 0c14-36 30-30 28-4c20-30 34-26 34 0c24-46 48-30 40-4l50-14';
  canvas.strokePath(`M${x} ${y}${strokes}`, '#1b2a6b', 3);
}

/** Draws in a box of 90×120. */
export function drawPortrait(canvas: SceneCanvas): void {
  canvas.fillBox({ x: 0, y: 0, width: 90, height: 120 }, PALE_BLUE);
  canvas.fillPath('M20 50C19 30 30 21 45 21S71 30 70 50l3 32H17z', '#34405e');
  canvas.fillPath('M6 120c0-20 16-30 39-30s39 10 39 30z', '#4a6bc0');
  canvas.fillBox({ x: 38, y: 68, width: 14, height: 27 }, '#e2b394', 7);
  canvas.fillPath('M27 54a18 23 0 1 0 36 0a18 23 0 1 0-36 0', '#f0c8ab');
  canvas.fillPath('M26 52c8-3 13-9 15-15 6 7 14 12 23 15 2-16-6-25-19-25S24 36 26 52z', '#34405e');
  for (const eyeX of [36, 50])
    canvas.fillBox({ x: eyeX, y: 53, width: 4, height: 4 }, '#34405e', 2);
  canvas.strokePath('M45 57l-1.5 5h3M39.5 66.5q5.5 4 11 0', '#b9775c', 1.2);
}

/** The fields of both sides are where the DNI 4.0 has them. */
export const idCardFront: Drawing = {
  size: CARD_SIZE,
  draw(canvas) {
    drawSheet(canvas, CARD_SIZE);
    canvas.fillBox({ x: 14, y: 14, width: 828, height: 76 }, PALE_BLUE, 16);
    canvas.drawText('ESPECIMEN', { x: 40, y: 62 }, 24, NAVY);
    canvas.drawText('REINO DE ESPAÑA', { x: 274, y: 58 }, 38, NAVY);
    canvas.drawText('DOCUMENTO NACIONAL DE IDENTIDAD', { x: 274, y: 83 }, 19, NAVY);
    canvas.drawPlaced({ x: 28, y: 137 }, 3.1, () => drawPortrait(canvas));
    canvas.drawText('DNI', { x: 340, y: 126 }, 18, INK);
    canvas.drawText(specimenHolder.personalNumber, { x: 380, y: 130 }, 42, INK);
    drawFields(canvas, CARD_VALUE_SIZE, [
      ['APELLIDOS', specimenHolder.surname, 338, 177],
      ['NOMBRE', specimenHolder.givenNames, 338, 252],
      ['SEXO', 'F', 338, 302],
      ['NACIONALIDAD', 'ESP', 446, 302],
      ['NACIMIENTO', printedBirthDate, 678, 302],
      ['EMISIÓN', '02 06 2021', 338, 351],
      ['VALIDEZ', formatPrintedDate(specimenIdCard.expiryDate, '20'), 504, 351],
      ['NUM SOPORTE', specimenIdCard.documentNumber, 338, 402],
    ]);
    canvas.drawPlaced({ x: 730, y: 326 }, 0.66, () => drawPortrait(canvas));
    canvas.drawText(specimenHolder.personalNumber, { x: 28, y: 122 }, 19, INK);
    canvas.drawText(specimenIdCard.documentNumber, { x: 660, y: 106 }, 14, INK);
    drawSignature(canvas, { x: 390, y: 480 });
    canvas.drawText(specimenIdCard.can, { x: 670, y: 477 }, 36, INK);
  },
};

export const idCardBack: Drawing = {
  size: CARD_SIZE,
  draw(canvas) {
    drawSheet(canvas, CARD_SIZE);
    canvas.fillBox({ x: 70, y: 130, width: 124, height: 104 }, '#d9bd72', 16);
    drawFields(canvas, CARD_VALUE_SIZE, [
      ['DOMICILIO', 'C. EJEMPLO 12', 240, 58],
      ['', 'MADRID', 240, 84],
      ['LUGAR DE NACIMIENTO', 'SEVILLA', 240, 205],
      ['HIJO/A DE', 'JUAN / CARMEN', 240, 303],
    ]);
    specimenIdCard.mrzLines.forEach((line, index) => {
      canvas.drawMonospacedText(line, { x: 42, y: 392 + index * 43 }, 32, 25.4);
    });
  },
};

export const passportPage: Drawing = {
  size: PASSPORT_SIZE,
  draw(canvas) {
    drawSheet(canvas, PASSPORT_SIZE);
    canvas.fillBox({ x: 16, y: 16, width: 1218, height: 84 }, PALE_BLUE, 16);
    canvas.drawText('PASAPORTE · PASSPORT · ESPECIMEN', { x: 48, y: 70 }, 32, NAVY);
    canvas.drawPlaced({ x: 48, y: 170 }, 3.7, () => drawPortrait(canvas));
    drawFields(canvas, PASSPORT_VALUE_SIZE, [
      ['PASAPORTE / PASSPORT NO.', specimenPassport.documentNumber, 920, 170],
      ['APELLIDOS / SURNAME', specimenHolder.surname, 430, 220],
      ['NOMBRE / GIVEN NAMES', specimenHolder.givenNames, 430, 300],
      ['NACIONALIDAD / NATIONALITY', 'ESPAÑOLA', 430, 380],
      ['NACIMIENTO / DATE OF BIRTH', printedBirthDate, 430, 460],
      ['SEXO / SEX', 'F', 760, 460],
      ['ID. NO.', specimenHolder.personalNumber, 920, 460],
      [
        'CADUCIDAD / DATE OF EXPIRY',
        formatPrintedDate(specimenPassport.expiryDate, '20'),
        430,
        540,
      ],
    ]);
    drawSignature(canvas, { x: 900, y: 620 });
    specimenPassport.mrzLines.forEach((line, index) => {
      canvas.drawMonospacedText(line, { x: 66, y: 752 + index * 64 }, 32, 25.4);
    });
  },
};
