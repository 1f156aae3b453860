import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CameraProblemButton,
  CameraProblemPanel,
} from '../../components/camera/CameraProblemPanel';
import { CameraSurface } from '../../components/camera/CameraSurface';
import { MrzExample } from '../../components/chip/MrzExample';
import { PillButton } from '../../components/common/PillButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCamera } from '../../hooks/camera/useCamera';
import { useChipSteps } from '../../hooks/chip/useChipSteps';
import { useMrzScan } from '../../hooks/chip/useMrzScan';
import { useAppNavigation, useRouteParams } from '../../navigation/useAppNavigation';

/** An ID-1 card and a TD3 data page, in millimetres. */
const guideAspectRatios = { national_id: 85.6 / 54, passport: 125 / 88 };

export function MrzScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { documentType } = useRouteParams<'MrzScan'>();
  const steps = useChipSteps('key');
  const camera = useCamera('mrz');
  const guidance = useMrzScan(camera);
  const hasCamera = camera.problem === undefined;

  return (
    <ScreenLayout
      title={t('chip.mrz.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
      steps={steps}
      isFullBleed={hasCamera}
      isOnBackdrop={hasCamera}
      footer={
        <>
          {!hasCamera && <CameraProblemButton camera={camera} />}
          <PillButton
            variant="outlined"
            tone={hasCamera ? 'onBackdrop' : 'primary'}
            icon="keyboard-outline"
            label={t('chip.mrz.typeInstead')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {hasCamera ? (
        <>
          <MrzExample documentType={documentType} />
          <CameraSurface
            camera={camera}
            guideAspectRatio={guideAspectRatios[documentType]}
            guidance={t(`chip.mrz.guidance.${guidance}`)}
          />
        </>
      ) : (
        <CameraProblemPanel camera={camera} alternative={t('chip.mrz.withoutCamera')} />
      )}
    </ScreenLayout>
  );
}
