import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 4;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's center, followed by a translation of `x`, `y` points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, and keeps the image point under `focalPoint` stationary. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
  };
}

/** Limits the translation, so that no edge of an image of `aspectRatio` moves into the viewport. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  viewport: Size,
  aspectRatio: number,
): ZoomTransform {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - viewport.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
