import type { InferenceSession } from 'onnxruntime-node';
import type { RgbImage } from '../identification';
import { classifyImage } from './classify-image';
import { measureColor } from './measure-color';
import { measureCracks } from './measure-cracks';
import { measureQuality } from './measure-quality';
import { createSession } from './onnx-session';
import type { PhotoObservation } from './photo-observation';
import { loadBarcodeDecoder, readBarcode } from './read-barcode';
import { readText } from './read-text';
import { TextModels } from './text-models';

export interface PhotoModels {
  classifier: InferenceSession;
  textModels: TextModels;
}

export async function loadPhotoModels(classifierPath: string): Promise<PhotoModels> {
  await loadBarcodeDecoder();
  return { classifier: await createSession(classifierPath), textModels: await TextModels.load() };
}

export async function observePhoto(
  models: PhotoModels,
  image: RgbImage,
): Promise<PhotoObservation> {
  const classification = await classifyImage(models.classifier, image);
  const { classLogits, features, saliency } = classification;
  return {
    classLogits,
    features,
    textLines: await readText(models.textModels, image, saliency),
    barcode: await readBarcode(image),
    color: await measureColor(image, saliency),
    crackActivation: await measureCracks(models.classifier, image, classification),
    quality: await measureQuality(image),
  };
}
