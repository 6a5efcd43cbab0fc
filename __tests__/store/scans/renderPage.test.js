import { createTestDevice } from '../../../dev/device/createTestDevice';
import { MAX_UPLOAD_BYTES } from '../../../src/constants/documentLimits';
import {
  MAX_PAGE_BYTES,
  renderPage,
} from '../../../src/store/scans/renderPage';
import { MAX_SCAN_PAGES } from '../../../src/store/scans/scansSlice';
import { FULL_CROP } from '../../../src/utils/cropGeometry';

let device;

beforeEach(() => {
  device = createTestDevice();
});

const buildPage = overrides => ({
  source: { fileName: device.controls.addFile(), width: 3000, height: 4000 },
  crop: FULL_CROP,
  rotation: 0,
  ...overrides,
});

function setOversizedEncodingCount(encodingCount) {
  const getFileSize = jest.spyOn(device.files, 'getFileSize');
  for (let index = 0; index < encodingCount; index += 1) {
    getFileSize.mockResolvedValueOnce(MAX_PAGE_BYTES + 1);
  }
}

test('a full scan fits in one upload', () => {
  expect(MAX_SCAN_PAGES * MAX_PAGE_BYTES).toBeLessThan(MAX_UPLOAD_BYTES);
});

test.each([
  [0, 2200],
  [2, 2200],
  [3, 1800],
  [5, 1100],
])(
  'after %i oversized encodings, a page is %i pixels high',
  async (encodingCount, expectedHeight) => {
    setOversizedEncodingCount(encodingCount);

    const { output } = await renderPage(device, buildPage());

    expect(output).toMatchObject({ height: expectedHeight, sizeBytes: 1000 });
  },
);

test('crops before it rotates', async () => {
  const crop = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  const { output } = await renderPage(
    device,
    buildPage({ crop, rotation: 90 }),
  );

  expect(output).toMatchObject({ width: 1000, height: 1500 });
});

test('deletes every intermediate file', async () => {
  setOversizedEncodingCount(3);

  const { source, output, thumbnail } = await renderPage(
    device,
    buildPage({ rotation: 90 }),
  );

  expect(await device.files.listFileNames()).toEqual([
    source.fileName,
    output.fileName,
    thumbnail.fileName,
  ]);
});

test.each(['rotateImage', 'convertToJpeg'])(
  'leaves no new file when %s fails',
  async methodName => {
    jest
      .spyOn(device.images, methodName)
      .mockRejectedValue(new Error('ENOSPC'));
    const page = buildPage({ rotation: 90 });

    await expect(renderPage(device, page)).rejects.toThrow('ENOSPC');

    expect(await device.files.listFileNames()).toEqual([page.source.fileName]);
  },
);

test('rejects a page that no encoding fits in the budget', async () => {
  jest.spyOn(device.files, 'getFileSize').mockResolvedValue(MAX_PAGE_BYTES + 1);

  await expect(renderPage(device, buildPage())).rejects.toThrow(
    'MAX_PAGE_BYTES',
  );
});
