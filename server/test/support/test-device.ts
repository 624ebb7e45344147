import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import supertest from 'supertest';

export function createSolidImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** An API client with a device ID of its own. `http` sends any other request. */
export function createTestDevice(serverUrl: string, headers: Record<string, string> = {}) {
  const id = headers['X-Device-Id'] ?? randomUUID();
  const http = supertest.agent(serverUrl).set({ 'X-Device-Id': id, ...headers });

  async function uploadPhoto(path: string, { photo, key }: { photo?: Buffer; key?: string }) {
    const fileContent = photo ?? (await createSolidImage().jpeg().toBuffer());
    return http
      .post(path)
      .set(key ? { 'Idempotency-Key': key } : {})
      .attach('photo', fileContent, 'photo.jpg');
  }

  return {
    id,
    http,
    scanPhoto: (options = {}) => uploadPhoto('/valuations', options),
    /** Resolves to the sorted response statuses. */
    async scanConcurrently(scanCount: number, options = {}) {
      const scans = Array.from({ length: scanCount }, () => uploadPhoto('/valuations', options));
      return (await Promise.all(scans)).map(response => response.status).sort();
    },
    addCloseUp: (valuation, options = {}) =>
      uploadPhoto(`/valuations/${valuation.id}/photos`, options),
    repriceValuation: ({ id: valuationId, brand, model, condition }, edits = {}) =>
      http.post('/valuations/reprice').send({ valuationId, brand, model, condition, ...edits }),
    getQuota: async () => (await http.get('/devices/me/quota').expect(200)).body,
  };
}
