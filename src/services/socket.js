import { createEmitter } from '../utils/createEmitter';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** How long the server has to answer `auth` or `ping` before the connection counts as dead. */
export const RESPONSE_TIMEOUT_MS = 10_000;
export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export const CLOSE_SESSION_EXPIRED = 4401;
export const CLOSE_ACCESS_ENDED = 4403;

/** Exponential, between half and all of the step, so that phones do not reconnect all at once. */
export function getReconnectDelay(failureCount) {
  const step = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return step / 2 + (Math.random() * step) / 2;
}

/**
 * The connection to `/ws`, kept open between `connect` and `disconnect`. Subscribers receive each
 * server frame under its `type`, and `closed` with `{code}` when a connection ends.
 */
export function createSocket({
  url,
  getToken,
  createWebSocket = address => new WebSocket(address),
}) {
  const emitter = createEmitter();
  let webSocket = null;
  let isReady = false;
  let isEnabled = false;
  let failureCount = 0;
  // One timer is enough: it waits to reconnect, to ping, or for the server's answer.
  let timerId = null;

  function setTimer(callback, delay) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delay);
  }

  function releaseWebSocket() {
    clearTimeout(timerId);
    isReady = false;
    if (webSocket) {
      webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
      webSocket = null;
    }
  }

  function handleClose({ code } = {}) {
    releaseWebSocket();
    if (code !== CLOSE_SESSION_EXPIRED && code !== CLOSE_ACCESS_ENDED) {
      setTimer(openWebSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    }
    emitter.emit('closed', { code });
  }

  const writeFrame = frame => webSocket.send(JSON.stringify(frame));

  function sendPing() {
    writeFrame({ type: 'ping' });
    setTimer(handleClose, RESPONSE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    const frame = JSON.parse(data);
    setTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    if (frame.type === 'ready') {
      isReady = true;
      failureCount = 0;
    } else if (frame.type === 'ping') {
      writeFrame({ type: 'pong' });
    }
    emitter.emit(frame.type, frame);
  }

  function openWebSocket() {
    releaseWebSocket();
    webSocket = createWebSocket(url);
    webSocket.onopen = () => writeFrame({ type: 'auth', token: getToken() });
    webSocket.onmessage = handleMessage;
    webSocket.onclose = handleClose;
    setTimer(handleClose, RESPONSE_TIMEOUT_MS);
  }

  return {
    subscribe: emitter.subscribe,
    isReady: () => isReady,
    connect() {
      isEnabled = true;
      failureCount = 0;
      openWebSocket();
    },
    disconnect() {
      isEnabled = false;
      releaseWebSocket();
    },
    /** Replaces the connection at once. One that the system suspended can look open yet be dead. */
    reconnect() {
      if (isEnabled) {
        const wasReady = isReady;
        failureCount = 0;
        openWebSocket();
        if (wasReady) {
          emitter.emit('closed', {});
        }
      }
    },
    /** Returns false, and sends nothing, unless the socket is ready. */
    sendFrame(frame) {
      if (isReady) {
        writeFrame(frame);
      }
      return isReady;
    },
  };
}
