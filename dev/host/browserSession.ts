import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

import { createCanvasKitSkia } from '../../scripts/support/createCanvasKitSkia';
import { randomBytes } from '../../src/adapters/random';
import { createAppStores } from '../../src/store/appStores';
import type { DevSession } from '../DevApp';
import { createStandIns } from '../stand-ins/createStandIns';
import { createBrowserInference } from './browserInference';

async function loadFontBytes(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(Inter_600SemiBold).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function pickFile(): Promise<Uint8Array | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && new Uint8Array(await file.arrayBuffer());
}

/**
 * `?link=` is the link that launches the app, and `?panel=off` shows the app alone. Browser tests
 * reach the session as `window.sigilo`.
 */
export async function startBrowserSession(): Promise<DevSession> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  const standIns = createStandIns({
    skia: createCanvasKitSkia(globalThis.CanvasKit),
    inference: createBrowserInference(),
    randomBytes,
    loadFontBytes,
    pickFile,
    hasLatency: true,
    disk: localStorage,
  });
  standIns.device.scenario.setState({ languageTags: [...navigator.languages] });
  const query = new URLSearchParams(location.search);
  standIns.verify.scenario.setState({ initialLink: query.get('link') });
  const session = {
    standIns,
    stores: createAppStores(standIns.services),
    hasPanel: query.get('panel') !== 'off',
  };
  Object.assign(window, { sigilo: session });
  return session;
}
