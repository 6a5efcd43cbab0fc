export const DEFAULT_JPEG_QUALITY = 0.9;

/** Scales `size` down so that its longer side is at most `maxDimension`. */
export function limitImageSize({ width, height }, maxDimension = Infinity) {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
