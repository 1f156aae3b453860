import type { Services } from '../../ports/services';
import { detectDocumentEdges } from '../../services/edges/detectDocumentEdges';
import type { Quad } from '../../services/imaging/geometry';
import { getImageSize } from '../../services/imaging/raster';
import {
  createCrop,
  getWholeImageQuad,
  haveSameCorners,
  renderPage,
} from '../../services/redaction/crop';
import { createPhotoUri } from '../../services/redaction/displayImage';
import { deleteRegions } from '../../services/redaction/edits';
import { mapHistory } from '../../services/redaction/history';
import { importPhoto } from '../../services/redaction/importPhoto';
import type { SideName } from '../../services/redaction/region';
import type { CropDraft, JobStore } from './coverJob';
import { detectSide } from './detection';

export interface SideActions {
  /** Makes `bytes` the draft, unless the flow ends first. Rejects with `PhotoError`. */
  draftPhoto: (sideName: SideName, bytes: Uint8Array) => Promise<void>;
  /** Makes a side's own photo the draft, to crop it again. */
  draftSide: (sideName: SideName) => void;
  setDraftQuad: (quad: Quad) => void;
  acceptDraft: () => void;
  removeBack: () => void;
  retryDetection: (sideName: SideName) => void;
}

export function createSideActions(store: JobStore, { skia, textDetector }: Services): SideActions {
  const { getState, setState } = store;

  function setDraft(draft: Omit<CropDraft, 'photoSize'>): void {
    setState({ draft: { ...draft, photoSize: getImageSize(draft.photo) } });
  }

  function deleteSideRegions(sideName: SideName): void {
    const history = mapHistory(getState().history, (edits) =>
      deleteRegions(edits, (region) => region.sideName === sideName),
    );
    setState({ history });
  }

  return {
    async draftPhoto(sideName, bytes) {
      const { jobId } = getState();
      const photo = importPhoto(skia, bytes);
      try {
        const edges = await detectDocumentEdges(skia, photo);
        if (getState().jobId !== jobId) return;
        const quad = edges ?? getWholeImageQuad(photo);
        const origin = edges ? 'edges' : 'wholePhoto';
        setDraft({ sideName, photo, photoUri: createPhotoUri(skia, photo), quad, origin });
      } finally {
        if (getState().draft?.photo !== photo) photo.dispose();
      }
    },

    draftSide(sideName) {
      const side = getState().sides[sideName];
      if (!side) return;
      const { photo, photoUri, crop } = side;
      setDraft({ sideName, photo, photoUri, quad: crop.quad, origin: 'side' });
    },

    setDraftQuad(quad) {
      const { draft } = getState();
      if (draft) setState({ draft: { ...draft, quad } });
    },

    acceptDraft() {
      const { draft, sides } = getState();
      if (!draft) return;
      const { sideName: name, photo, photoUri, photoSize, quad } = draft;
      const crop = createCrop(quad, photoSize);
      const side = { name, photo, photoUri, crop, page: renderPage(skia, photo, crop) };
      const previous = sides[name]?.photo === photo ? sides[name] : undefined;
      if (!previous) deleteSideRegions(name);
      if (previous && haveSameCorners(previous.crop.quad, quad)) {
        setState({ sides: { ...sides, [name]: { ...side, detection: previous.detection } } });
      } else {
        void detectSide(store, textDetector, side);
      }
      setState({ activeSideName: name });
    },

    removeBack() {
      deleteSideRegions('back');
      setState({ sides: { front: getState().sides.front }, activeSideName: 'front' });
    },

    retryDetection(sideName) {
      const side = getState().sides[sideName];
      if (side) void detectSide(store, textDetector, side);
    },
  };
}
