import { createWatermarkFont } from '../../src/services/redaction/watermark';
import { printReport, runCommand } from '../support/command';
import { loadVisionRuntimes } from '../support/loadVisionRuntimes';
import { readFontBytes } from '../support/readFontBytes';
import { getRate, readLabeledDocuments } from './documents/documentLabels';
import { measureRedaction, type RedactionMeasurement } from './documents/measureRedaction';

const MIN_EDGE_IOU = 0.95;

function listFailures({ edgeIou, zone }: RedactionMeasurement): string[] {
  const failures: string[] = [];
  if (edgeIou !== undefined && edgeIou < MIN_EDGE_IOU) failures.push(`IoU ${edgeIou.toFixed(3)}`);
  if (zone && !zone.isLocated) failures.push('labelled zone not located');
  if (zone?.isLocated && !zone.isWhollyHidden) failures.push('zone not wholly hidden');
  if (zone?.isLeaked) failures.push('document number readable in the hidden zone');
  return failures;
}

/**
 * A zone is wholly hidden when every pixel of every character is black in the decoded export. One
 * that the evaluation cannot locate counts as not hidden. The default suggestions leave the printed
 * document number readable, so `printedNumberCount` shows that the search for leaks can find it.
 */
function summarizeMeasurements(
  measurements: readonly RedactionMeasurement[],
): Record<string, number | null> {
  const edgeIous = measurements.flatMap(({ edgeIou }) => edgeIou ?? []);
  const zones = measurements.flatMap(({ zone }) => zone ?? []);
  return {
    edgeDetectionAccuracy: getRate(edgeIous.map((iou) => iou >= MIN_EDGE_IOU)),
    mrzRedactionRate: getRate(zones.map((zone) => zone.isWhollyHidden)),
    leakCount: zones.filter((zone) => zone.isLeaked).length,
    edgeImageCount: edgeIous.length,
    zoneImageCount: zones.length,
    reportedHiddenCount: zones.filter((zone) => zone.isReportedHidden).length,
    unlocatedZoneCount: zones.filter((zone) => !zone.isLocated).length,
    printedNumberCount: zones.filter((zone) => zone.isNumberPrintedElsewhere).length,
  };
}

runCommand(async () => {
  const documents = readLabeledDocuments('eval:redaction').filter(
    ({ corners, mrz }) => corners ?? mrz,
  );
  const { skia, inference } = await loadVisionRuntimes();
  const font = createWatermarkFont(skia, readFontBytes());
  const measurements: RedactionMeasurement[] = [];
  for (const document of documents) {
    const measurement = await measureRedaction({ skia, inference, font }, document);
    const failures = listFailures(measurement);
    if (failures.length > 0) console.log(`${document.file}: ${failures.join('; ')}`);
    measurements.push(measurement);
  }
  printReport(summarizeMeasurements(measurements));
});
