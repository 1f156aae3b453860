import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PhotoPicker } from '../ports/photoPicker';
import {
  checkPhotoByteCount,
  checkPhotoSize,
  getImportedSize,
  PhotoError,
} from '../services/redaction/photoLimits';
import { takeFile } from './takeFile';
import { deferCacheWipeDuring } from './temporaryFiles';

const SKIA_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const CONVERSION_QUALITY = 0.95;

/** The system picker needs no permission. These options copy the file without decoding it. */
async function pickAsset(): Promise<ImagePickerAsset | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets?.[0];
}

/** Decodes with the platform's codecs, off the JavaScript thread, to an upright, reduced JPEG. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    const image = await context.resize({ width: getImportedSize(asset).width }).renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: CONVERSION_QUALITY })
      .finally(() => image.release());
    return await takeFile(uri);
  } catch {
    throw new PhotoError('unreadable', `Photo of type ${asset.mimeType} could not be converted`);
  } finally {
    context.release();
  }
}

async function takePhoto(asset: ImagePickerAsset): Promise<Uint8Array> {
  const file = new File(asset.uri);
  try {
    checkPhotoByteCount(file.size);
    // The size is from the header. For a file with none it is 0 on iOS and -1 on Android.
    checkPhotoSize(asset);
    const isUsableAsIs =
      SKIA_MIME_TYPES.includes(asset.mimeType ?? '') &&
      getImportedSize(asset).width === asset.width;
    return await (isUsableAsIs ? file.bytes() : convertToJpeg(asset));
  } finally {
    if (file.exists) file.delete();
  }
}

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    deferCacheWipeDuring(async () => {
      const asset = await pickAsset();
      return asset && takePhoto(asset);
    }),
};
