import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ThemedText } from '../../components/common/ThemedText';
import { CropCanvas } from '../../components/cover/CropCanvas';
import { ToolButton } from '../../components/cover/ToolButton';
import { waitForPaint } from '../../hooks/cover/waitForPaint';
import { useCoverStore, useStores } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useResetStack } from '../../navigation/useResetStack';
import { getUprightView, rotateQuad } from '../../services/redaction/crop';
import { coverProgress } from './coverProgress';

export function CoverCropScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resetStack = useResetStack();
  const { cover } = useStores();
  const { acceptDraft, removeBack, setDraftQuad } = cover.getState();
  const draft = useCoverStore((state) => state.draft);
  // The sides as the screen opened, so that it does not change while it slides away.
  const [sides] = useState(cover.getState().sides);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  if (!draft) return null;

  const { sideName, photoUri, photoSize, quad, origin } = draft;
  const isFirstPhoto = sides.front === undefined;
  const isReplacement = origin !== 'side' && sides[sideName] !== undefined;

  async function openEditor(): Promise<void> {
    await waitForPaint();
    if (!navigation.isFocused()) return;
    acceptDraft();
    if (isFirstPhoto) resetStack([{ name: 'CoverEditor' }]);
    else navigation.popTo('CoverEditor');
  }

  async function captureBack(): Promise<void> {
    await waitForPaint();
    if (!navigation.isFocused()) return;
    acceptDraft();
    resetStack([{ name: 'CoverEditor' }, { name: 'CoverCapture', params: { sideName: 'back' } }]);
  }

  function confirmRemoval(): void {
    setIsRemovalVisible(false);
    removeBack();
    navigation.popTo('CoverEditor');
  }

  return (
    <ScreenLayout
      isFullBleed
      isOnBackdrop
      title={t(`cover.crop.titles.${sideName}`)}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={coverProgress.photo}
      footer={
        <>
          <View className="flex-row flex-wrap">
            <ToolButton
              icon="camera-retake-outline"
              label={t('cover.crop.retake')}
              onPress={() => navigation.popTo('CoverCapture', { sideName })}
            />
            <ToolButton
              icon="rotate-right"
              label={t('cover.crop.rotate')}
              onPress={() => setDraftQuad(rotateQuad(quad))}
            />
            <ToolButton
              icon="crop-free"
              label={t('cover.crop.wholePhoto')}
              onPress={() => setDraftQuad(getUprightView(quad, photoSize).quad)}
            />
            {sideName === 'back' && origin === 'side' && (
              <ToolButton
                icon="trash-can-outline"
                label={t('cover.crop.remove')}
                onPress={() => setIsRemovalVisible(true)}
              />
            )}
          </View>
          <PillButton tone="onBackdrop" label={t('common.continue')} onPress={openEditor} />
          {isFirstPhoto && (
            <PillButton
              tone="onBackdrop"
              variant="text"
              icon="plus"
              label={t('cover.crop.addBack')}
              onPress={captureBack}
            />
          )}
        </>
      }
    >
      <CropCanvas photoUri={photoUri} photoSize={photoSize} quad={quad} onChange={setDraftQuad} />
      <ThemedText variant="caption" color="onBackdropMuted" className="px-4 text-center">
        {t(isReplacement ? 'cover.crop.replacesSide' : `cover.crop.hints.${origin}`)}
      </ThemedText>
      <ConfirmDialog
        isVisible={isRemovalVisible}
        icon="trash-can-outline"
        tone="danger"
        title={t('cover.crop.removal.title')}
        message={t('cover.crop.removal.body')}
        confirmLabel={t('cover.crop.remove')}
        onConfirm={confirmRemoval}
        onDismiss={() => setIsRemovalVisible(false)}
      />
    </ScreenLayout>
  );
}
