import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { readOrientationCorrection } from './exifOrientation';
import { getFilePath } from './fileDirectory';
import { limitImageSize } from './imageSize';

let previousLoad = Promise.resolve();

export function resizeImage(image, maxDimension) {
  const { width, height } = limitImageSize(image, maxDimension);
  return image.resizeAsync(width, height);
}

async function decodeUprightImage(fileName, maxDimension) {
  const source = await Images.loadFromFileAsync(getFilePath(fileName));
  const image = await resizeImage(source, maxDimension);
  // iOS applies the EXIF orientation when it resizes. Android never applies it.
  if (Platform.OS === 'ios') {
    return image;
  }
  const { isMirrored, degrees } = await readOrientationCorrection(fileName);
  const unmirroredImage = isMirrored
    ? await image.mirrorHorizontallyAsync()
    : image;
  return degrees === 0 ? unmirroredImage : unmirroredImage.rotateAsync(degrees);
}

/**
 * Decodes a stored file without an image cache. Loads run one at a time,
 * because a 12-megapixel photo takes 48 MB until it is resized.
 */
export function loadUprightImage(fileName, maxDimension) {
  const load = previousLoad.then(() =>
    decodeUprightImage(fileName, maxDimension),
  );
  previousLoad = load.then(
    () => {},
    () => {},
  );
  return load;
}
