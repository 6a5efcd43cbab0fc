import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  createFileName,
  getFilePath,
  readText,
  removeFile,
} from './fileDirectory';
import { postForm } from './postForm';

/**
 * Uses React Native's own networking. The uploader of react-native-fs corrupts
 * non-ASCII fields and cannot be cancelled on Android.
 *
 * @param {import('./types').UploadRequest} request
 */
export function uploadFiles({ fields, parts, ...request }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  parts.forEach(({ fieldName, fileName, mimeType }) =>
    form.append(fieldName, {
      uri: `file://${getFilePath(fileName)}`,
      name: fileName,
      type: mimeType,
    }),
  );
  return postForm(form, request);
}

/** Writes the response body to `fileName` for every HTTP status, and returns the status. */
async function fetchIntoFile(fileName, { url, headers, onProgress, signal }) {
  if (signal?.aborted) {
    throw new Error('The download was aborted');
  }
  const task = ReactNativeBlobUtil.config({
    path: getFilePath(fileName),
  }).fetch('GET', url, headers);
  task.progress((loadedBytes, totalBytes) =>
    onProgress?.({ loadedBytes, totalBytes }),
  );
  signal?.addEventListener('abort', () => task.cancel());
  const response = await task;
  return response.info().status;
}

/** @param {import('./types').TransferRequest} request */
export async function downloadFile(request) {
  const fileName = await createFileName();
  let status;
  try {
    status = await fetchIntoFile(fileName, request);
    return status === 200
      ? { status, fileName, body: '' }
      : { status, fileName: null, body: await readText(fileName) };
  } finally {
    if (status !== 200) {
      await removeFile(fileName);
    }
  }
}
