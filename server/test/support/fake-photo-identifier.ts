import { EventEmitter, once } from 'node:events';
import { vi } from 'vitest';
import {
  type Identification,
  type IdentificationResult,
  PhotoIdentifier,
} from '../../src/identification/identification';

export const WATCH_IDENTIFICATION: Identification = {
  itemType: 'wristwatch',
  brand: 'Casio',
  model: '',
  condition: 'good',
  probabilities: { itemType: 0.9, brand: 0.8, model: 1 },
  sources: {
    itemType: 'appearance',
    brand: 'printed',
    model: 'appearance',
    condition: 'appearance',
  },
  alternatives: [{ itemType: 'wristwatch', brand: 'Seiko', model: '', probability: 0.1 }],
  facts: { color: 'black' },
};

/** Sees a Casio watch in every photo, and reads "F-91W" from every close-up. */
export class FakePhotoIdentifier extends PhotoIdentifier {
  async identifyItem(): Promise<IdentificationResult> {
    return { status: 'identified', identification: WATCH_IDENTIFICATION };
  }

  async refineFromCloseUp(
    _image: unknown,
    previous: Identification,
  ): Promise<IdentificationResult> {
    const sources = { ...previous.sources, model: 'printed' as const };
    return { status: 'identified', identification: { ...previous, model: 'F-91W', sources } };
  }
}

/** Makes every `identifyItem` call wait until `resume` is called. */
export function pauseIdentification(identifier: PhotoIdentifier) {
  const events = new EventEmitter();
  const resumed = once(events, 'resume');
  const spy = vi.spyOn(identifier, 'identifyItem').mockImplementation(async () => {
    await resumed;
    return { status: 'identified', identification: WATCH_IDENTIFICATION };
  });
  return {
    waitForAbortSignal: () => vi.waitUntil(() => spy.mock.lastCall?.[1], 30_000),
    resume() {
      spy.mockRestore();
      events.emit('resume');
    },
  };
}
