import type { Color } from '@tagworth/contract';

/** A rotated rectangle. `width` runs along the reading direction, `angle` radians from the x axis. */
export interface TextBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export interface TextLine {
  text: string;
  /** Mean probability of the line's characters. */
  confidence: number;
  /** In units of the photo's long edge. */
  box: TextBox;
  /** From 0 on the background to 1 on the object that the classifier responded to. */
  saliency: number;
}

export interface PhotoQuality {
  /** Luminance of the brightest percentile, from 0 to 255. */
  peakLuminance: number;
  /** Steepness of the strongest edges, from 0 (smooth) to about 1 (one pixel wide). */
  sharpness: number;
  /** Standard deviation of the luminance, from 0 to 128. */
  contrast: number;
}

/** Everything that the models measure in one photo. It does not depend on the catalog. */
export interface PhotoObservation {
  /** One logit per ImageNet-1k class, averaged over the views. */
  classLogits: number[];
  /** The classifier's pooled features, averaged over the views. */
  features: number[];
  textLines: TextLine[];
  /** An EAN or UPC number with a valid check digit. */
  barcode: string | null;
  color: Color | null;
  /** A logit that is high where a handheld device shows a web of fine lines; 0 on other photos. */
  crackActivation: number;
  quality: PhotoQuality;
}
