import { View } from 'react-native';

// react-native-nitro-image with images that record their edits. Every file decodes to 4000 x 3000.
export const savedImages = [];

function createImage(width, height, edits) {
  const edit = (name, newWidth = width, newHeight = height) =>
    createImage(newWidth, newHeight, [...edits, name]);
  return {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight, edits),
    mirrorHorizontallyAsync: async () => edit('mirror'),
    rotateAsync: async degrees =>
      degrees === 180
        ? edit('rotate 180')
        : edit(`rotate ${degrees}`, height, width),
    cropAsync: async (left, top, right, bottom) =>
      edit(`crop ${[left, top, right, bottom]}`, right - left, bottom - top),
    async saveToFileAsync(path, format, quality) {
      savedImages.push({ path, format, quality, edits });
    },
  };
}

export const Images = {
  loadFromFileAsync: jest.fn(async () => createImage(4000, 3000, [])),
  loadFromEncodedImageDataAsync: jest.fn(async () => createImage(240, 320, [])),
};

export function NitroImage(props) {
  return <View testID="nitro-image" {...props} />;
}
