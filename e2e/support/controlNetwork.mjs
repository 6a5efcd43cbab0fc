const isAppFile = url => !url.pathname.startsWith('/api/');

/** Returns airplane mode controls for `context`. Call it before a page opens a socket. */
export async function controlNetwork(context) {
  const openSockets = new Set();
  let isOffline = false;

  // A page that was reloaded offline has no loopback origin address, so Chromium would prompt.
  await context.grantPermissions(['local-network-access']);

  // Chromium's offline emulation leaves established sockets open.
  await context.routeWebSocket(/\/api\/ws$/, async socket => {
    if (isOffline) {
      await socket.close();
      return;
    }
    openSockets.add(socket).add(socket.connectToServer());
  });

  async function dropSockets() {
    const sockets = [...openSockets];
    openSockets.clear();
    await Promise.all(sockets.map(socket => socket.close()));
  }

  return {
    dropSockets,
    async goOffline() {
      isOffline = true;
      // A phone has the app's code installed, so a reload must work offline.
      await context.route(isAppFile, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
      await dropSockets();
    },
    async goOnline() {
      isOffline = false;
      await context.setOffline(false);
      await context.unroute(isAppFile);
    },
  };
}
