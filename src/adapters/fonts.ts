import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { Fonts } from '../ports/fonts';

export const fonts: Fonts = {
  async loadWatermarkFont() {
    // In a release build this copies the bundled file; it uses no network.
    const { localUri } = await Asset.fromModule(Inter_600SemiBold).downloadAsync();
    if (!localUri) throw new Error('Asset Inter_600SemiBold has no localUri');
    return new File(localUri).bytes();
  },
};
