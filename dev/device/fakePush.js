import { createSocketPushGateway } from '../../src/services/push/socketPushGateway';

/**
 * A PushGateway whose payloads come from `emitPush`. It also forwards the
 * socket's pushes while `isSocketPushEnabled()` is true.
 */
export function createFakePush({ isSocketPushEnabled = () => true } = {}) {
  const listeners = new Set();
  let pushToken = null;

  function emitPush(payload) {
    if (pushToken !== null) {
      listeners.forEach(listener => listener(payload));
    }
  }

  function createPushGateway({ socket }) {
    const socketGateway = createSocketPushGateway({ socket });
    socketGateway.onMessage(payload => {
      if (isSocketPushEnabled()) {
        emitPush(payload);
      }
    });

    return {
      async register(token) {
        pushToken = token;
        await socketGateway.register(token);
      },

      async unregister() {
        pushToken = null;
        await socketGateway.unregister();
      },

      onMessage(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }

  return { createPushGateway, emitPush, getPushToken: () => pushToken };
}
