import { parseArgs } from 'node:util';

import { printReport, resolveArgumentPath, runCommand } from '../support/command';
import { loadVisionRuntimes } from '../support/loadVisionRuntimes';
import {
  getClosedEyeRate,
  getErrorRates,
  getHeldOutErrorRates,
  scorePairs,
  type ErrorRates,
} from './face/errorRates';
import { readFaceLabels } from './face/faceLabels';
import { measurePhoto, type PhotoMeasurement } from './face/measurePhoto';

type Figures = Record<string, number | null>;

function prefixRates(prefix: string, rates: ErrorRates): Figures {
  return {
    [`${prefix}FalseRejectRate`]: rates.falseRejectRate,
    [`${prefix}FalseAcceptRate`]: rates.falseAcceptRate,
  };
}

/** Keys without a data set's name are measured on LFW. An absent data set gives `null`. */
function summarizePhotos(photos: PhotoMeasurement[]): Figures {
  const lfw = photos.filter(({ dataset }) => dataset === 'lfw');
  const london = photos.filter(({ dataset }) => dataset === 'london');
  const lfwScores = scorePairs(lfw);
  const londonScores = scorePairs(london);
  return {
    ...getErrorRates(lfwScores),
    genuinePairCount: lfwScores.genuine.length,
    impostorPairCount: lfwScores.impostor.length,
    ...prefixRates('heldOut', getHeldOutErrorRates(lfw)),
    ...prefixRates('greyscale', getErrorRates(scorePairs(lfw, 'greyscaleEmbedding'))),
    ...prefixRates('london', getErrorRates(londonScores)),
    londonGenuinePairCount: londonScores.genuine.length,
    londonImpostorPairCount: londonScores.impostor.length,
    ...prefixRates('londonGreyscale', getErrorRates(scorePairs(london, 'greyscaleEmbedding'))),
    closedEyeRecall: getClosedEyeRate(photos.filter((photo) => photo.eye_state === 'closed')),
    openEyeFalseClosedRate: getClosedEyeRate(photos.filter((photo) => photo.eye_state === 'open')),
    photoCount: photos.length,
    missedFaceCount: photos.filter(({ isFaceFound }) => !isFaceFound).length,
  };
}

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run eval:face -- <faces_directory>');

  const facesDirectory = resolveArgumentPath(positionals[0]);
  const labels = readFaceLabels(facesDirectory);
  const runtimes = await loadVisionRuntimes();
  const photos: PhotoMeasurement[] = [];
  for (const label of labels) {
    const photo = await measurePhoto(runtimes, facesDirectory, label).catch((error: Error) => {
      throw new Error(`${label.file}: ${error.message}`);
    });
    photos.push(photo);
  }
  printReport(summarizePhotos(photos));
});
