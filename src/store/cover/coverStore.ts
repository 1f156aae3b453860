import type { SkFont } from '@shopify/react-native-skia';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import type { Edits } from '../../services/redaction/edits';
import { exportCopy, type ExportFormat } from '../../services/redaction/exportCopy';
import type { FlattenedCopy } from '../../services/redaction/flattenCopy';
import { pushState, redoState, undoState } from '../../services/redaction/history';
import type { SideName } from '../../services/redaction/region';
import { createWatermarkFont } from '../../services/redaction/watermark';
import { createEmptyJob, listSides, releaseResources, type CoverJob } from './coverJob';
import { createSideActions, type SideActions } from './sideActions';

export interface CoverState extends CoverJob, SideActions {
  /** Loaded on first use and kept between jobs. */
  watermarkFont: SkFont | undefined;
  selectSide: (sideName: SideName) => void;
  /** Makes one change that can be undone. */
  applyEdit: (change: (edits: Edits) => Edits) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  setWatermarkText: (text: string) => void;
  setGreyscale: (isGreyscale: boolean) => void;
  loadWatermarkFont: () => Promise<SkFont>;
  /** Rejects with `ExportError`, and leaves the job as it was. */
  exportCopy: (copy: FlattenedCopy, format: ExportFormat) => Promise<void>;
  /** Called when the last screen of this flow has left the stack, by whatever path. */
  endFlow: () => void;
}

export type CoverStore = StoreApi<CoverState>;

export function createCoverStore(services: Services): CoverStore {
  const store = createStore<CoverState>((setState, getState) => ({
    ...createEmptyJob(0),
    ...createSideActions({ getState, setState }, services),
    watermarkFont: undefined,

    selectSide: (activeSideName) => setState({ activeSideName }),
    applyEdit: (change) =>
      setState(({ history }) => ({ history: pushState(history, change(history.present)) })),
    undoEdit: () => setState(({ history }) => ({ history: undoState(history) })),
    redoEdit: () => setState(({ history }) => ({ history: redoState(history) })),
    setWatermarkText: (watermarkText) => setState({ watermarkText }),
    setGreyscale: (isGreyscale) => setState({ isGreyscale }),

    async loadWatermarkFont() {
      const watermarkFont =
        getState().watermarkFont ??
        createWatermarkFont(services.skia, await services.fonts.loadWatermarkFont());
      setState({ watermarkFont });
      return watermarkFont;
    },

    async exportCopy(copy, format) {
      const { jobId, sides } = getState();
      const documents = listSides(sides).flatMap(({ detection }) =>
        detection.status === 'done' ? [detection.document] : [],
      );
      const exported = await exportCopy(services, copy, format, documents);
      if (getState().jobId === jobId) setState({ exported });
    },

    endFlow: () => setState(({ jobId }) => createEmptyJob(jobId + 1)),
  }));
  store.subscribe(releaseResources);
  return store;
}
