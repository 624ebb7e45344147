import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { HEADERS, type Valuation, valuationSchema } from '@tagworth/contract';

export function getPhotoPath(photoName: string): string {
  return path.join(__dirname, '../../fixtures/photos', `${photoName}.jpg`);
}

/** Scans a photo without the app. The server counts it against the quota of `deviceId`. */
export async function requestValuation(
  serverUrl: string,
  deviceId: string,
  photoName: string,
): Promise<Valuation> {
  const body = new FormData();
  body.append('photo', new Blob([new Uint8Array(await readFile(getPhotoPath(photoName)))]));
  const response = await fetch(`${serverUrl}/valuations`, {
    method: 'POST',
    headers: { [HEADERS.deviceId]: deviceId },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /valuations responded ${response.status}: ${await response.text()}`);
  }
  return valuationSchema.parse(await response.json());
}
