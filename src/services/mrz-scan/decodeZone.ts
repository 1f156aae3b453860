import { computeCheckDigit } from '../../emrtd/lds/checkDigit';
import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { type MrzLayout, type MrzRange } from '../../emrtd/lds/mrzLayouts';
import { hasValidCheckDigits, parseMrz } from '../../emrtd/lds/parseMrz';
import { getDistribution, listReadings, type Distribution } from './cellDistribution';
import type { Cell } from './characterGrid';
import { getLayout, type ZoneTemplate } from './zoneTemplates';

export interface DecodedZone {
  /** Only the document number and the two dates are verified; other fields are best guesses. */
  fields: MrzFields;
  /**
   * `verified`: the likeliest characters satisfy the check digits and nothing else plausible does.
   * `tentative`: the key needed check-digit correction, has a rival, or fails the composite digit.
   * `invalid`: no plausible reading satisfies the check digits.
   */
  status: 'verified' | 'tentative' | 'invalid';
}

interface FieldReading {
  indices: number[];
  text: string;
  isVerified: boolean;
}

/** A DNI's support number is three letters and six digits, which settles O against 0. */
const DNI_PREFIX = 'IDESP';
const DNI_NUMBER_CLASSES = 'AAA9999999';
const NUMBER_FIELD_LENGTH = 9;
const DATE_PATTERN = /^(\d\d|<<)(0[1-9]|1[0-2]|<<)(0[1-9]|[12]\d|3[01]|<<)$/;
const NUMBER_PATTERN = /^[A-Z0-9]+<*$/;
/** Of a reading among those that satisfy the check digit, which is blind to 6/G, 8/S, 1/L and K/<. */
const MIN_VERIFIED_POSTERIOR = 0.9;
const MIN_TENTATIVE_POSTERIOR = 0.6;
const MIN_VERIFIED_PROBABILITY = 0.1;
const MIN_CORRECTION_RATIO = 0.01;
const MIN_LEGIBLE_PROBABILITY = 0.7;

/** Decodes `cells`, the concatenated rows of a zone, each aligned to its row of `template`. */
export function decodeZone(template: ZoneTemplate, cells: readonly Cell[]): DecodedZone {
  const layout = getLayout(template);
  const distributions = getDistributions(template, cells);
  const likeliest = joinLikeliest(distributions);
  const readings = [
    readField(distributions, getNumberIndices(layout, likeliest), NUMBER_PATTERN),
    readField(distributions, getCheckedIndices(layout.birthDate), DATE_PATTERN),
    readField(distributions, getCheckedIndices(layout.expiryDate), DATE_PATTERN),
  ].filter((reading) => reading !== undefined);
  if (readings.length < 3) return { fields: parseMrz(likeliest), status: 'invalid' };

  const characters = [...likeliest];
  for (const { indices, text } of readings) {
    indices.forEach((index, offset) => (characters[index] = text[offset]));
  }
  const mrz = characters.join('');
  const isVerified =
    readings.every((reading) => reading.isVerified) &&
    isCompositePlausible(layout, mrz, distributions);
  return { fields: parseMrz(mrz), status: isVerified ? 'verified' : 'tentative' };
}

function getDistributions(template: ZoneTemplate, cells: readonly Cell[]): Distribution[] {
  const classes = template.rows.join('');
  const prefix = joinLikeliest(
    Array.from(DNI_PREFIX, (_, index) => getDistribution(cells[index], classes[index])),
  );
  const isDni = template.format === 'TD1' && prefix === DNI_PREFIX;
  return cells.map((cell, index) => {
    const dniClass = isDni ? DNI_NUMBER_CLASSES[index - DNI_PREFIX.length] : undefined;
    return getDistribution(cell, dniClass ?? classes[index]);
  });
}

function joinLikeliest(distributions: readonly Distribution[]): string {
  return distributions.map(([best]) => best.text).join('');
}

function listIndices([start, end]: MrzRange): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** The indices of a field and of the check digit that follows it. */
function getCheckedIndices([start, end]: MrzRange): number[] {
  return listIndices([start, end + 1]);
}

/** A long number has a filler for its check digit, and continues in the optional data. */
function getNumberIndices(layout: MrzLayout, mrz: string): number[] {
  const continuedLength = parseMrz(mrz).documentNumber.length - NUMBER_FIELD_LENGTH;
  if (continuedLength <= 0) return getCheckedIndices(layout.documentNumber);
  const [continuationStart] = layout.optionalData[0];
  return [
    ...listIndices(layout.documentNumber),
    ...getCheckedIndices([continuationStart, continuationStart + continuedLength]),
  ];
}

/** Some issuers include in a long number's check digit the filler that interrupts it. */
function listCheckDigits(value: string): string[] {
  if (value.length <= NUMBER_FIELD_LENGTH) return [computeCheckDigit(value)];
  const interrupted = `${value.slice(0, NUMBER_FIELD_LENGTH)}<${value.slice(NUMBER_FIELD_LENGTH)}`;
  return [value, interrupted].map(computeCheckDigit);
}

function readField(
  distributions: readonly Distribution[],
  indices: number[],
  pattern: RegExp,
): FieldReading | undefined {
  const readings = listReadings(indices.map((index) => distributions[index]));
  const validReadings = readings.filter(({ text }) => {
    const value = text.slice(0, -1);
    return pattern.test(value) && listCheckDigits(value).includes(text.slice(-1));
  });
  const [best] = validReadings;
  if (!best || best.probability < MIN_CORRECTION_RATIO * readings[0].probability) return undefined;

  const posterior =
    best.probability / validReadings.reduce((sum, each) => sum + each.probability, 0);
  if (posterior < MIN_TENTATIVE_POSTERIOR) return undefined;
  const isVerified =
    best === readings[0] &&
    posterior >= MIN_VERIFIED_POSTERIOR &&
    best.probability >= MIN_VERIFIED_PROBABILITY;
  return { indices, text: best.text, isVerified };
}

/** A failing composite digit is excused when glare or a look-alike outside the key explains it. */
function isCompositePlausible(
  layout: MrzLayout,
  mrz: string,
  distributions: readonly Distribution[],
): boolean {
  if (hasValidCheckDigits(mrz)) return true;
  const compositeIndex = layout.composite[layout.composite.length - 1][1];
  const indices = [...layout.optionalData.flatMap(listIndices), compositeIndex - 1, compositeIndex];
  return indices.some((index) => {
    const [best, second] = distributions[index];
    if (!second || computeCheckDigit(best.text) === computeCheckDigit(second.text)) return false;
    if (best.probability < MIN_LEGIBLE_PROBABILITY) return true;
    return (
      second.probability >= MIN_CORRECTION_RATIO &&
      hasValidCheckDigits(mrz.slice(0, index) + second.text + mrz.slice(index + 1))
    );
  });
}
