import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { DeviceServices } from '../../types/device';
import { CameraView } from './CameraView';
import { createBatchedStorage } from './createBatchedStorage';
import { createFileCache } from './createFileCache';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createPhotoStore } from './createPhotoStore';
import { createShareSheet } from './createShareSheet';
import { DatePicker } from './DatePicker';
import { getLocale } from './getLocale';
import { Gradient } from './Gradient';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { convertPngToJpeg } from './photoEncoding';

export function createPhoneServices(serverUrl: string): DeviceServices {
  return {
    // Renaming the database would orphan the records of every installed app.
    storage: createBatchedStorage(createAsyncStorage('tagworth')),
    permissions,
    photoLibrary: createPhotoLibrary(launchImageLibrary, pngUri =>
      convertPngToJpeg(Images, pngUri),
    ),
    photoStore: createPhotoStore(BlobUtil.fs),
    network: createNetworkMonitor(NetInfo, serverUrl),
    clipboard: { copyText: async text => Clipboard.setString(text) },
    fileCache: createFileCache(BlobUtil, captureRef),
    shareSheet: createShareSheet(Share, BlobUtil.fs),
    getLocale,
    CameraView,
    PdfView,
    Gradient,
    DatePicker,
  };
}
