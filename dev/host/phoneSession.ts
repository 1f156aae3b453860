import { Skia } from '@shopify/react-native-skia';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { randomBytes } from '../../src/adapters/random';
import { fonts } from '../../src/adapters/fonts';
import { createOnnxInference } from '../../src/adapters/onnxInference';
import { photoPicker } from '../../src/adapters/photoPicker';
import { createAppStores } from '../../src/store/appStores';
import type { DevSession } from '../DevApp';
import { createStandIns } from '../stand-ins/createStandIns';
import type { Host } from '../stand-ins/standInContext';

function createDisk(): Host['disk'] {
  const store = createMMKV({ id: 'stand-in-disk' });
  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => void store.remove(key),
    key: (index) => store.getAllKeys()[index] ?? null,
    get length() {
      return store.length;
    },
  };
}

export function startPhoneSession(): DevSession {
  const standIns = createStandIns({
    skia: Skia,
    inference: createOnnxInference(),
    randomBytes,
    loadFontBytes: fonts.loadWatermarkFont,
    pickFile: photoPicker.pickPhoto,
    hasLatency: true,
    disk: createDisk(),
  });
  standIns.device.scenario.setState({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    languageTags: getLocales().map((locale) => locale.languageTag),
  });
  return { standIns, stores: createAppStores(standIns.services), hasPanel: true };
}
