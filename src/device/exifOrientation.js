import ExifReader from 'exifreader';
import { getFileSize, readFirstBytes } from './fileDirectory';

const JPEG_HEADER_BYTE_COUNT = 128 * 1024;
const UPRIGHT = { isMirrored: false, degrees: 0 };

// For each value of the Orientation tag: mirror first, then rotate clockwise.
const CORRECTION_BY_ORIENTATION = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

/** JPEG stores EXIF in its header. HEIC, which has an "ftyp" box, may store it anywhere. */
async function readExifBytes(fileName) {
  const header = await readFirstBytes(fileName, JPEG_HEADER_BYTE_COUNT);
  const isHeic = String.fromCharCode(...header.subarray(4, 8)) === 'ftyp';
  return isHeic
    ? readFirstBytes(fileName, await getFileSize(fileName))
    : header;
}

/** Returns the transform that makes the image's stored pixels upright. */
export async function readOrientationCorrection(fileName) {
  const { buffer } = await readExifBytes(fileName);
  const tags = ExifReader.load(buffer, {
    includeTags: { exif: ['Orientation'] },
  });
  return CORRECTION_BY_ORIENTATION[tags.Orientation?.value] ?? UPRIGHT;
}
