import { createFileName, getFilePath } from './fileDirectory';
import { DEFAULT_JPEG_QUALITY } from './imageSize';
import { loadUprightImage, resizeImage } from './uprightImage';

async function storeJpeg(image, quality = DEFAULT_JPEG_QUALITY) {
  const fileName = await createFileName();
  await image.saveToFileAsync(
    getFilePath(fileName),
    'jpg',
    Math.round(quality * 100),
  );
  return { fileName, width: image.width, height: image.height };
}

/** @type {import('./types').Images} */
export const images = {
  async getImageSize(fileName) {
    const { width, height } = await loadUprightImage(fileName);
    return { width, height };
  },

  async convertToJpeg(fileName, { maxDimension, quality } = {}) {
    return storeJpeg(await loadUprightImage(fileName, maxDimension), quality);
  },

  async cropImage(
    fileName,
    { x, y, width, height },
    { maxDimension, quality } = {},
  ) {
    const image = await loadUprightImage(fileName);
    // Android throws if the rectangle passes the image's edge by one pixel.
    const region = await image.cropAsync(
      Math.max(0, Math.round(x)),
      Math.max(0, Math.round(y)),
      Math.min(image.width, Math.round(x + width)),
      Math.min(image.height, Math.round(y + height)),
    );
    return storeJpeg(await resizeImage(region, maxDimension), quality);
  },

  async rotateImage(fileName, degrees, { quality } = {}) {
    const image = await loadUprightImage(fileName);
    return storeJpeg(await image.rotateAsync(degrees), quality);
  },
};
