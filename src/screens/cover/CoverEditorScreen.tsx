import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCoverStore } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { coverProgress } from './coverProgress';
import { EditorBody } from './EditorBody';

export function CoverEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sideName = useCoverStore((state) => state.activeSideName);
  const crop = useCoverStore((state) => state.sides[sideName]?.crop);
  const loadWatermarkFont = useCoverStore((state) => state.loadWatermarkFont);
  const leaveConfirmation = useLeaveConfirmation(true);

  useEffect(() => {
    // Editing needs no font. Preview loads it again, and reports a failure.
    loadWatermarkFont().catch(() => undefined);
  }, [loadWatermarkFont]);

  return (
    <ScreenLayout
      isFullBleed
      title={t('cover.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={coverProgress.editor}
    >
      {crop && <EditorBody sideName={sideName} crop={crop} />}
      <ConfirmDialog
        {...leaveConfirmation}
        icon="trash-can-outline"
        tone="danger"
        title={t('cover.leave.title')}
        message={t('cover.leave.body')}
        confirmLabel={t('cover.leave.confirm')}
        dismissLabel={t('cover.leave.dismiss')}
      />
    </ScreenLayout>
  );
}
