import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import type { PhotoLibrary } from '../../types/device';
import { isPngConversionSupported, JPEG_QUALITY } from './photoEncoding';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: PHOTO_LONG_EDGE,
  maxHeight: PHOTO_LONG_EDGE,
  // A quality below 1 also makes the picker convert HEIC to JPEG.
  quality: JPEG_QUALITY,
};

export function createPhotoLibrary(
  launchPicker: (options: ImageLibraryOptions) => Promise<ImagePickerResponse>,
  convertPngToJpeg: (pngUri: string) => Promise<string>,
): PhotoLibrary {
  return {
    async pickPhoto() {
      // The picker reports failures in its response and never rejects.
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
      if (didCancel) {
        return { status: 'canceled' };
      }
      if (errorCode === 'permission') {
        return { status: 'denied' };
      }
      const asset = assets?.[0];
      if (!asset?.uri) {
        throw new Error(`Image picker failed: ${errorMessage ?? errorCode ?? 'no asset URI'}`);
      }
      // The picker resizes a PNG but keeps it lossless, at several times the size of a JPEG.
      const shouldConvert = asset.type === 'image/png' && isPngConversionSupported();
      return {
        status: 'picked',
        uri: shouldConvert ? await convertPngToJpeg(asset.uri) : asset.uri,
      };
    },
  };
}
