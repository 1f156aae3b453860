import type { SkImage } from '@shopify/react-native-skia';
import type { StoreApi } from 'zustand/vanilla';

import type { Quad, Size } from '../../services/imaging/geometry';
import type { Crop } from '../../services/redaction/crop';
import { EMPTY_EDITS, type Edits } from '../../services/redaction/edits';
import type { DocumentSummary, ExportedCopy } from '../../services/redaction/exportCopy';
import { createHistory, type History } from '../../services/redaction/history';
import { sideNames, type SideName } from '../../services/redaction/region';

/** A photo on the crop screen. It changes no side until it is accepted. */
export interface CropDraft {
  sideName: SideName;
  photo: SkImage;
  photoSize: Size;
  photoUri: string;
  quad: Quad;
  /** Where `quad` started: at detected edges, at the photo's own corners, or at the side's crop. */
  origin: 'edges' | 'wholePhoto' | 'side';
}

export type Detection =
  | { status: 'running'; controller: AbortController }
  | { status: 'failed' }
  | { status: 'done'; document: DocumentSummary };

/**
 * Pass its Skia objects to no component as a prop: in development React copies changed props into
 * the performance timeline, and under CanvasKit each of them refers to the whole heap.
 */
export interface CoverSide {
  name: SideName;
  photo: SkImage;
  photoUri: string;
  crop: Crop;
  page: SkImage;
  detection: Detection;
}

export interface CoverJob {
  /** Changes when the flow ends, so that a late result can tell that its job is gone. */
  jobId: number;
  draft: CropDraft | undefined;
  sides: Partial<Record<SideName, CoverSide>>;
  activeSideName: SideName;
  history: History<Edits>;
  watermarkText: string;
  isGreyscale: boolean;
  exported: ExportedCopy | undefined;
}

export type JobStore = Pick<StoreApi<CoverJob>, 'getState'> & {
  setState: (changes: Partial<CoverJob>) => void;
};

export function createEmptyJob(jobId: number): CoverJob {
  return {
    jobId,
    draft: undefined,
    sides: {},
    activeSideName: 'front',
    history: createHistory(EMPTY_EDITS),
    watermarkText: '',
    isGreyscale: false,
    exported: undefined,
  };
}

export function listSides(sides: CoverJob['sides']): CoverSide[] {
  return sideNames.flatMap((name) => sides[name] ?? []);
}

function listImages({ draft, sides }: CoverJob): Set<SkImage> {
  const sideImages = listSides(sides).flatMap(({ photo, page }) => [photo, page]);
  return new Set(draft ? [draft.photo, ...sideImages] : sideImages);
}

function listControllers({ sides }: CoverJob): AbortController[] {
  return listSides(sides).flatMap(({ detection }) =>
    detection.status === 'running' ? [detection.controller] : [],
  );
}

/** Disposes the images and aborts the detections that a change has taken out of the job. */
export function releaseResources(job: CoverJob, previousJob: CoverJob): void {
  const images = listImages(job);
  for (const image of listImages(previousJob)) if (!images.has(image)) image.dispose();
  const controllers = listControllers(job);
  for (const controller of listControllers(previousJob)) {
    if (!controllers.includes(controller)) controller.abort();
  }
}
