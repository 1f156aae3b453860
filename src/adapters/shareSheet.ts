import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../ports/shareSheet';

/** Android reads the MIME type and iOS the uniform type identifier. */
const typeIdentifiers = { 'image/jpeg': 'public.jpeg', 'application/pdf': 'com.adobe.pdf' };

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: typeIdentifiers[mimeType] }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
