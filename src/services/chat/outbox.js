import { ignoreApiError, isConnectionError, TIMEOUT } from '../../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import {
  outboxMessageChanged,
  selectAllOutboxMessages,
} from '../../store/chat/unsentSlice';
import { fetchMembers } from '../../store/membersSlice';
import { observeStore } from '../../store/observeStore';
import { combineCleanups } from '../../utils/combineCleanups';

function buildSendFrame({ clientId, referralId, text, replyTo, mentions }) {
  return {
    type: 'message.send',
    clientId,
    referralId,
    text,
    replyToId: replyTo?.id ?? null,
    mentions,
  };
}

/** Sends the outbox in order, and again on each new connection until it is acknowledged. */
export function startOutbox({ store, socket, flushStore }) {
  // One acknowledgement timeout for each attempt in progress, by clientId.
  const timerIds = new Map();
  let sendQueue = Promise.resolve();

  const getMessages = () => selectAllOutboxMessages(store.getState());
  const setErrorCode = (message, errorCode) =>
    store.dispatch(outboxMessageChanged({ message, changes: { errorCode } }));

  async function sendMessage(message, timerId) {
    // If the app were killed before the clientId is on disk, the sent text would return as a draft.
    // A full disk must not stop the message, though.
    await Promise.allSettled([flushStore()]);
    if (timerIds.get(message.clientId) === timerId) {
      socket.sendFrame(buildSendFrame(message));
    }
  }

  function startAttempt(message) {
    const timerId = setTimeout(
      () => setErrorCode(message, TIMEOUT),
      REQUEST_TIMEOUT_MS,
    );
    timerIds.set(message.clientId, timerId);
    sendQueue = sendQueue.then(() => sendMessage(message, timerId));
  }

  /** Makes the attempts in progress equal to the messages that are being sent. */
  function updateAttempts(messages) {
    const sending = messages.filter(message => message.errorCode === null);
    for (const [clientId, timerId] of timerIds) {
      if (!sending.some(message => message.clientId === clientId)) {
        clearTimeout(timerId);
        timerIds.delete(clientId);
      }
    }
    sending
      .filter(message => !timerIds.has(message.clientId))
      .forEach(startAttempt);
  }

  function resendMessages() {
    getMessages()
      .filter(message => isConnectionError({ code: message.errorCode }))
      .forEach(message => setErrorCode(message, null));
    // Restarting every attempt together keeps the outbox's order.
    updateAttempts([]);
    updateAttempts(getMessages());
  }

  function handleError({ clientId, code }) {
    const message = getMessages().find(item => item.clientId === clientId);
    if (message) {
      setErrorCode(message, code);
    }
    // Retry leaves out the mentions that the member list no longer allows.
    if (code === 'invalid_mention') {
      store
        .dispatch(fetchMembers({ isBackground: true }))
        .catch(ignoreApiError);
    }
  }

  updateAttempts(getMessages());
  return combineCleanups([
    observeStore(store, selectAllOutboxMessages, updateAttempts),
    socket.subscribe('ready', resendMessages),
    socket.subscribe('error', handleError),
    () => updateAttempts([]),
  ]);
}
