import { getCropRectangle } from '../../utils/cropGeometry';

/** 30 pages take at most 24 MB, which leaves room for the PDF's structure under the 25 MB limit. */
export const MAX_PAGE_BYTES = 800_000;

// The first encoding that fits is used. 2200 pixels are 200 dpi on a letter page. Text survives
// compression better than downscaling, so the quality falls first.
const ENCODINGS = [
  { maxDimension: 2200, quality: 0.8 },
  { maxDimension: 2200, quality: 0.6 },
  { maxDimension: 2200, quality: 0.4 },
  { maxDimension: 1800, quality: 0.4 },
  { maxDimension: 1400, quality: 0.4 },
  { maxDimension: 1100, quality: 0.3 },
];
const INTERMEDIATE_QUALITY = 0.95;
const THUMBNAIL_OPTIONS = { maxDimension: 320, quality: 0.7 };

async function encodePage(
  { images, files },
  { source, crop, rotation },
  { maxDimension, quality },
) {
  const cropped = await images.cropImage(
    source.fileName,
    getCropRectangle(crop, source),
    { maxDimension, quality: rotation === 0 ? quality : INTERMEDIATE_QUALITY },
  );
  if (rotation === 0) {
    return cropped;
  }
  try {
    return await images.rotateImage(cropped.fileName, rotation, { quality });
  } finally {
    await files.removeFile(cropped.fileName);
  }
}

async function encodeWithinBudget(device, page) {
  for (const encoding of ENCODINGS) {
    const image = await encodePage(device, page, encoding);
    const sizeBytes = await device.files.getFileSize(image.fileName);
    if (sizeBytes <= MAX_PAGE_BYTES) {
      return { ...image, sizeBytes };
    }
    await device.files.removeFile(image.fileName);
  }
  throw new Error(`Every encoding exceeds MAX_PAGE_BYTES=${MAX_PAGE_BYTES}`);
}

/**
 * Returns `page` with a new `output` of at most MAX_PAGE_BYTES and its `thumbnail`, made from its
 * `source`, `crop` and `rotation`. Leaves no other new file.
 *
 * @returns {Promise<import('./scansSlice').ScanPage>}
 */
export async function renderPage(device, page) {
  const output = await encodeWithinBudget(device, page);
  try {
    const thumbnail = await device.images.convertToJpeg(
      output.fileName,
      THUMBNAIL_OPTIONS,
    );
    return { ...page, output, thumbnail };
  } catch (error) {
    await device.files.removeFile(output.fileName);
    throw error;
  }
}
