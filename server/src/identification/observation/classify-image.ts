import type { InferenceSession } from 'onnxruntime-node';
import type { RgbImage } from '../identification';
import { computeMeanVector } from '../../common/math';
import {
  cropForNetwork,
  FULL_REGION,
  type Grid,
  type Region,
  renderPipeline,
} from './image-operations';
import { createImageTensor } from './onnx-session';
import { computeSaliency } from './saliency';

interface View {
  region: Region;
  /** Side of the square whose area the view is scaled to, in pixels. */
  side: number;
  isMirrored: boolean;
}

export interface Classification {
  classLogits: number[];
  features: number[];
  saliency: Grid;
}

const SALIENCY_VIEW: View = { region: FULL_REGION, side: 384, isMirrored: false };
const OTHER_VIEWS: View[] = [
  { region: FULL_REGION, side: 224, isMirrored: true },
  { region: { left: 0.15, top: 0.15, width: 0.7, height: 0.7 }, side: 288, isMirrored: true },
];

/** Averages the classifier's outputs over several crops and scales of the photo. */
export async function classifyImage(
  classifier: InferenceSession,
  image: RgbImage,
): Promise<Classification> {
  const saliencyResult = await classifyView(classifier, image, SALIENCY_VIEW);
  const results = [saliencyResult];
  for (const view of OTHER_VIEWS) {
    results.push(await classifyView(classifier, image, view));
  }
  return {
    classLogits: computeMeanVector(results.map(result => result.logits)),
    features: computeMeanVector(results.map(result => result.features)),
    saliency: computeSaliency(
      saliencyResult.logits,
      saliencyResult.classMaps,
      saliencyResult.mapSize,
    ),
  };
}

export async function classifyView(classifier: InferenceSession, image: RgbImage, view: View) {
  const pipeline = cropForNetwork(image, view.region, view.side ** 2).flop(view.isMirrored);
  const pixels = createImageTensor(await renderPipeline(pipeline), 'rgb');
  const outputs = await classifier.run({ pixels });
  const [, , height, width] = outputs.class_maps!.dims;
  return {
    logits: outputs.logits!.data as Float32Array,
    features: outputs.features!.data as Float32Array,
    classMaps: outputs.class_maps!.data as Float32Array,
    mapSize: { width: width!, height: height! },
  };
}
