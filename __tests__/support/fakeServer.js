import { CanceledError } from 'axios';

/**
 * An axios adapter that answers from registered routes and records every request. A route that is not
 * registered fails as a network error does.
 */
export function createFakeServer() {
  const handlers = new Map();
  const requests = [];

  async function httpAdapter(config) {
    const route = `${config.method.toUpperCase()} ${new URL(config.url).pathname}`;
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    if (!handlers.has(route)) {
      throw new Error(`No handler for route=${route}`);
    }
    const aborted = new Promise((_resolve, reject) =>
      config.signal?.addEventListener('abort', () =>
        reject(new CanceledError()),
      ),
    );
    const response = await Promise.race([
      handlers.get(route)(request),
      aborted,
    ]);
    return { ...response, headers: {}, config };
  }

  return {
    httpAdapter,
    /** `route` is such as 'GET /me'. `data` is the body, or a function from the request to the body. */
    setResponse(route, data) {
      handlers.set(route, async request => ({
        status: 200,
        data: typeof data === 'function' ? await data(request) : data,
      }));
    },
    setError(route, status, data) {
      handlers.set(route, async () => ({ status, data }));
    },
    /** Leaves requests pending. Returns a function that answers them with its argument. */
    deferResponse(route) {
      let resolveResponse;
      const response = new Promise(resolve => {
        resolveResponse = data => resolve({ status: 200, data });
      });
      handlers.set(route, () => response);
      return resolveResponse;
    },
    getRequests: route => requests.filter(request => request.route === route),
  };
}
