import { base64 } from '@scure/base';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraPermission, CameraPreviewProps, CameraSubject } from '../../src/ports/camera';
import type { Services } from '../../src/ports/services';
import { renderScene, type Scene, type SceneName } from '../camera/renderScene';
import type { StandInContext } from './standInContext';

const CAPTURE_LATENCY_MS = 250;

export interface CameraScenario {
  permission: CameraPermission;
  isAvailable: boolean;
  /** What the rear camera sees: a drawing, an encoded image, or whatever suits the screen. */
  scene: SceneName | Uint8Array | 'automatic';
  /** The text of the QR code that the QR scanner sees while `scene` is `automatic`. */
  qrText: string | undefined;
}

export interface CameraStandIns {
  scenario: StoreApi<CameraScenario>;
  services: Pick<Services, 'camera'>;
}

function selectScene(
  { scene, qrText }: CameraScenario,
  subject: CameraSubject,
  isPassportInUse: boolean,
): Scene | Uint8Array {
  if (subject === 'face') return 'face';
  if (scene !== 'automatic') return scene;
  if (subject === 'qr') return qrText === undefined ? 'empty' : { qrText };
  if (isPassportInUse) return 'passport';
  return subject === 'mrz' ? 'idCardBack' : 'idCardFront';
}

export function createCameraStandIns(
  context: StandInContext,
  isPassportInUse: () => boolean,
): CameraStandIns {
  const scenario = createStore<CameraScenario>(() => ({
    permission: 'granted',
    isAvailable: true,
    scene: 'automatic',
    qrText: undefined,
  }));
  const renderedScenes = new Map<string, Promise<Uint8Array>>();

  async function getFrame(subject: CameraSubject): Promise<Uint8Array> {
    const scene = selectScene(scenario.getState(), subject, isPassportInUse());
    if (scene instanceof Uint8Array) return scene;
    const key = JSON.stringify(scene);
    const frame = renderedScenes.get(key) ?? renderScene(context, scene);
    renderedScenes.set(key, frame);
    return frame;
  }

  async function captureImage(subject: CameraSubject): Promise<Uint8Array> {
    if (context.hasLatency) await new Promise((resolve) => setTimeout(resolve, CAPTURE_LATENCY_MS));
    return (await getFrame(subject)).slice();
  }

  function Preview({ subject, onReady, onError }: CameraPreviewProps): ReactElement | null {
    const { isAvailable, scene, qrText } = useStore(scenario);
    const [uri, setUri] = useState<string>();
    const reportStart = useEffectEvent((hasStarted: boolean) =>
      hasStarted ? onReady({ captureImage: () => captureImage(subject) }) : onError(),
    );

    useEffect(() => reportStart(isAvailable), [isAvailable]);
    useEffect(() => {
      void getFrame(subject).then((frame) =>
        setUri(`data:image/jpeg;base64,${base64.encode(frame)}`),
      );
    }, [subject, scene, qrText]);

    return uri ? (
      <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
    ) : null;
  }

  async function getPermission(): Promise<CameraPermission> {
    return scenario.getState().permission;
  }

  async function requestPermission(): Promise<CameraPermission> {
    if (scenario.getState().permission === 'undetermined')
      scenario.setState({ permission: 'granted' });
    return getPermission();
  }

  return { scenario, services: { camera: { getPermission, requestPermission, Preview } } };
}
