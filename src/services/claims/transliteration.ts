/**
 * The spellings that an issuer may use for a letter, recommended one first: tables A and B of
 * Doc 9303-3 section 6 with their exceptions by language, and the national spellings of letters
 * that issuers write otherwise (Đ, Ђ, Ъ, Г after З) or that the tables omit (Ə, Ѓ, Ћ, Ь).
 * A Latin letter with a diacritic may also be written as its base letter.
 */
// prettier-ignore
const spellingsByLetter: Partial<Record<string, string>> = {
  // Latin
  Ä: 'AE', Å: 'AA', Æ: 'AE', Ð: 'D', Đ: 'D DJ', Ə: 'A', Ħ: 'H', Ł: 'L', Ñ: 'N NXX', Ŋ: 'N',
  Ö: 'OE', Ø: 'OE O', Œ: 'OE', ẞ: 'SS', Ŧ: 'T', Þ: 'TH', Ü: 'UE UXX',
  // Cyrillic
  А: 'A', Б: 'B', В: 'V', Г: 'G H GH', Ґ: 'G', Ѓ: 'G GJ', Ғ: 'G GJ', Д: 'D', Ђ: 'D DJ', Е: 'E',
  Ё: 'E IO', Є: 'IE YE', Ж: 'ZH Z', З: 'Z', Ѕ: 'DZ', И: 'I Y', І: 'I', Ї: 'I YI', Й: 'I Y',
  Ј: 'J', К: 'K', Ќ: 'K KJ', Л: 'L', Љ: 'LJ', М: 'M', Н: 'N', Њ: 'NJ', О: 'O', П: 'P', Р: 'R',
  С: 'S', Т: 'T', Ћ: 'C', У: 'U', Ў: 'U', Ф: 'F', Х: 'KH H', Һ: 'C', Ц: 'TS C', Ч: 'CH C',
  Џ: 'DZ DJ', Ш: 'SH S', Щ: 'SHCH SHT', Ъ: 'IE A', Ы: 'Y', Ь: '', Э: 'E', Ю: 'IU YU',
  Я: 'IA YA', Ѫ: 'U', Ѵ: 'Y',
};

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns every spelling of one upper-case letter. A letter with no transliteration is kept. */
export function listSpellings(letter: string): string[] {
  const baseLetters = letter.normalize('NFKD').replace(COMBINING_MARKS, '');
  const spellings = (spellingsByLetter[letter] ?? spellingsByLetter[baseLetters])?.split(' ') ?? [];
  return spellings.includes(baseLetters) ? spellings : [...spellings, baseLetters];
}
