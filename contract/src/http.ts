import { z } from 'zod';

export const HEADERS = {
  deviceId: 'X-Device-Id',
  isPro: 'X-Is-Pro',
  timeZone: 'X-Time-Zone',
  idempotencyKey: 'Idempotency-Key',
} as const;

/** Only `quota_exceeded` may map to 429, because the app opens the paywall on that status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  not_found: 404,
  photo_too_large: 413,
  request_too_large: 413,
  unreadable_photo: 415,
  not_identified: 422,
  quota_exceeded: 429,
  internal_error: 500,
  busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `no_text` is returned for a close-up with no legible label. */
export const notIdentifiedCauseSchema = z.enum(['too_dark', 'blurred', 'no_item', 'no_text']);
export type NotIdentifiedCause = z.infer<typeof notIdentifiedCauseSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  cause: notIdentifiedCauseSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The public path of the photo that `POST /valuations/demo` values. */
export const DEMO_PHOTO_URL_PATH = '/media/demo.jpg';
