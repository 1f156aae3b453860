const WEIGHTS = [7, 3, 1];

/** The check digit of Doc 9303-3 §4.9: digits count as themselves, A to Z as 10 to 35, `<` as 0. */
export function computeCheckDigit(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index++) {
    const value = text[index] === '<' ? 0 : parseInt(text[index], 36);
    sum += value * WEIGHTS[index % WEIGHTS.length];
  }
  return String(sum % 10);
}
