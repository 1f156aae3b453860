import { Platform } from 'react-native';

import type { Nfc } from '../ports/nfc';
import { createAndroidNfc } from './nfcAndroid';
import { createIosNfc } from './nfcIos';

export function createNfc(): Nfc {
  return Platform.OS === 'ios' ? createIosNfc() : createAndroidNfc();
}
