import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import type { PageEditor } from '../../hooks/cover/usePageEditor';
import { usePageGestures } from '../../hooks/cover/usePageGestures';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { RegionShapes, SelectionShape } from './RegionShapes';
import { ScaledImage } from './ScaledImage';
import { WatermarkShape, type Watermark } from './WatermarkShape';

const PAGE_MARGIN = 8;

interface PageCanvasProps {
  editor: PageEditor;
  pageUri: string | undefined;
  watermark: Watermark | undefined;
}

export function PageCanvas({ editor, pageUri, watermark }: PageCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [viewSize, onLayout] = useMeasuredSize();
  const pageSize = editor.pageSize;
  const frame = { imageSize: pageSize, viewSize, margin: PAGE_MARGIN };
  const { gesture, viewport, dragged } = usePageGestures(editor, frame);
  const transform = `translate(${viewport.x} ${viewport.y}) scale(${viewport.scale})`;
  const unit = 1 / viewport.scale;
  const selectionBox = dragged?.box ?? editor.selected?.box;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('cover.editor.page')}
        className="mx-2 flex-1 overflow-hidden"
        onLayout={onLayout}
      >
        <ScaledImage uri={pageUri} size={pageSize} viewport={viewport} />
        <View aria-hidden className="absolute inset-0">
          <Svg {...viewSize}>
            <G transform={transform}>
              {watermark && <WatermarkShape {...watermark} pageSize={pageSize} />}
              <RegionShapes
                regions={editor.regions}
                omittedId={dragged?.isSelected ? editor.selected?.id : undefined}
                unit={unit}
              />
            </G>
          </Svg>
        </View>
        {/* A change redraws its whole Svg, so a drag must not share one with the watermark. */}
        {selectionBox && (
          <View aria-hidden className="absolute inset-0">
            <Svg {...viewSize}>
              <G transform={transform}>
                <SelectionShape box={selectionBox} isDragged={dragged !== undefined} unit={unit} />
              </G>
            </Svg>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
