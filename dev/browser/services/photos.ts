import { MAX_PHOTO_BYTES } from '@tagworth/contract';
import type { PhotoLibrary, PhotoStore } from '../../../src/types/device';
import { encodeDownscaledJpeg, fetchBlob } from './blobs';

const PHOTO_CACHE_NAME = 'photos';

const openPhotoCache = () => caches.open(PHOTO_CACHE_NAME);

async function readPhoto(photoName: string): Promise<Blob> {
  const cache = await openPhotoCache();
  const response = await cache.match(photoName);
  if (!response) {
    throw new Error(`Photo "${photoName}" does not exist`);
  }
  return response.blob();
}

export const photoStore: PhotoStore = {
  async savePhoto(sourceUri, photoName) {
    const original = await fetchBlob(sourceUri);
    // A file that is oversized, or that the browser cannot decode (HEIC), is kept unchanged.
    // The server then reads it or names the problem.
    const photo =
      original.size > MAX_PHOTO_BYTES
        ? original
        : await encodeDownscaledJpeg(original).catch(() => original);
    const cache = await openPhotoCache();
    await cache.put(photoName, new Response(photo));
  },
  getPhotoUri: async photoName => URL.createObjectURL(await readPhoto(photoName)),
  createUpload: readPhoto,
  async deletePhoto(photoName) {
    const cache = await openPhotoCache();
    await cache.delete(photoName);
  },
  async deleteAllPhotos() {
    await caches.delete(PHOTO_CACHE_NAME);
  },
};

export const photoLibrary: PhotoLibrary = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*,.heic,.heif';
      input.hidden = true;
      const settleResult = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'canceled' },
        );
      };
      input.addEventListener('change', settleResult);
      input.addEventListener('cancel', settleResult);
      document.body.append(input);
      input.click();
    }),
};
