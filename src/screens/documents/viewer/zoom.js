export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
export const DOUBLE_TAP_ZOOM = 2;

export function clampZoom(zoom) {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Limits a translation along one axis, so that content zoomed by `zoom` still covers `length`. */
export function clampOffset(offset, zoom, length) {
  'worklet';
  const maxOffset = (length * (zoom - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** The translation that keeps the content under `focalPoint` in place as the zoom is multiplied by `ratio`. */
export function getFocalOffset(offset, ratio, focalPoint, length) {
  'worklet';
  const distanceFromCenter = focalPoint - length / 2;
  return distanceFromCenter - (distanceFromCenter - offset) * ratio;
}
