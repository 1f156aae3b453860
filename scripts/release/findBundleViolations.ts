import { specimenHolder, specimenIdCard, specimenPassport } from '../../dev/specimens/identities';

/** Three weights of Inter and the icon font. */
const EXPECTED_FONT_COUNT = 4;

const TOOLING_PATH = /^\/?(dev|test|scripts)\/|\.test\.tsx?$/;

const forbiddenTexts = [
  specimenHolder.personalNumber,
  specimenIdCard.documentNumber,
  specimenPassport.documentNumber,
  'Sigilo test key',
  'Sigilo Test CSCA',
];

export interface ExportedBundle {
  code: string;
  /** From the source map, relative to the project root. */
  sourcePaths: string[];
  fontCount: number;
}

/** Describes each thing in a production bundle that must not ship. */
export function findBundleViolations({ code, sourcePaths, fontCount }: ExportedBundle): string[] {
  return [
    ...sourcePaths.filter((file) => TOOLING_PATH.test(file)).map((file) => `the module ${file}`),
    ...forbiddenTexts.filter((text) => code.includes(text)).map((text) => `the text "${text}"`),
    ...(fontCount === EXPECTED_FONT_COUNT
      ? []
      : [`${fontCount} fonts, not ${EXPECTED_FONT_COUNT}`]),
  ];
}
