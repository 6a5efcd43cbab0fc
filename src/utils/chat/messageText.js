/** In code points, as the server counts. */
export const MAX_MESSAGE_LENGTH = 2000;

/** The text as the server stores it. PostgreSQL cannot store NUL. */
export const normalizeMessageText = text => text.replaceAll('\0', '').trim();

export const getMessageLength = text => [...normalizeMessageText(text)].length;

export function isSendable(text) {
  const length = getMessageLength(text);
  return length > 0 && length <= MAX_MESSAGE_LENGTH;
}
