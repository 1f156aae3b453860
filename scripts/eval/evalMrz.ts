import type { MrzKey } from '../../src/emrtd/chipRead';
import type { MrzScanner } from '../../src/ports/mrzScanner';
import { createMrzScanner } from '../../src/services/mrz-scan/createMrzScanner';
import { printReport, runCommand } from '../support/command';
import { loadVisionRuntimes } from '../support/loadVisionRuntimes';
import { getRate, readLabeledDocuments, type LabeledDocument } from './documents/documentLabels';

interface Outcome {
  document: LabeledDocument;
  result: 'correct' | 'wrong' | 'no_key' | 'unconfirmed_correct' | 'unconfirmed_wrong';
}

function isExpectedKey(key: MrzKey, { chipKey }: LabeledDocument): boolean {
  return (
    key.documentNumber === chipKey?.documentNumber &&
    key.birthDate === chipKey.birthDate &&
    key.expiryDate === chipKey.expiryDate
  );
}

/**
 * A key counts only when the first `readFrame` of a new scan returns it. A read that awaits a second
 * frame is no key; the same image is then passed again, only to report what was being held back.
 */
async function scanDocument(
  scanner: MrzScanner,
  document: LabeledDocument,
): Promise<Outcome['result']> {
  const scan = scanner.createScan();
  const frame = document.readBytes();
  const first = await scan.readFrame(frame);
  if (first.status === 'read') return isExpectedKey(first.key, document) ? 'correct' : 'wrong';
  const second = first.guidance === 'confirming' ? await scan.readFrame(frame) : first;
  if (second.status !== 'read') return 'no_key';
  return isExpectedKey(second.key, document) ? 'unconfirmed_correct' : 'unconfirmed_wrong';
}

function summarizeOutcomes(outcomes: readonly Outcome[]): Record<string, number | null> {
  const keyed = outcomes.filter(({ document }) => document.chipKey);
  const kinds = [...new Set(keyed.map(({ document }) => document.kind))];

  function countResults(expected: Outcome['result']): number {
    return outcomes.filter(({ result }) => result === expected).length;
  }

  function getCorrectRate(subset: readonly Outcome[]): number | null {
    return getRate(subset.map(({ result }) => result === 'correct'));
  }

  return {
    correctKeyRate: getCorrectRate(keyed),
    wrongKeyCount: countResults('wrong'),
    correctKeyCount: countResults('correct'),
    unconfirmedCorrectCount: countResults('unconfirmed_correct'),
    unconfirmedWrongCount: countResults('unconfirmed_wrong'),
    keyImageCount: keyed.length,
    noKeyImageCount: outcomes.length - keyed.length,
    ...Object.fromEntries(
      kinds.map((kind) => [
        `correctKeyRate:${kind}`,
        getCorrectRate(keyed.filter(({ document }) => document.kind === kind)),
      ]),
    ),
  };
}

runCommand(async () => {
  const documents = readLabeledDocuments('eval:mrz').filter(({ chipKey }) => chipKey !== undefined);
  const { skia, inference } = await loadVisionRuntimes();
  const scanner = createMrzScanner(skia, inference);
  const outcomes: Outcome[] = [];
  for (const document of documents) {
    const result = await scanDocument(scanner, document);
    if (result !== (document.chipKey ? 'correct' : 'no_key')) {
      console.log(`${document.file}: ${result}`);
    }
    outcomes.push({ document, result });
  }
  printReport(summarizeOutcomes(outcomes));
});
