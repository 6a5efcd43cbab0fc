/**
 * @typedef {{left: number, top: number, right: number, bottom: number}} Crop
 * The position of each edge, as a fraction of the image's width or height.
 *
 * @typedef {{width: number, height: number}} Size
 */

export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };

/** The smallest width and height of a crop, as a fraction of the image's. */
export const MIN_CROP_FRACTION = 0.15;

const clamp = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

/** Moves one or both ends of a range within 0 to 1. Moving both keeps its length. */
function moveRange([start, end], [isStartMoved, isEndMoved], distance) {
  if (isStartMoved && isEndMoved) {
    const offset = clamp(distance, -start, 1 - end);
    return [start + offset, Math.min(end + offset, 1)];
  }
  if (isStartMoved) {
    return [
      clamp(start + distance, 0, Math.max(end - MIN_CROP_FRACTION, 0)),
      end,
    ];
  }
  if (isEndMoved) {
    return [start, clamp(end + distance, start + MIN_CROP_FRACTION, 1)];
  }
  return [start, end];
}

/**
 * Moves `edges` by the fractions `x` and `y`, as far as the image and the minimum size allow.
 *
 * @param {Crop} crop
 * @param {Array<keyof Crop>} edges
 * @returns {Crop}
 */
export function moveCropEdges(crop, edges, { x, y }) {
  const moveAxis = (axisEdges, distance) =>
    moveRange(
      axisEdges.map(edge => crop[edge]),
      axisEdges.map(edge => edges.includes(edge)),
      distance,
    );
  const [left, right] = moveAxis(['left', 'right'], x);
  const [top, bottom] = moveAxis(['top', 'bottom'], y);
  return { left, top, right, bottom };
}

/** The same region after the image turns clockwise by `degrees`, a multiple of 90 from 0 to 360. */
export function rotateCrop(crop, degrees) {
  if (degrees === 0) {
    return crop;
  }
  const { left, top, right, bottom } = crop;
  return rotateCrop(
    { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
    degrees - 90,
  );
}

/** @returns {Size} */
export function rotateSize({ width, height }, degrees) {
  return degrees % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** The largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}

/** The region of `crop` in whole pixels of an image of `size`. */
export function getCropRectangle(crop, { width, height }) {
  const x = Math.round(crop.left * width);
  const y = Math.round(crop.top * height);
  return {
    x,
    y,
    width: Math.round(crop.right * width) - x,
    height: Math.round(crop.bottom * height) - y,
  };
}
