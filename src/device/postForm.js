/**
 * Posts multipart `form` data. XMLHttpRequest is used because `fetch` reports
 * no upload progress.
 *
 * @param {FormData} form
 * @param {import('./types').TransferRequest} request
 * @returns {Promise<{status: number, body: string}>}
 */
export function postForm(form, { url, headers, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The upload was aborted'));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }

    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress?.({ loadedBytes: loaded, totalBytes: total });
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () =>
      reject(new Error('The upload received no response'));
    // iOS reports a stalled connection as a timeout even when `timeout` is 0.
    request.ontimeout = request.onerror;
    request.onabort = rejectAsAborted;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
