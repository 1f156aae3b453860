import { useMemo, type ReactElement } from 'react';

import { PageCanvas } from '../../components/cover/PageCanvas';
import { PageStatusBar } from '../../components/cover/PageStatusBar';
import { PageToolbar } from '../../components/cover/PageToolbar';
import type { PageEditor } from '../../hooks/cover/usePageEditor';
import { useServices } from '../../hooks/useServices';
import { useCoverStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createPageUri } from '../../services/redaction/displayImage';
import type { SideName } from '../../services/redaction/region';
import { measureText } from '../../services/redaction/watermark';
import { normalizeWatermarkText } from '../../services/redaction/watermarkText';

/** The editor's dark half: the page with its toolbar and status bar. */
export function EditorPagePane({ editor }: { editor: PageEditor }): ReactElement {
  const navigation = useAppNavigation();
  const { skia } = useServices();
  const job = useCoverStore((state) => state);
  const { sideName: name } = editor;
  const { isGreyscale, watermarkFont } = job;
  const page = job.sides[name]?.page;
  const text = normalizeWatermarkText(job.watermarkText);
  const watermark =
    watermarkFont && text ? { text, textWidth: measureText(watermarkFont, text) } : undefined;
  const pageUri = useMemo(
    () => page && createPageUri(skia, page, isGreyscale),
    [skia, page, isGreyscale],
  );

  function showSide(sideName: SideName): void {
    if (job.sides[sideName]) job.selectSide(sideName);
    else navigation.navigate('CoverCapture', { sideName });
  }

  function openCrop(): void {
    job.draftSide(name);
    navigation.navigate('CoverCrop');
  }

  return (
    <>
      <PageToolbar
        sideName={name}
        hasBack={job.sides.back !== undefined}
        canUndo={job.history.past.length > 0}
        canRedo={job.history.future.length > 0}
        onSelectSide={showSide}
        onUndo={job.undoEdit}
        onRedo={job.redoEdit}
        onCrop={openCrop}
      />
      <PageCanvas editor={editor} pageUri={pageUri} watermark={watermark} />
      <PageStatusBar editor={editor} />
    </>
  );
}
