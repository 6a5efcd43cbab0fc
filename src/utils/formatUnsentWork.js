import { formatCount } from './formatNumber';

/** Such as "2 files waiting to upload and 3 unsaved scan pages", or an empty string. */
export function formatUnsentWork({ fileCount = 0, pageCount, messageCount }) {
  const phrases = [
    fileCount > 0 && `${formatCount(fileCount, 'file')} waiting to upload`,
    pageCount > 0 && formatCount(pageCount, 'unsaved scan page'),
    messageCount > 0 && formatCount(messageCount, 'unsent message'),
  ].filter(Boolean);
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`
    : phrases.join('');
}
