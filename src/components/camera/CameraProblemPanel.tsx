import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraControl } from '../../hooks/camera/useCamera';
import { MessagePanel } from '../common/MessagePanel';
import { PillButton } from '../common/PillButton';

interface CameraProblemPanelProps {
  camera: CameraControl;
  /** A sentence on how to go on without the camera. */
  alternative?: string;
}

export function CameraProblemPanel({ camera, alternative }: CameraProblemPanelProps): ReactElement {
  const { t } = useTranslation();
  const cause = camera.problem === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <MessagePanel
      icon={cause === 'denied' ? 'camera-lock-outline' : 'camera-off-outline'}
      tone="warning"
      title={t(`camera.${cause}.title`)}
      body={[t(`camera.${cause}.body`), alternative].join(' ').trim()}
    />
  );
}

const actionLabelKeys = {
  denied: 'camera.denied.allow',
  blocked: 'common.openSettings',
  unavailable: 'common.tryAgain',
} as const;

/** The footer button that goes with `CameraProblemPanel`. */
export function CameraProblemButton({ camera }: { camera: CameraControl }): ReactElement {
  const { t } = useTranslation();
  const label = t(actionLabelKeys[camera.problem ?? 'unavailable']);
  return <PillButton label={label} onPress={camera.resolveProblem} />;
}
