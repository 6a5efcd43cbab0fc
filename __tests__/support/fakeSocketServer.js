/** The server's end of the WebSocket connections that the app opens. */
export function createFakeSocketServer() {
  const connections = [];
  const receivedFrames = [];
  const getConnection = () => connections[connections.length - 1];

  function sendFrame(frame) {
    getConnection().onmessage?.({ data: JSON.stringify(frame) });
  }

  return {
    createWebSocket() {
      const connection = {
        isClosed: false,
        send: text => receivedFrames.push(JSON.parse(text)),
        close() {
          connection.isClosed = true;
        },
      };
      connections.push(connection);
      return connection;
    },
    /** Opens the latest connection and answers its `auth` frame. */
    acceptConnection() {
      getConnection().onopen();
      sendFrame({ type: 'ready' });
    },
    sendFrame,
    closeConnection: (code = 1006) => getConnection().onclose?.({ code }),
    getConnection,
    getConnectionCount: () => connections.length,
    getReceivedFrames: type =>
      receivedFrames.filter(frame => frame.type === type),
  };
}
