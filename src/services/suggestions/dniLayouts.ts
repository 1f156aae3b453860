import type { FieldLabel } from '../../ports/textDetector';

/** The ID-1 format, in tenths of a millimetre. */
export const CARD_SIZE = { width: 856, height: 540 };

/** Coordinates are in the units of `CARD_SIZE`, from the top left of the card. */
export interface CardLayout {
  /** Text that locates the layout, with the centre of the match. */
  anchors: readonly (readonly [pattern: RegExp, x: number, y: number])[];
  fields: readonly LayoutField[];
}

export type LayoutField = readonly [
  label: FieldLabel,
  edges: readonly [left: number, top: number, right: number, bottom: number],
  repeatedLabels?: readonly FieldLabel[],
];

const PERSONAL_NUMBER = /\d{8}[A-Z]$/;
const SUPPORT_NUMBER = /^[A-Z]{3}[\dO]{6}/;
const DATE = /[0-3]\d[01]\d(19|20)\d\d$/;
const CAN = /^\d{6}$/;
const TITLE = /^DOCUMENTO/;
const TITLE_END = /DEIDENTIDAD$/;
const SURNAME_CAPTION = /^APELLIDOS/;
const NAME_CAPTION = /^NOMBRE/;
const NATIONALITY_CAPTION = /^NACIONALI/;
const NATIONALITY = /^ESP$/;
const ADDRESS_CAPTION = /^DOMICIL/;
const BIRTHPLACE_CAPTION = /^LUGARDENAC/;
const PARENTS_CAPTION = /^HI?JO/;
const OFFICE_CODE = /^\d{5}[A-Z\d]{4}$/;
const ZONE_START = /^[I1]DESP(?=.{9})/;
const ZONE_PERSONAL_NUMBER = /\d{8}[A-Z](?=<)/;
const ZONE_DATES = /^\d{7}[FM]\d{7}(?=ESP)/;

export const dniValuePatterns: readonly (readonly [FieldLabel, RegExp])[] = [
  ['personalNumber', PERSONAL_NUMBER],
  ['documentNumber', SUPPORT_NUMBER],
  ['can', CAN],
];

/** Captions and titles, in Spanish; bilingual cards add a second language after a slash. */
export const DNI_CAPTION_PATTERN =
  /DOCUMENTO|^(REINO|ESPANA|MINISTERIO|PRIMER|SEGUNDO|APE?LL?I|NOMBRE|SEXO|NACIONALI|FECHADE|NACIMIENTO|EMISION|VALID|NUMSOPO|IDESP$|DNI(NUM)?$|DOMICIL|LUGARDE|PROVINC|HI?JO|EQUIPO)/;

/** Issued from 2006 to 2015, with a contact chip and no card access number. */
const dni2Front: CardLayout = {
  anchors: [
    [TITLE, 355, 24],
    [TITLE_END, 700, 24],
    [/^PRIMERAPELLIDO/, 302, 75],
    [/^SEGUNDOAPELLIDO/, 310, 118],
    [NAME_CAPTION, 274, 162],
    [NATIONALITY_CAPTION, 363, 204],
    [NATIONALITY, 353, 226],
    [/^FECHADENAC/, 288, 248],
    [DATE, 335, 268],
    [SUPPORT_NUMBER, 325, 309],
    [DATE, 336, 355],
    [PERSONAL_NUMBER, 123, 503],
  ],
  fields: [
    ['photo', [595, 215, 850, 520]],
    ['name', [240, 82, 840, 196]],
    ['sex', [244, 213, 290, 241]],
    ['nationality', [322, 213, 392, 241]],
    ['birthDate', [240, 255, 434, 282]],
    ['documentNumber', [240, 296, 420, 323]],
    ['expiryDate', [240, 342, 434, 369]],
    // The laser image that changes with the viewing angle: the initials and the issue date.
    ['issueDate', [100, 358, 236, 425], ['name']],
    ['signature', [245, 374, 592, 500]],
    ['personalNumber', [22, 487, 226, 522]],
  ],
};

const dni2Back: CardLayout = {
  anchors: [
    [BIRTHPLACE_CAPTION, 87, 34],
    [/^PROVINC/, 73, 79],
    [PARENTS_CAPTION, 60, 122],
    [ADDRESS_CAPTION, 71, 164],
    [/^LUGARDEDOM/, 87, 207],
    [/^EQUIPO/, 599, 273],
    [OFFICE_CODE, 655, 296],
    [ZONE_START, 129, 379],
    [ZONE_PERSONAL_NUMBER, 568, 379],
    [ZONE_DATES, 258, 423],
  ],
  fields: [
    ['birthplace', [36, 43, 840, 115]],
    ['parents', [36, 131, 840, 158]],
    ['address', [36, 172, 840, 264]],
    ['address', [36, 280, 560, 309]],
    ['issuingOffice', [568, 282, 745, 310]],
  ],
};

