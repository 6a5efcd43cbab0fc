import { detectMimeType } from '../../src/utils/detectMimeType';
import { encodeText } from '../support/documents';

test.each([
  ['a PDF', '%PDF-1.7', 'application/pdf'],
  ['a PDF after leading junk', `${'x'.repeat(1024)}%PDF`, 'application/pdf'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a JPEG whose metadata mentions PDF', '\xff\xd8\xff\xe1%PDF', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['an iPhone HEIC', '\0\0\0\x18ftypheic', 'image/heic'],
  ['a generic HEIF', '\0\0\0\x18ftypmif1', 'image/heic'],
  ['an MP4 video', '\0\0\0\x18ftypmp42', null],
  ['a TIFF', 'II*\0', null],
  ['a BMP', 'BM6\0', null],
  ['no bytes', '', null],
])('detects %s', (_title, header, expectedType) => {
  expect(detectMimeType(Uint8Array.from(encodeText(header)))).toBe(
    expectedType,
  );
});
