import path from 'node:path';
import { Piscina } from 'piscina';
import { resolveWorkerPath, SERVER_DIRECTORY } from '../server-paths';
import type { RgbImage } from './identification';
import type { PhotoObservation } from './observation/photo-observation';
import { verifyClassifierFile } from './observation/verify-classifier-file';

const BUNDLED_MODELS_DIRECTORY = path.join(SERVER_DIRECTORY, 'models');

/** Runs the photo models in a worker thread, because ONNX Runtime blocks the calling thread. */
export class InferencePool {
  private constructor(private readonly workers: Piscina) {}

  /** Resolves once the models are verified and loaded. */
  static async start(modelsDirectory = BUNDLED_MODELS_DIRECTORY): Promise<InferencePool> {
    const classifierPath = await verifyClassifierFile(modelsDirectory);
    // ONNX Runtime reads the native environment, which only the main thread can write.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    // One worker is enough: each model already runs on several cores.
    const workers = new Piscina({
      filename: resolveWorkerPath('inference-worker'),
      workerData: classifierPath,
      name: 'runModels',
      minThreads: 1,
      maxThreads: 1,
    });
    await workers.run(null, { name: 'waitForModels' });
    return new InferencePool(workers);
  }

  observePhoto(image: RgbImage): Promise<PhotoObservation> {
    return this.workers.run(image);
  }

  /** Waits for the running task, because terminating a thread inside native code crashes Node. */
  close(): Promise<void> {
    return this.workers.close();
  }
}
