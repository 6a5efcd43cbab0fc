import { AxiosError } from 'axios';

import { createApiClient, REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { getAllPages } from '../../src/api/getAllPages';
import { CONFIG } from '../support/createTestRuntime';
import { buildPage } from '../support/factories';
import { createFakeServer } from '../support/fakeServer';

let server;

function createClient(adapter = server.httpAdapter) {
  const client = createApiClient({ baseUrl: CONFIG.apiUrl, adapter });
  client.setToken('token');
  return client;
}

beforeEach(() => {
  server = createFakeServer();
});

test('sends the token', async () => {
  server.setResponse('GET /me', {});

  await createClient().get('/me');

  expect(server.getRequests('GET /me')[0].headers.Authorization).toBe(
    'Bearer token',
  );
});

test('marks a background request', async () => {
  server.setResponse('GET /me', {});

  await createClient().get('/me', { isBackground: true });

  expect(server.getRequests('GET /me')[0].headers).toMatchObject({
    'X-Background-Request': 'true',
  });
});

test("rejects with the server's code and fields", async () => {
  const body = { code: 'invalid_code', attemptsRemaining: 4 };
  server.setError('POST /auth/verify', 400, body);

  await expect(createClient().post('/auth/verify', {})).rejects.toMatchObject({
    code: 'invalid_code',
    status: 400,
    details: body,
  });
});

test("treats a proxy's error page as an outage", async () => {
  server.setError('GET /me', 502, '<html>Bad Gateway</html>');

  await expect(createClient().get('/me')).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

test('gives every request a timeout of 20 s', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {} });

  await createClient(adapter).get('/me');

  expect(adapter.mock.calls[0][0].timeout).toBe(20_000);
});

test('reports a timeout by its own code', async () => {
  const error = new AxiosError(`${REQUEST_TIMEOUT_MS} ms`, 'ETIMEDOUT');
  const client = createClient(() => Promise.reject(error));

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'timeout' });
});

test('discards a response that arrives after the token changed', async () => {
  const client = createClient();
  const transportIgnoringAbort = async () => ({ status: 200, data: 'secret' });

  const request = client.sendRequest('/me', transportIgnoringAbort);
  client.setToken(null);

  await expect(request).rejects.toMatchObject({ code: 'canceled' });
});

test('sends nothing without a token', async () => {
  const client = createClient();
  client.setToken(null);

  await client.get('/me').catch(() => {});

  expect(server.getRequests('GET /me')).toEqual([]);
});

test('getAllPages follows the cursor to the end', async () => {
  const pages = { first: buildPage([1], 'second'), second: buildPage([2]) };
  server.setResponse('GET /members', ({ params: { cursor = 'first' } }) =>
    Promise.resolve(pages[cursor]),
  );

  expect(await getAllPages(createClient(), '/members')).toEqual([1, 2]);
});
