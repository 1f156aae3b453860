/** One misread, missing or added character is tolerated per this many. */
const CHARACTERS_PER_ERROR = 6;

/** Folds the letters that the model confuses with digits. */
export function foldLookAlikes(text: string): string {
  return text
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/[^A-Z\d]/g, '');
}

/** The least edit distance between `query` and a substring of `text` (Sellers 1980). */
function getSubstringDistance(text: string, query: string): number {
  const distances = Array<number>(text.length + 1).fill(0);
  for (let row = 0; row < query.length; row++) {
    let diagonal = distances[0];
    distances[0] = row + 1;
    for (let column = 1; column <= text.length; column++) {
      const substitution = diagonal + (query[row] === text[column - 1] ? 0 : 1);
      diagonal = distances[column];
      distances[column] = Math.min(substitution, diagonal + 1, distances[column - 1] + 1);
    }
  }
  return Math.min(...distances);
}

/** A match with `errorCount` errors has one of `errorCount + 1` pieces intact: a cheap filter. */
function hasIntactPiece(text: string, query: string, errorCount: number): boolean {
  const pieceLength = Math.floor(query.length / (errorCount + 1));
  for (let index = 0; index <= errorCount; index++) {
    if (text.includes(query.slice(index * pieceLength, (index + 1) * pieceLength))) return true;
  }
  return false;
}

/** Both arguments have passed through `foldLookAlikes`. */
export function containsApproximately(text: string, query: string): boolean {
  const errorCount = Math.floor(query.length / CHARACTERS_PER_ERROR);
  return hasIntactPiece(text, query, errorCount) && getSubstringDistance(text, query) <= errorCount;
}
