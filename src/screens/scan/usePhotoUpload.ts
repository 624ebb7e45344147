import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks';
import { ApiError, REQUEST_TIMEOUT_MS } from '../../services';
import type { UploadOptions } from '../../types/api';
import type { PhotoUpload } from '../../types/device';

interface StoredPhoto {
  photoName: string;
  idempotencyKey: string;
}

interface PhotoUploader {
  /** From 0 to 1. At 1 the server is analyzing the photo. */
  uploadedFraction: number;
  uploadPhoto<Result>(
    photo: StoredPhoto,
    sendRequest: (upload: PhotoUpload, options: UploadOptions) => Promise<Result>,
  ): Promise<Result>;
}

/** Uploads a stored photo with a timeout. Unmounting cancels the upload. */
export function usePhotoUpload(): PhotoUploader {
  const { photoStore } = useServices().device;
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const uploadPhoto: PhotoUploader['uploadPhoto'] = async (photo, sendRequest) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setUploadedFraction(0);
    const upload = await photoStore.createUpload(photo.photoName).catch(() => {
      throw new ApiError('unreadable_photo', `Cannot open photo "${photo.photoName}"`);
    });

    return new Promise((resolve, reject) => {
      // The HTTP client's timeout is not enough: on iOS it restarts whenever data is transferred.
      const timer = setTimeout(() => {
        reject(new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`));
        controller.abort();
      }, REQUEST_TIMEOUT_MS);
      const { idempotencyKey } = photo;
      sendRequest(upload, {
        idempotencyKey,
        signal: controller.signal,
        onProgress: setUploadedFraction,
      })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  };

  return { uploadedFraction, uploadPhoto };
}
