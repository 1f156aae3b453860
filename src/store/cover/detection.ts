import type { TextDetector } from '../../ports/textDetector';
import { mapHistory } from '../../services/redaction/history';
import { addSuggestions } from '../../services/redaction/suggestions';
import type { CoverJob, CoverSide, Detection, JobStore } from './coverJob';

/** Stores `side` and analyses its page in the background. */
export async function detectSide(
  store: JobStore,
  textDetector: TextDetector,
  side: Omit<CoverSide, 'detection'>,
): Promise<void> {
  const controller = new AbortController();
  const running: CoverSide = { ...side, detection: { status: 'running', controller } };
  store.setState({ sides: { ...store.getState().sides, [side.name]: running } });

  // The side may have been rotated meanwhile, so it is read again.
  function getSidesWith(detection: Detection): CoverJob['sides'] {
    const { sides } = store.getState();
    return { ...sides, [side.name]: { ...sides[side.name], detection } };
  }

  try {
    const { suggestions, ...document } = await textDetector.analyzeDocument(
      side.page,
      controller.signal,
    );
    if (controller.signal.aborted) return;
    store.setState({
      sides: getSidesWith({ status: 'done', document }),
      // In every state, so that undo cannot return to one in which the zone is not hidden.
      history: mapHistory(store.getState().history, (edits) =>
        addSuggestions(edits, side.name, side.crop, suggestions),
      ),
    });
  } catch {
    if (!controller.signal.aborted) store.setState({ sides: getSidesWith({ status: 'failed' }) });
  }
}
