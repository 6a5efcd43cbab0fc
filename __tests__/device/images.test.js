import { Platform } from 'react-native';
import { getFilePath } from '../../src/device/fileDirectory';
import { images } from '../../src/device/images';
import { contentByPath } from './mocks/fs';
import { Images, savedImages } from './mocks/nitroImage';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fs'));
jest.mock('react-native-nitro-image', () => require('./mocks/nitroImage'));

/** Stores a JPEG that consists of one EXIF segment with the Orientation tag. */
function storePhoto(orientation) {
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  const tiff = `MM\0*\0\0\0\x08\0\x01${entry}\0\0\0\0`;
  contentByPath.set(
    getFilePath('photo'),
    `\xff\xd8\xff\xe1\0\x22Exif\0\0${tiff}\xff\xd9`,
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  storePhoto(1);
});

test.each([
  [1, []],
  [2, ['mirror']],
  [3, ['rotate 180']],
  [4, ['mirror', 'rotate 180']],
  [5, ['mirror', 'rotate 270']],
  [6, ['rotate 90']],
  [7, ['mirror', 'rotate 90']],
  [8, ['rotate 270']],
])(
  'corrects EXIF orientation %i on Android',
  async (orientation, expectedEdits) => {
    storePhoto(orientation);

    await images.convertToJpeg('photo');

    expect(savedImages.at(-1).edits).toEqual(expectedEdits);
  },
);

test('leaves the EXIF orientation to the system on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  storePhoto(6);

  await images.convertToJpeg('photo');

  expect(savedImages.at(-1).edits).toEqual([]);
});

test('returns the upright size', async () => {
  storePhoto(6);

  expect(await images.getImageSize('photo')).toEqual({
    width: 3000,
    height: 4000,
  });
});

test.each([
  [2000, { width: 2000, height: 1500 }],
  [8000, { width: 4000, height: 3000 }],
])('maxDimension %i gives the size %j', async (maxDimension, expectedSize) => {
  expect(await images.convertToJpeg('photo', { maxDimension })).toMatchObject(
    expectedSize,
  );
});

test('saves a JPEG with the quality as a percentage', async () => {
  const { fileName } = await images.convertToJpeg('photo', { quality: 0.7 });

  expect(savedImages.at(-1)).toMatchObject({
    path: getFilePath(fileName),
    format: 'jpg',
    quality: 70,
  });
});

test('crops after making the image upright', async () => {
  storePhoto(6);

  await images.cropImage('photo', { x: 10, y: 20, width: 100, height: 200 });

  expect(savedImages.at(-1).edits).toEqual(['rotate 90', 'crop 10,20,110,220']);
});

test('limits a crop to the image', async () => {
  await images.cropImage('photo', {
    x: -1,
    y: 0.4,
    width: 4002,
    height: 3000.4,
  });

  expect(savedImages.at(-1).edits).toEqual(['crop 0,0,4000,3000']);
});

test('a rotation by 90 degrees swaps width and height', async () => {
  expect(await images.rotateImage('photo', 90)).toMatchObject({
    width: 3000,
    height: 4000,
  });
});

test('an unreadable image does not block the next one', async () => {
  Images.loadFromFileAsync.mockRejectedValueOnce(new Error('unreadable'));

  const results = await Promise.allSettled([
    images.getImageSize('corrupt'),
    images.getImageSize('photo'),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
