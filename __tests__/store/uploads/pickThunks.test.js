import { MAX_UPLOAD_BYTES } from '../../../src/constants/documentLimits';
import { pickAttachments } from '../../../src/store/uploads/pickThunks';
import { createTestRuntime } from '../../support/createTestRuntime';
import { encodeText, HEIC_BYTES, PDF_BYTES } from '../../support/documents';

let runtime;

function pickFiles(...files) {
  runtime.device.controls.setPickedFiles(files);
  return runtime.store.dispatch(pickAttachments('pickFiles'));
}

const listFileNames = () => runtime.device.files.listFileNames();

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test('takes the type from the content, not the name', async () => {
  const { accepted } = await pickFiles({
    originalName: 'orders.jpg',
    bytes: PDF_BYTES,
  });

  expect(accepted).toMatchObject([{ file: { mimeType: 'application/pdf' } }]);
});

test('replaces a HEIC with a JPEG, whatever its extension', async () => {
  const { accepted } = await pickFiles({
    originalName: 'card.jpg',
    bytes: HEIC_BYTES,
  });

  expect(accepted).toMatchObject([
    { file: { fileName: 'file-2', mimeType: 'image/jpeg' } },
  ]);
  expect(await listFileNames()).toEqual(['file-2']);
});

test('accepts exactly 25 MB', async () => {
  const { accepted } = await pickFiles({ sizeBytes: MAX_UPLOAD_BYTES });

  expect(accepted).toHaveLength(1);
});

test.each([
  ['payload_too_large', { sizeBytes: MAX_UPLOAD_BYTES + 1 }],
  ['file_type_not_accepted', { bytes: encodeText('PK\x03\x04') }],
  ['file_empty', { bytes: [], sizeBytes: 0 }],
])('refuses with %s and deletes the copy', async (code, file) => {
  const { refused } = await pickFiles(file);

  expect(refused).toMatchObject([{ error: { code } }]);
  expect(await listFileNames()).toEqual([]);
});

test('refuses a HEIC that cannot be decoded', async () => {
  jest
    .spyOn(runtime.device.images, 'convertToJpeg')
    .mockRejectedValue(new Error('Unreadable'));

  const { refused } = await pickFiles({ bytes: HEIC_BYTES });

  expect(refused).toMatchObject([
    { error: { code: 'heic_conversion_failed' } },
  ]);
});

test('a refused file does not affect the others', async () => {
  const { accepted } = await pickFiles({ sizeBytes: 0 }, { bytes: PDF_BYTES });

  expect(accepted).toHaveLength(1);
});
