import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CameraProblemButton,
  CameraProblemPanel,
} from '../../components/camera/CameraProblemPanel';
import { CameraSurface } from '../../components/camera/CameraSurface';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LiveOutline } from '../../components/cover/LiveOutline';
import { PhotoProblemDialog } from '../../components/cover/PhotoProblemDialog';
import { ShutterBar } from '../../components/cover/ShutterBar';
import { useCamera } from '../../hooks/camera/useCamera';
import { useLiveOutline } from '../../hooks/cover/useLiveOutline';
import { usePhotoImport } from '../../hooks/cover/usePhotoImport';
import { useServices } from '../../hooks/useServices';
import { useCoverStore } from '../../hooks/useStores';
import { useAppNavigation, useRouteParams } from '../../navigation/useAppNavigation';
import { coverProgress } from './coverProgress';

/** Between an ID card's 1.59 and a passport page's 1.42. */
const GUIDE_ASPECT_RATIO = 1.5;

export function CoverCaptureScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sideName } = useRouteParams<'CoverCapture'>();
  const { photoPicker } = useServices();
  const hasAcceptedSide = useCoverStore((state) => state.sides.front !== undefined);
  const camera = useCamera('document');
  const { isBusy, problem, dismissProblem, importFrom } = usePhotoImport(sideName);
  const outline = useLiveOutline(camera, !isBusy && !problem);
  const guidanceKey = outline ? 'cover.capture.found' : 'cover.capture.searching';

  const pickPhoto = (): Promise<void> => importFrom(() => photoPicker.pickPhoto());
  const takePhoto = (): Promise<void> => importFrom(async () => camera.handle?.captureImage());

  const footer = camera.problem ? (
    <>
      <CameraProblemButton camera={camera} />
      <PillButton
        variant="outlined"
        icon="image-multiple-outline"
        label={t('cover.capture.chooseFromLibrary')}
        onPress={pickPhoto}
      />
    </>
  ) : (
    <ShutterBar
      isCameraReady={camera.handle !== undefined}
      isBusy={isBusy}
      onCapture={takePhoto}
      onPick={pickPhoto}
    />
  );

  return (
    <ScreenLayout
      title={t(`cover.capture.titles.${sideName}`)}
      headerButton={{ kind: hasAcceptedSide ? 'back' : 'close', onPress: navigation.goBack }}
      steps={coverProgress.photo}
      isFullBleed={!camera.problem}
      isOnBackdrop={!camera.problem}
      footer={footer}
    >
      {camera.problem ? (
        <CameraProblemPanel camera={camera} alternative={t('cover.capture.withoutCamera')} />
      ) : (
        <CameraSurface
          camera={camera}
          guideAspectRatio={GUIDE_ASPECT_RATIO}
          guidance={t(isBusy ? 'cover.capture.opening' : guidanceKey)}
        >
          {outline && <LiveOutline outline={outline} />}
        </CameraSurface>
      )}
      {problem && (
        <PhotoProblemDialog
          problem={problem}
          hasAcceptedSide={hasAcceptedSide}
          onDismiss={dismissProblem}
        />
      )}
    </ScreenLayout>
  );
}
