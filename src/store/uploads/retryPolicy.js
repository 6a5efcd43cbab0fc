export const MAX_UPLOAD_ATTEMPTS = 20;

/** The last delay repeats. */
const RETRY_DELAYS_MS = [5_000, 30_000, 2 * 60_000, 10 * 60_000];
const TRANSIENT_CLIENT_STATUSES = [401, 408, 425, 429];

/** Failures that are about the file itself, so that sending it again cannot help. */
const FILE_FAILURE_CODES = [
  'payload_too_large',
  'image_too_large',
  'unsupported_media_type',
  'too_many_pages',
  'file_missing',
];

export const canRetryFailure = code => !FILE_FAILURE_CODES.includes(code);

export function getRetryDelay(attemptCount) {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
}

/** Returns the code of a failure that ends an upload at once, or null if `error` may be temporary. */
export function getPermanentFailureCode({ code, status }) {
  if (FILE_FAILURE_CODES.includes(code)) {
    return code;
  }
  if (code === 'not_found') {
    return 'referral_unavailable';
  }
  // A proxy's refusal has a status but no code.
  if (status === 413) {
    return 'payload_too_large';
  }
  if (status === 415) {
    return 'unsupported_media_type';
  }
  const isClientError = status >= 400 && status < 500;
  return isClientError && !TRANSIENT_CLIENT_STATUSES.includes(status)
    ? 'upload_refused'
    : null;
}
