import axios from 'axios';

import { createEmitter } from '../utils/createEmitter';
import { decodeAscii } from '../utils/decodeAscii';
import {
  ApiError,
  buildResponseError,
  CANCELED,
  NETWORK_ERROR,
  TIMEOUT,
} from './ApiError';
import { parseJson } from './parseJson';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} RequestOptions
 * @property {boolean} [isBackground] The user did not ask for it, so it does not extend the session.
 * @property {boolean} [isActivityReport] Reports an earlier touch, so it emits no `activity`.
 * @property {boolean} [isAnonymous] Sent without the token.
 * @property {AbortSignal} [signal]
 */

/**
 * The only path to the HTTP API. Every request resolves to the response body or rejects with an
 * ApiError. Emits `error` for a failed request that carried the token, and `activity` for a
 * successful one that extended the session.
 *
 * @param {{baseUrl: string, adapter?: import('axios').AxiosAdapter}} options
 */
export function createApiClient({ baseUrl, adapter }) {
  const http = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  const emitter = createEmitter();
  const activeControllers = new Set();
  let token = null;

  function buildHeaders({ isBackground, isAnonymous }) {
    return {
      ...(!isAnonymous && { Authorization: `Bearer ${token}` }),
      ...(isBackground && { 'X-Background-Request': 'true' }),
    };
  }

  async function sendAbortable(path, transport, options) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    activeControllers.add(controller);
    options.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await transport({
        url: `${baseUrl}${path}`,
        headers: buildHeaders(options),
        signal: controller.signal,
      });
      // A transport can finish although it was aborted; its data must not reach the store.
      if (!controller.signal.aborted) {
        return response;
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        const code = error.code === 'ETIMEDOUT' ? TIMEOUT : NETWORK_ERROR;
        throw new ApiError({ code });
      }
    } finally {
      activeControllers.delete(controller);
      options.signal?.removeEventListener('abort', abortRequest);
    }
    throw new ApiError({ code: CANCELED });
  }

  /**
   * Sends a request through `transport`, which lets file transfers use native code.
   *
   * @param {string} path
   * @param {(request: {url: string, headers: object, signal: AbortSignal}) => Promise<{status: number, data: any}>} transport
   * @param {RequestOptions} [options]
   */
  async function sendRequest(path, transport, options = {}) {
    if (options.signal?.aborted || (!token && !options.isAnonymous)) {
      throw new ApiError({ code: CANCELED });
    }
    try {
      const response = await sendAbortable(path, transport, options);
      if (response.status >= 300) {
        throw buildResponseError(response);
      }
      const { isBackground, isAnonymous, isActivityReport } = options;
      if (!isBackground && !isAnonymous && !isActivityReport) {
        emitter.emit('activity');
      }
      return response.data;
    } catch (error) {
      if (!options.isAnonymous) {
        emitter.emit('error', error);
      }
      throw error;
    }
  }

  /** @param {RequestOptions & {params?: object}} [options] */
  function sendJson(method, path, data, { params, ...options } = {}) {
    const transport = request =>
      http.request({ ...request, method, params, data });
    return sendRequest(path, transport, options);
  }

  /** Resolves to an ArrayBuffer. The body of a refusal is still JSON. */
  function getBytes(path, options) {
    async function transport(request) {
      const { status, data } = await http.request({
        ...request,
        responseType: 'arraybuffer',
      });
      return status < 300
        ? { status, data }
        : { status, data: parseJson(decodeAscii(new Uint8Array(data))) };
    }
    return sendRequest(path, transport, options);
  }

  function cancelRequests() {
    activeControllers.forEach(controller => controller.abort());
  }

  return {
    get: (path, options) => sendJson('get', path, undefined, options),
    delete: (path, options) => sendJson('delete', path, undefined, options),
    post: (path, data, options) => sendJson('post', path, data, options),
    put: (path, data, options) => sendJson('put', path, data, options),
    patch: (path, data, options) => sendJson('patch', path, data, options),
    getBytes,
    sendRequest,
    cancelRequests,
    subscribe: emitter.subscribe,
    getToken: () => token,
    /** Requests in flight belong to the previous token, so they are canceled. */
    setToken(nextToken) {
      cancelRequests();
      token = nextToken;
    },
    /** The sender outlives `setToken(null)`, for telling the server about a sign-out that is already wiped. */
    createDetachedSender() {
      const headers = buildHeaders({});
      return (method, path) =>
        http.request({ method, url: `${baseUrl}${path}`, headers });
    },
  };
}

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */
