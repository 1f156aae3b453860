import { useEffect, useMemo, useState } from 'react';

import { flattenCopy, type FlattenedCopy } from '../../services/redaction/flattenCopy';
import { getHiddenBoxes } from '../../services/redaction/region';
import { listSides } from '../../store/cover/coverJob';
import { useServices } from '../useServices';
import { useCoverStore } from '../useStores';
import { waitForPaint } from './waitForPaint';

export type CopyRendering =
  | { status: 'rendering' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; copy: FlattenedCopy };

/** The job's exported pixels. They are drawn again when late suggestions change the job. */
export function useFlattenedCopy(): CopyRendering {
  const { skia } = useServices();
  const sides = useCoverStore((state) => state.sides);
  const regions = useCoverStore((state) => state.history.present.regions);
  const watermarkText = useCoverStore((state) => state.watermarkText);
  const isGreyscale = useCoverStore((state) => state.isGreyscale);
  const loadWatermarkFont = useCoverStore((state) => state.loadWatermarkFont);
  const [attemptIndex, setAttemptIndex] = useState(0);

  const request = useMemo(() => {
    const pages = listSides(sides).map(({ name, crop, page }) => ({
      image: page,
      hiddenBoxes: getHiddenBoxes(regions, name, crop),
    }));
    return { content: { pages, watermarkText, isGreyscale }, attemptIndex };
  }, [sides, regions, watermarkText, isGreyscale, attemptIndex]);
  const [result, setResult] = useState<{ request: unknown; copy?: FlattenedCopy }>();

  useEffect(() => {
    let isCurrent = true;
    async function renderCopy(): Promise<void> {
      await waitForPaint();
      const font = await loadWatermarkFont();
      if (isCurrent) setResult({ request, copy: flattenCopy(skia, { ...request.content, font }) });
    }
    renderCopy().catch(() => isCurrent && setResult({ request }));
    return () => {
      isCurrent = false;
    };
  }, [request, skia, loadWatermarkFont]);

  if (result?.request !== request) return { status: 'rendering' };
  if (result.copy) return { status: 'ready', copy: result.copy };
  return { status: 'failed', retry: () => setAttemptIndex(attemptIndex + 1) };
}
