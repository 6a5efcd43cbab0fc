import {
  DEFAULT_JPEG_QUALITY,
  limitImageSize,
} from '../../../src/device/imageSize';
import { readBlob, storeBlob } from './files';

/** createImageBitmap applies the EXIF orientation. */
async function loadBitmap(fileName) {
  return createImageBitmap(await readBlob(fileName));
}

/** Calls `draw` with a white 2D context of `size` and stores the result. */
export async function storeJpeg(size, draw, quality = DEFAULT_JPEG_QUALITY) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { fileName: await storeBlob(blob), ...size };
}

function storeRegion(bitmap, rectangle, { maxDimension, quality } = {}) {
  const { x = 0, y = 0, width, height } = rectangle;
  const size = limitImageSize(rectangle, maxDimension);
  return storeJpeg(
    size,
    context =>
      context.drawImage(
        bitmap,
        x,
        y,
        width,
        height,
        0,
        0,
        size.width,
        size.height,
      ),
    quality,
  );
}

/** @type {import('../../../src/device/types').Images} */
export const images = {
  async getImageSize(fileName) {
    const { width, height } = await loadBitmap(fileName);
    return { width, height };
  },

  async convertToJpeg(fileName, options) {
    const bitmap = await loadBitmap(fileName);
    return storeRegion(bitmap, bitmap, options);
  },

  async cropImage(fileName, rectangle, options) {
    return storeRegion(await loadBitmap(fileName), rectangle, options);
  },

  async rotateImage(fileName, degrees, { quality } = {}) {
    const bitmap = await loadBitmap(fileName);
    const { width, height } = bitmap;
    const size =
      degrees === 180 ? { width, height } : { width: height, height: width };
    return storeJpeg(
      size,
      context => {
        context.translate(size.width / 2, size.height / 2);
        context.rotate((degrees * Math.PI) / 180);
        context.drawImage(bitmap, -width / 2, -height / 2);
      },
      quality,
    );
  },
};
