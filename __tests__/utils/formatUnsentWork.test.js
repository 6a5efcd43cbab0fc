import { formatUnsentWork } from '../../src/utils/formatUnsentWork';

test.each([
  [0, 0, 0, ''],
  [0, 0, 1, '1 unsent message'],
  [0, 3, 2, '3 unsaved scan pages and 2 unsent messages'],
  [
    2,
    1,
    1,
    '2 files waiting to upload, 1 unsaved scan page and 1 unsent message',
  ],
])(
  '%i files, %i pages and %i messages are "%s"',
  (fileCount, pageCount, messageCount, expectedText) => {
    expect(formatUnsentWork({ fileCount, pageCount, messageCount })).toBe(
      expectedText,
    );
  },
);
