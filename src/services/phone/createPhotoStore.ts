import type { PhotoStore } from '../../types/device';
import { convertPathToUri, copyFile, deleteFileIfExists, type FileSystem } from './files';

export function createPhotoStore(fs: FileSystem): PhotoStore {
  const photoDirectory = `${fs.dirs.DocumentDir}/photos`;
  const getPhotoPath = (photoName: string) => `${photoDirectory}/${photoName}`;

  return {
    // The camera and the library downscale their own output. Re-encoding it here would drop the
    // EXIF orientation of library photos, which nitro-image ignores on Android.
    savePhoto: (sourceUri, photoName) => copyFile(fs, sourceUri, getPhotoPath(photoName)),
    getPhotoUri: async photoName => convertPathToUri(getPhotoPath(photoName)),
    // Android rejects a multipart file without a `file://` URI, a name and a type.
    createUpload: async photoName => ({
      uri: convertPathToUri(getPhotoPath(photoName)),
      name: photoName,
      type: 'image/jpeg',
    }),
    deletePhoto: photoName => deleteFileIfExists(fs, getPhotoPath(photoName)),
    deleteAllPhotos: () => deleteFileIfExists(fs, photoDirectory),
  };
}
