import fc from 'fast-check';

import {
  appendOutbox,
  hasOlderMessages,
  isThreadLoaded,
  MAX_STORED_JSON_LENGTH,
  mergeMessages,
  mergePage,
  selectStoredThread,
  UNLOADED_THREAD,
} from '../../../src/store/chat/thread';
import {
  buildMessage,
  buildMessagePage,
  buildMessages,
  listSequences,
} from '../../support/chat';

const MESSAGES = buildMessages(1, 30);
const PAGE_SIZE = 4;

const getSequences = thread => thread.messages.map(item => item.sequence);

const fetchItems = (params, messageCount = MESSAGES.length) =>
  buildMessagePage(MESSAGES.slice(0, messageCount), {
    limit: PAGE_SIZE,
    ...params,
  }).items;

/** Pages forward and then backward from wherever `thread` says that it stands. */
function fetchRemainingPages(initialThread) {
  let thread = isThreadLoaded(initialThread)
    ? initialThread
    : mergePage(initialThread, fetchItems({}));
  while (thread.syncedSequence < MESSAGES.length) {
    thread = mergePage(thread, fetchItems({ since: thread.syncedSequence }));
  }
  while (hasOlderMessages(thread)) {
    const before = thread.messages[0].sequence;
    thread = mergePage(thread, fetchItems({ before }));
  }
  return thread;
}

const sequenceArbitrary = fc.integer({ min: 1, max: MESSAGES.length });
const pageStep = (params, messageCount) => thread =>
  mergePage(thread, fetchItems(params, messageCount));

// Each step is a live event, a page of any age, or a restart that keeps only the stored part.
const stepArbitrary = fc.oneof(
  sequenceArbitrary.map(
    sequence => thread => mergeMessages(thread, [MESSAGES[sequence - 1]]),
  ),
  fc.nat(MESSAGES.length).map(messageCount => pageStep({}, messageCount)),
  sequenceArbitrary.map(since => pageStep({ since })),
  sequenceArbitrary.map(before => pageStep({ before })),
  fc.constant(selectStoredThread),
);

test('any interleaving of pages and live events converges on a fresh fetch', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40 }), steps => {
      const thread = steps.reduce(
        (state, step) => step(state),
        UNLOADED_THREAD,
      );

      expect(fetchRemainingPages(thread)).toEqual(
        mergePage(UNLOADED_THREAD, MESSAGES),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('resumes before a message that overtook another', () => {
  const thread = mergePage(UNLOADED_THREAD, buildMessages(1, 2));

  expect(mergeMessages(thread, [buildMessage(4)]).syncedSequence).toBe(2);
});

test('returns the same thread for repeated messages', () => {
  const thread = mergePage(UNLOADED_THREAD, buildMessages(1, 2));

  expect(mergePage(thread, buildMessages(1, 2))).toBe(thread);
});

test('stores the latest 50 messages', () => {
  const thread = mergePage(UNLOADED_THREAD, buildMessages(1, 120));

  expect(getSequences(selectStoredThread(thread))).toEqual(
    listSequences(71, 120),
  );
});

test('stores fewer messages when they are long', () => {
  const text = 'a'.repeat(2000);
  const messages = MESSAGES.map(message => ({ ...message, text }));

  const stored = selectStoredThread(mergePage(UNLOADED_THREAD, messages));

  expect(JSON.stringify(stored.messages).length).toBeLessThan(
    MAX_STORED_JSON_LENGTH,
  );
  expect(getSequences(stored).pop()).toBe(30);
});

test('lists a message once when it is also in the outbox', () => {
  const outbox = [{ clientId: MESSAGES[0].clientId }];

  expect(appendOutbox(MESSAGES, outbox)).toEqual(MESSAGES);
});
