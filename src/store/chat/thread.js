/**
 * @typedef {import('../../api/schema').components['schemas']['MessageResponse']} Message
 *
 * @typedef {object} Thread
 * @property {Message[]} messages Ascending. A gap is possible only after `syncedSequence`.
 * @property {number | null} syncedSequence Where catch-up resumes. Null until the first page arrives.
 */

const MAX_STORED_MESSAGE_COUNT = 50;
export const MAX_STORED_JSON_LENGTH = 50_000;

/** @type {Thread} */
export const UNLOADED_THREAD = { messages: [], syncedSequence: null };

const getLastSequence = messages =>
  messages[messages.length - 1]?.sequence ?? 0;

export const isThreadLoaded = thread => thread.syncedSequence !== null;

export const hasOlderMessages = thread => thread.messages[0]?.sequence > 1;

/** Whether a live message overtook one that has not arrived. */
export const hasGap = thread =>
  isThreadLoaded(thread) &&
  getLastSequence(thread.messages) > thread.syncedSequence;

const sortBySequence = messages =>
  [...messages].sort((left, right) => left.sequence - right.sequence);

/** Adds messages in any order and with any repeats. Returns `thread` itself when none is new. */
export function mergeMessages(thread, messages) {
  // Stored objects win over their repeats, so that their bubbles do not re-render.
  const bySequence = new Map(
    [...messages, ...thread.messages].map(item => [item.sequence, item]),
  );
  if (bySequence.size === thread.messages.length) {
    return thread;
  }
  const merged = sortBySequence(bySequence.values());
  return isThreadLoaded(thread)
    ? buildSyncedThread(merged, thread.syncedSequence)
    : { ...thread, messages: merged };
}

/** Like `mergeMessages`, and a page has no gaps, so the first one loads the thread. */
export function mergePage(thread, messages) {
  const merged = mergeMessages(thread, messages);
  return isThreadLoaded(merged)
    ? merged
    : buildSyncedThread(merged.messages, getLastSequence(messages));
}

/** Extends the gap-free run around `anchorSequence`. Drops older strays, which paging would skip over. */
function buildSyncedThread(messages, anchorSequence) {
  const sequences = new Set(messages.map(message => message.sequence));
  let syncedSequence = anchorSequence;
  while (sequences.has(syncedSequence + 1)) {
    syncedSequence += 1;
  }
  let firstSequence = anchorSequence;
  while (sequences.has(firstSequence - 1)) {
    firstSequence -= 1;
  }
  return {
    messages: messages.filter(message => message.sequence >= firstSequence),
    syncedSequence,
  };
}

/** The part of a thread that is persisted: its latest synced messages. */
export function selectStoredThread(thread) {
  if (!isThreadLoaded(thread)) {
    return UNLOADED_THREAD;
  }
  const messages = thread.messages
    .filter(message => message.sequence <= thread.syncedSequence)
    .slice(-MAX_STORED_MESSAGE_COUNT);
  let jsonLength = JSON.stringify(messages).length;
  while (jsonLength > MAX_STORED_JSON_LENGTH) {
    jsonLength -= JSON.stringify(messages.shift()).length;
  }
  return { ...thread, messages };
}

/** An app kill between two writes can leave an acknowledged message in the outbox too. */
export function appendOutbox(messages, outbox) {
  const isUnacknowledged = ({ clientId }) =>
    !messages.some(message => message.clientId === clientId);
  return [...messages, ...outbox.filter(isUnacknowledged)];
}
