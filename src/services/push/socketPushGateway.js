/**
 * Delivers pushes over the app's own socket, so only while the app runs.
 * The socket is already authenticated, so `register` needs no token.
 *
 * @param {{socket: import('../../device/types').PushSocket}} options
 * @returns {import('../../device/types').PushGateway}
 */
export function createSocketPushGateway({ socket }) {
  const listeners = new Set();
  let unsubscribeFromSocket = null;

  function forwardPush({ push }) {
    // `push` is null when the user turned this notification kind off.
    if (push) {
      listeners.forEach(listener => listener(push));
    }
  }

  return {
    async register() {
      unsubscribeFromSocket ??= socket.subscribe(
        'notification.new',
        forwardPush,
      );
    },

    async unregister() {
      unsubscribeFromSocket?.();
      unsubscribeFromSocket = null;
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
