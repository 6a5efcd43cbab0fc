import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { waitUntil } from '../stack/network.mjs';

/** Opens an authenticated socket that records every frame it receives. */
export async function connectChatSocket({ apiUrl, token }) {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
  const frames = [];
  const sendFrame = frame => socket.send(JSON.stringify(frame));
  const waitForFrame = (isMatch, description) =>
    waitUntil(() => frames.find(isMatch), { description });

  socket.on('message', data => {
    const frame = JSON.parse(data);
    frames.push(frame);
    if (frame.type === 'ping') {
      sendFrame({ type: 'pong' });
    }
  });
  await once(socket, 'open');
  sendFrame({ type: 'auth', token });
  await waitForFrame(frame => frame.type === 'ready', 'the ready frame');

  async function sendMessage(fields) {
    const clientId = randomUUID();
    sendFrame({ type: 'message.send', clientId, ...fields });
    const response = await waitForFrame(
      frame => (frame.clientId ?? frame.message?.clientId) === clientId,
      `the acknowledgement of clientId=${clientId}`,
    );
    if (response.type === 'error') {
      throw new Error(`message.send: ${JSON.stringify(response)}`);
    }
    return response.message;
  }

  return { sendMessage, close: () => socket.close() };
}
