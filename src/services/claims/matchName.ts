import { isNameFieldFull } from '../../emrtd/lds/isNameFieldFull';
import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { splitName } from '../../emrtd/lds/parseMrz';
import { listSpellings } from './transliteration';

/** One position of a name, as the spellings that it may have on the chip. */
type Unit = readonly string[];

const WORD_SEPARATOR = ' ';
/** Stands between the surname and the given names. It is white space, so no word contains it. */
const PART_SEPARATOR = '\n';

/** The punctuation that Doc 9303-3 section 4.6 omits, and invisible characters. */
const IGNORED_CHARACTERS = /['`´ʹʻʼ‘’′.·/()"“”\u00ad\u200b-\u200f\u2060]/g;
const WORD_BOUNDARY = /[\s,<\u2010-\u2015\u2212-]+/;
const LATIN_TEXT = /^[ -\u036f\u1e00-\u1eff\u2010-\u2019]*$/;

function removeIgnoredCharacters(text: string): string {
  return text.replace(IGNORED_CHARACTERS, '');
}

function splitWords(name: string): Unit[][] {
  // NFKC turns `´` into a space, and a full-width apostrophe into an ignored one.
  const folded = removeIgnoredCharacters(removeIgnoredCharacters(name).normalize('NFKC'));
  const text = folded.toUpperCase().normalize();
  const words = text.split(WORD_BOUNDARY).filter((word) => word !== '');
  return words.map((word) => Array.from(word, listSpellings));
}

function joinWords(words: Unit[][]): Unit[] {
  return words.flatMap((word, index) => (index === 0 ? word : [[WORD_SEPARATOR], ...word]));
}

/** Every reading of `words` in the chip's order. Words are never sorted or dropped. */
function* listReadings(words: Unit[][]): Generator<Unit[]> {
  yield joinWords(words);
  for (let index = 1; index < words.length; index += 1) {
    const head = joinWords(words.slice(0, index));
    const tail = joinWords(words.slice(index));
    yield [...head, [PART_SEPARATOR], ...tail];
    yield [...tail, [PART_SEPARATOR], ...head];
  }
}

/** Tracks the offsets that the units so far can reach, instead of expanding their combinations. */
function canSpell(units: Unit[], chipName: string, isTruncated: boolean): boolean {
  let offsets = new Set([0]);
  for (const spellings of units) {
    const nextOffsets = new Set<number>();
    for (const offset of offsets) {
      for (const spelling of spellings) {
        if (isTruncated && spelling.startsWith(chipName.slice(offset))) return true;
        if (chipName.startsWith(spelling, offset)) nextOffsets.add(offset + spelling.length);
      }
    }
    if (nextOffsets.size === 0) return false;
    offsets = nextOffsets;
  }
  return offsets.has(chipName.length);
}

function hasReading(words: Unit[][], chipName: string, isTruncated: boolean): boolean {
  for (const units of listReadings(words)) {
    if (canSpell(units, chipName, isTruncated)) return true;
  }
  return false;
}

/** The units of DG11's name, with the surname first. */
function splitFullName(fullName: string): Unit[] {
  const { surname, givenNames } = splitName(fullName);
  const [head, tail] = [surname, givenNames].map((part) => joinWords(splitWords(part)));
  return head.length > 0 && tail.length > 0
    ? [...head, [PART_SEPARATOR], ...tail]
    : [...head, ...tail];
}

/** DG11 may keep national characters: returns it transliterated, and with its accents removed. */
function spellFullName(units: Unit[]): string[] {
  return [0, -1].map((index) => units.map((spellings) => spellings.at(index)).join(''));
}

/** `fullName` is DG11's, and is used only when the name field of `mrz` is full. */
export function matchName(requestedName: string, mrz: MrzFields, fullName = ''): boolean {
  const words = splitWords(requestedName);
  const mrzName = [mrz.surname, mrz.givenNames].filter(Boolean).join(PART_SEPARATOR);
  if (words.length === 0 || mrzName === '') return false;
  if (!isNameFieldFull(mrz)) return hasReading(words, mrzName, false);

  const fullNameUnits = splitFullName(fullName);
  const fullNames = spellFullName(fullNameUnits).filter(Boolean);
  if (fullNames.some((name) => hasReading(words, name, false))) return true;
  // Only a DG11 name that continues the field, in the same script, can refute a match with it.
  const isFullNameDecisive = LATIN_TEXT.test(fullName) && canSpell(fullNameUnits, mrzName, true);
  return !isFullNameDecisive && hasReading(words, mrzName, true);
}
