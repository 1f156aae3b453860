import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CameraProblemButton,
  CameraProblemPanel,
} from '../../components/camera/CameraProblemPanel';
import { CameraSurface } from '../../components/camera/CameraSurface';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCamera } from '../../hooks/camera/useCamera';
import { useQrScan } from '../../hooks/verify/useQrScan';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function RequestScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const camera = useCamera('qr');
  const status = useQrScan(camera);
  const isWorking = camera.problem === undefined;

  return (
    <ScreenLayout
      title={t('verify.scan.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      isFullBleed={isWorking}
      isOnBackdrop={isWorking}
      footer={
        <>
          {!isWorking && <CameraProblemButton camera={camera} />}
          <PillButton
            variant="text"
            tone={isWorking ? 'onBackdrop' : 'primary'}
            label={t('verify.scan.pasteInstead')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {isWorking ? (
        <CameraSurface camera={camera} guideAspectRatio={1} guidance={t(`verify.scan.${status}`)} />
      ) : (
        <CameraProblemPanel camera={camera} />
      )}
    </ScreenLayout>
  );
}
