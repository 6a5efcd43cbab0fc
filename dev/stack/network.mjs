import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;
const SERVER_START_TIMEOUT_MS = 120000;

export function isReachable(url) {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Binds and releases `port` (0 for any free port) and returns its number. Rejects if it is in use. */
export async function probePort(port) {
  const server = net.createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, { description, timeoutMs = 20000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

/** Waits until `url`, which the process `child` serves, responds successfully. */
export function waitForServer(child, url) {
  return waitUntil(
    () => {
      if (!child.isRunning()) {
        throw new Error(`The ${child.name} process exited during startup`);
      }
      return isReachable(url);
    },
    { description: url, timeoutMs: SERVER_START_TIMEOUT_MS },
  );
}
