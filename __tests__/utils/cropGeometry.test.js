import fc from 'fast-check';

import {
  fitSize,
  FULL_CROP,
  getCropRectangle,
  MIN_CROP_FRACTION,
  moveCropEdges,
  rotateCrop,
} from '../../src/utils/cropGeometry';

const EDGES = ['left', 'top', 'right', 'bottom'];
const EPSILON = 1e-9;

const distance = fc.double({ min: -2, max: 2, noNaN: true });
const offset = fc.record({ x: distance, y: distance });
const drag = fc.record({ edges: fc.subarray(EDGES), offset });
const draggedCrop = fc
  .array(drag, { maxLength: 8 })
  .map(drags =>
    drags.reduce(
      (crop, step) => moveCropEdges(crop, step.edges, step.offset),
      FULL_CROP,
    ),
  );
const length = fc.integer({ min: 20, max: 9000 });
const size = fc.record({ width: length, height: length });
const rotation = fc.constantFrom(0, 90, 180, 270);

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 1 });

test('no sequence of drags takes a crop outside the image', () => {
  assertProperty(draggedCrop, crop => {
    expect(Math.min(...Object.values(crop))).toBeGreaterThanOrEqual(0);
    expect(Math.max(...Object.values(crop))).toBeLessThanOrEqual(1);
  });
});

test('no sequence of drags makes a crop smaller than the minimum', () => {
  assertProperty(draggedCrop, ({ left, top, right, bottom }) => {
    expect(Math.min(right - left, bottom - top)).toBeGreaterThan(
      MIN_CROP_FRACTION - EPSILON,
    );
  });
});

test('dragging a corner leaves the opposite edges in position', () => {
  assertProperty(draggedCrop, offset, (crop, dragOffset) => {
    expect(moveCropEdges(crop, ['top', 'left'], dragOffset)).toMatchObject({
      right: crop.right,
      bottom: crop.bottom,
    });
  });
});

test('dragging the whole area keeps its size', () => {
  assertProperty(draggedCrop, offset, (crop, dragOffset) => {
    const moved = moveCropEdges(crop, EDGES, dragOffset);

    expect(moved.right - moved.left).toBeCloseTo(crop.right - crop.left, 9);
    expect(moved.bottom - moved.top).toBeCloseTo(crop.bottom - crop.top, 9);
  });
});

test('a quarter turn takes the top left region to the top right', () => {
  const crop = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  expect(rotateCrop(crop, 90)).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('completing a full turn restores a crop', () => {
  assertProperty(draggedCrop, rotation, (crop, degrees) => {
    const restored = rotateCrop(rotateCrop(crop, degrees), 360 - degrees);

    EDGES.forEach(edge => expect(restored[edge]).toBeCloseTo(crop[edge], 9));
  });
});

test('a crop rectangle is not empty and lies inside the image', () => {
  assertProperty(draggedCrop, size, (crop, imageSize) => {
    const { x, y, width, height } = getCropRectangle(crop, imageSize);

    expect(Math.min(width, height)).toBeGreaterThan(0);
    expect(x + width).toBeLessThanOrEqual(imageSize.width);
    expect(y + height).toBeLessThanOrEqual(imageSize.height);
  });
});

test('a fitted size keeps its proportions', () => {
  assertProperty(size, size, (imageSize, bounds) => {
    const { width, height } = fitSize(imageSize, bounds);

    expect(width / height).toBeCloseTo(imageSize.width / imageSize.height, 6);
  });
});

test('a fitted size reaches its bounds without passing them', () => {
  assertProperty(size, size, (imageSize, bounds) => {
    const { width, height } = fitSize(imageSize, bounds);

    expect(Math.max(width / bounds.width, height / bounds.height)).toBeCloseTo(
      1,
      9,
    );
  });
});
