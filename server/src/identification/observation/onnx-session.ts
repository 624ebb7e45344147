import { availableParallelism } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { RgbImage } from '../identification';

/** These small networks gain nothing from more threads. */
const MAX_THREAD_COUNT = 4;

const CHANNEL_INDEXES = { rgb: [0, 1, 2], bgr: [2, 1, 0] };

export function createSession(modelPath: string): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    // Memory patterns are cached per input shape, and the shapes vary with every photo.
    enableMemPattern: false,
    // The sessions run in turn, so an idle one must not spin on the cores of the next.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

/** Converts an image to a [1, 3, height, width] tensor with values from -1 to 1. */
export function createImageTensor(
  { data, width, height }: RgbImage,
  channelOrder: keyof typeof CHANNEL_INDEXES,
): Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(3 * pixelCount);
  for (const [plane, channel] of CHANNEL_INDEXES[channelOrder].entries()) {
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      values[plane * pixelCount + pixel] = data[pixel * 3 + channel]! / 127.5 - 1;
    }
  }
  return new Tensor(values, [1, 3, height, width]);
}

/** Runs a PaddleOCR network, which has one BGR input and one output. */
export async function runTextNetwork(
  session: InferenceSession,
  image: RgbImage,
): Promise<Float32Array> {
  const outputs = await session.run({ x: createImageTensor(image, 'bgr') });
  return Object.values(outputs)[0]!.data as Float32Array;
}
