import { Piscina } from 'piscina';
import type { RgbImage } from './identification/identification';
import { loadPhotoModels, observePhoto } from './identification/observation/observe-photo';
import type { PhotoObservation } from './identification/observation/photo-observation';

const modelsPromise = loadPhotoModels(Piscina.workerData as string);

export async function waitForModels(): Promise<void> {
  await modelsPromise;
}

export async function runModels(image: RgbImage): Promise<PhotoObservation> {
  return observePhoto(await modelsPromise, image);
}
