import { type ApiErrorCode, getApiErrorCode } from '../../services';

const PHOTO_REJECTION_CODES: ApiErrorCode[] = [
  'not_identified',
  'unreadable_photo',
  'photo_too_large',
];

/** True when sending the same photo again cannot succeed. */
export function isPhotoRejection(error: unknown): boolean {
  return PHOTO_REJECTION_CODES.includes(getApiErrorCode(error));
}