/** Issued from 2015 to 2021. */
const dni3Front: CardLayout = {
  anchors: [
    [TITLE, 425, 44],
    [TITLE_END, 742, 44],
    [SURNAME_CAPTION, 372, 150],
    [NAME_CAPTION, 365, 225],
    [NATIONALITY_CAPTION, 496, 275],
    [NATIONALITY, 482, 297],
    [/^FECHADENAC/, 381, 326],
    [DATE, 414, 347],
    [SUPPORT_NUMBER, 407, 398],
    [DATE, 568, 398],
    [CAN, 758, 471],
    [PERSONAL_NUMBER, 193, 498],
  ],
  fields: [
    ['photo', [10, 74, 332, 476]],
    ['photo', [664, 292, 800, 388], ['issueDate']],
    ['name', [335, 159, 842, 261]],
    ['sex', [335, 284, 375, 312]],
    ['nationality', [453, 284, 516, 312]],
    ['birthDate', [335, 334, 497, 361]],
    ['documentNumber', [335, 385, 482, 412]],
    // The transparent window, engraved with the support number.
    ['documentNumber', [652, 74, 762, 140]],
    ['expiryDate', [489, 385, 652, 412]],
    ['signature', [340, 418, 670, 526]],
    ['can', [676, 450, 840, 492]],
    ['personalNumber', [74, 479, 314, 518]],
  ],
};

/** Issued since 2021. */
const dni4Front: CardLayout = {
  anchors: [
    [/^REINODE/, 360, 48],
    [TITLE, 337, 76],
    [SUPPORT_NUMBER, 703, 94],
    [PERSONAL_NUMBER, 508, 111],
    [PERSONAL_NUMBER, 84, 115],
    [SURNAME_CAPTION, 371, 149],
    [NAME_CAPTION, 363, 224],
    [NATIONALITY_CAPTION, 476, 274],
    [NATIONALITY, 469, 294],
    [/^NACIMIENTO/, 713, 274],
    [DATE, 751, 293],
    [DATE, 411, 343],
    [DATE, 577, 343],
    [SUPPORT_NUMBER, 406, 394],
    [CAN, 741, 465],
    [TITLE, 379, 501],
  ],
  fields: [
    ['photo', [8, 130, 328, 519]],
    ['photo', [706, 322, 814, 410], ['expiryDate']],
    ['name', [333, 157, 842, 259]],
    ['sex', [333, 281, 372, 308]],
    ['nationality', [440, 281, 502, 308]],
    ['birthDate', [671, 280, 835, 308]],
    ['issueDate', [333, 330, 492, 357]],
    ['expiryDate', [498, 330, 660, 357]],
    ['documentNumber', [333, 380, 484, 407]],
    ['documentNumber', [652, 64, 758, 128]],
    ['signature', [335, 412, 658, 493]],
    ['can', [662, 444, 824, 486]],
    ['personalNumber', [374, 90, 646, 134]],
    ['personalNumber', [11, 102, 158, 128]],
  ],
};

/** The backs of 3.0 and 4.0 differ only in where the address starts and by 1.2 mm in the zone. */
const dni3And4Back: CardLayout = {
  anchors: [
    [ADDRESS_CAPTION, 48, 22],
    [ADDRESS_CAPTION, 267, 30],
    [BIRTHPLACE_CAPTION, 281, 176],
    [OFFICE_CODE, 39, 225],
    [PARENTS_CAPTION, 252, 276],
    [ZONE_START, 101, 385],
    [ZONE_PERSONAL_NUMBER, 540, 385],
    [ZONE_DATES, 230, 429],
  ],
  fields: [
    ['address', [14, 27, 845, 62]],
    ['address', [228, 55, 845, 140]],
    // The transparent window shows the support number mirrored.
    ['documentNumber', [98, 62, 210, 132]],
    ['birthplace', [228, 185, 845, 262]],
    ['parents', [228, 285, 845, 320]],
    ['issuingOffice', [22, 150, 58, 303]],
  ],
};

export const dniLayouts: readonly CardLayout[] = [
  dni4Front,
  dni3Front,
  dni3And4Back,
  dni2Front,
  dni2Back,
];
