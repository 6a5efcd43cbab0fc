/** A failed request. `code` is the server's error code, or one of the client codes below. */
export class ApiError extends Error {
  /** @param {{code: string, status?: number | null, details?: object}} fields */
  constructor({ code, status = null, details = {} }) {
    super(`Request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export const NETWORK_ERROR = 'network_error';
export const TIMEOUT = 'timeout';
/** The caller aborted the request, or the session ended while it was in flight. */
export const CANCELED = 'canceled';

/** A proxy's error page has no `code`, so the status stands in for it. */
export function buildResponseError({ status, data }) {
  if (data?.code) {
    return new ApiError({ code: data.code, status, details: data });
  }
  return new ApiError({
    code: status >= 500 ? 'service_unavailable' : 'unexpected_response',
    status,
  });
}

/** Whether `error` suggests that the server, not the request, is the problem. */
export function isConnectionError(error) {
  return [NETWORK_ERROR, TIMEOUT, 'service_unavailable'].includes(error.code);
}

/** A `catch` handler for requests that a later refresh repeats. Programming errors still throw. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}
