import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../src/ports/services';
import type { TextDetector } from '../../src/ports/textDetector';
import { createTextDetector } from '../../src/services/suggestions/createTextDetector';
import { renderScene, type SceneName } from '../camera/renderScene';
import { fixedTextDetector } from './fixedTextDetector';
import { printImageHtml } from './pdfPrinterStandIn';
import type { StandInContext } from './standInContext';
import { getFiles } from './temporaryFilesStandIn';

/** The header of a PNG of 20,000 × 20,000 pixels. */
// prettier-ignore
const OVERSIZED_PNG = [
  0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52,
  0, 0, 0x4e, 0x20, 0, 0, 0x4e, 0x20, 8, 2, 0, 0, 0,
];

export interface SharedFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface CoverScenario {
  /** `stalled` never answers. */
  detector: 'models' | 'fixed' | 'failing' | 'stalled';
  /** What the photo library gives. `chooser` opens the host's file chooser. */
  pickedPhoto: 'chooser' | SceneName | 'corruptFile' | 'emptyFile' | 'oversizedFile' | Uint8Array;
  failingPart: 'none' | 'font' | 'printer' | 'shareSheet';
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export interface CoverStandIns {
  scenario: StoreApi<CoverScenario>;
  services: Pick<Services, 'textDetector' | 'photoPicker' | 'pdfPrinter' | 'fonts' | 'shareSheet'>;
}

export function createCoverStandIns(context: StandInContext): CoverStandIns {
  const scenario = createStore<CoverScenario>(() => ({
    detector: context.hasLatency ? 'models' : 'fixed',
    pickedPhoto: 'chooser',
    failingPart: 'none',
    sharedFiles: [],
    sharedTexts: [],
  }));
  const { getState, setState } = scenario;

  const detectors: Record<CoverScenario['detector'], TextDetector> = {
    models: createTextDetector(context.skia, context.inference),
    fixed: fixedTextDetector,
    failing: { analyzeDocument: () => Promise.reject(new Error('Scenario detector is "failing"')) },
    stalled: { analyzeDocument: () => new Promise(() => {}) },
  };

  async function pickPhoto(): Promise<Uint8Array | undefined> {
    const { pickedPhoto } = getState();
    if (typeof pickedPhoto !== 'string') return pickedPhoto;
    if (pickedPhoto === 'chooser') return context.pickFile();
    if (pickedPhoto === 'emptyFile') return new Uint8Array(0);
    if (pickedPhoto === 'oversizedFile') return Uint8Array.from(OVERSIZED_PNG);
    if (pickedPhoto !== 'corruptFile') return renderScene(context, pickedPhoto);
    const jpeg = await renderScene(context, 'idCardFront');
    return jpeg.slice(0, jpeg.length / 2);
  }

  function throwIfFailing(part: CoverScenario['failingPart']): void {
    if (getState().failingPart === part) throw new Error(`Scenario failingPart is "${part}"`);
  }

  const services: CoverStandIns['services'] = {
    textDetector: {
      analyzeDocument: (image, signal) =>
        detectors[getState().detector].analyzeDocument(image, signal),
    },
    photoPicker: { pickPhoto },
    fonts: {
      async loadWatermarkFont() {
        throwIfFailing('font');
        return context.loadFontBytes();
      },
    },
    pdfPrinter: {
      async printHtml(html, pageSize) {
        throwIfFailing('printer');
        return printImageHtml(html, pageSize);
      },
    },
    shareSheet: {
      async shareFile(uri, mimeType) {
        throwIfFailing('shareSheet');
        const bytes = getFiles(context.disk).get(uri);
        if (!bytes) throw new Error(`No file at ${uri}`);
        setState({ sharedFiles: [...getState().sharedFiles, { uri, mimeType, bytes }] });
      },
      async shareText(text) {
        throwIfFailing('shareSheet');
        setState({ sharedTexts: [...getState().sharedTexts, text] });
      },
    },
  };
  return { scenario, services };
}
