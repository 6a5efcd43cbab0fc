import { storeBlob } from './files';

const IMAGE_TYPES = 'image/jpeg,image/png,.heic,.heif';

async function pickWithFileInput(accept) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, hidden: true, accept });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  return Promise.all(
    [...input.files].map(async file => ({
      fileName: await storeBlob(file),
      originalName: file.name,
    })),
  );
}

/** @type {import('../../../src/device/types').Pickers} */
export const pickers = {
  pickPhotos: () => pickWithFileInput(IMAGE_TYPES),
  pickFiles: () => pickWithFileInput(`application/pdf,${IMAGE_TYPES}`),
};
