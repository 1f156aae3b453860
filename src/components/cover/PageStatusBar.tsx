import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { coverLimits } from '../../config/limits';
import type { PageEditor } from '../../hooks/cover/usePageEditor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ProjectedRegion } from '../../services/redaction/region';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';
import { ThemedText } from '../common/ThemedText';
import { BOX_NUDGES, createNudgeActions } from './nudges';

/** In page pixels. */
const NUDGE_LENGTH = 40;

interface PageStatusBarProps {
  editor: PageEditor;
}

function SelectionStatus({
  editor,
  selected: { box, label },
}: PageStatusBarProps & { selected: ProjectedRegion }): ReactElement {
  const { t } = useTranslation();
  const nudgeActions = createNudgeActions(t, BOX_NUDGES, NUDGE_LENGTH, (change) =>
    editor.setSelectedBox({
      x: box.x + change.x,
      y: box.y + change.y,
      width: box.width + change.width,
      height: box.height + change.height,
    }),
  );
  return (
    <>
      <View accessible testID="selected-box" className="flex-1" {...nudgeActions}>
        <ThemedText variant="label" color="onBackdrop" numberOfLines={1}>
          {t(`cover.fields.${label}`)}
        </ThemedText>
        <ThemedText variant="caption" color="onBackdropMuted">
          {t('cover.editor.selectedHint')}
        </ThemedText>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('cover.editor.deleteBox')}
        color="onBackdrop"
        onPress={editor.deleteSelected}
      />
    </>
  );
}

function HintStatus({ editor }: PageStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const { isDetecting } = editor;
  const hint = editor.isAtRegionLimit
    ? t('cover.editor.limitReached', { limit: coverLimits.maxRegionCountPerSide })
    : t(isDetecting ? 'cover.editor.detecting' : 'cover.editor.hint');
  useAnnouncement(hint);
  return (
    <View className="flex-1 flex-row items-center gap-2">
      {isDetecting && <Spinner color="onBackdrop" />}
      <ThemedText variant="caption" color="onBackdropMuted" className="shrink">
        {hint}
      </ThemedText>
    </View>
  );
}

/** Both contents are as tall as the zoom button, so that selecting a box does not move the page. */
export function PageStatusBar({ editor }: PageStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const isZoomed = editor.zoom.factor > 1;
  return (
    <View className="flex-row items-center pl-4 pr-1">
      {editor.selected ? (
        <SelectionStatus editor={editor} selected={editor.selected} />
      ) : (
        <HintStatus editor={editor} />
      )}
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isZoomed ? 'cover.editor.zoomOut' : 'cover.editor.zoomIn')}
        color="onBackdrop"
        onPress={editor.toggleZoom}
      />
    </View>
  );
}
