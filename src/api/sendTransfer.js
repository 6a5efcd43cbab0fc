/** A transfer may take any time, but not this long without progress. */
export const STALL_TIMEOUT_MS = 30_000;
/** After an upload's last byte, the socket's buffer still drains and the server converts the file. */
export const PROCESSING_TIMEOUT_MS = 120_000;

function buildStallError() {
  const error = new Error('The transfer made no progress within its timeout');
  return Object.assign(error, { code: 'ETIMEDOUT' });
}

async function runWithStallTimeout(transfer, request, onProgress) {
  const controller = new AbortController();
  let timeoutId;
  let isStalled = false;

  function restartTimeout(timeoutMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      isStalled = true;
      controller.abort();
    }, timeoutMs);
  }

  function handleProgress({ loadedBytes, totalBytes }) {
    const progress = totalBytes > 0 ? Math.min(1, loadedBytes / totalBytes) : 0;
    restartTimeout(progress === 1 ? PROCESSING_TIMEOUT_MS : STALL_TIMEOUT_MS);
    onProgress(progress);
  }

  request.signal.addEventListener('abort', () => controller.abort());
  restartTimeout(STALL_TIMEOUT_MS);
  try {
    return await transfer({
      ...request,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw isStalled ? buildStallError() : error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * `client.sendRequest` for a file: it rejects with `timeout` on lack of progress, not on duration.
 *
 * @param {import('./client').ApiClient} client
 * @param {string} path
 * @param {(request: import('../device/types').TransferRequest) => Promise<{status: number, data: any}>} transfer
 * @param {import('./client').RequestOptions & {onProgress: (progress: number) => void}} options `progress` is from 0 to 1.
 */
export function sendTransfer(client, path, transfer, options) {
  const { onProgress, ...requestOptions } = options;
  return client.sendRequest(
    path,
    request => runWithStallTimeout(transfer, request, onProgress),
    requestOptions,
  );
}
