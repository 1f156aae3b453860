import characterClasses from '../../../assets/models/text_recognition_classes.json';

/** The character of each output class of the recognition model. Class 0 is the CTC blank. */
export const CHARACTER_CLASSES: readonly string[] = characterClasses;

/** Class probabilities at evenly spaced steps along a line, one row of classes per step. */
export interface LineProbabilities {
  data: Float32Array;
  stepCount: number;
}

export interface RecognizedCharacter {
  character: string;
  probability: number;
  /** Along the line's box: 0 at its start and 1 at its end. */
  position: number;
}

/** Best-path CTC decoding: the likeliest class of each step, without blanks and repeats. */
export function decodeCharacters({ data, stepCount }: LineProbabilities): RecognizedCharacter[] {
  const characters: RecognizedCharacter[] = [];
  let previousClassIndex = 0;
  for (let step = 0; step < stepCount; step++) {
    const offset = step * CHARACTER_CLASSES.length;
    const classIndex = findLikeliestClass(data, offset);
    if (classIndex !== 0 && classIndex !== previousClassIndex) {
      characters.push({
        character: CHARACTER_CLASSES[classIndex],
        probability: data[offset + classIndex],
        position: (step + 0.5) / stepCount,
      });
    }
    previousClassIndex = classIndex;
  }
  return characters;
}

function findLikeliestClass(data: Float32Array, offset: number): number {
  let bestIndex = 0;
  let bestProbability = data[offset];
  for (let index = 1; index < CHARACTER_CLASSES.length && bestProbability < 0.5; index++) {
    if (data[offset + index] > bestProbability) {
      bestIndex = index;
      bestProbability = data[offset + index];
    }
  }
  return bestIndex;
}

/** Upper case without accents, and with the model's look-alikes of the filler folded into `<`. */
export function normalizeText(text: string): string {
  return text
    .replace(/[＜〈《≤]/g, '<')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();
}
