import axios from 'axios';
import { createBlobDirectory } from './blobDirectory';

const directory = createBlobDirectory('files');

export async function storeBlob(blob) {
  const fileName = crypto.randomUUID();
  await directory.writeBlob(fileName, blob);
  return fileName;
}

export async function readBlob(fileName) {
  const blob = await directory.readBlob(fileName);
  if (!blob) {
    throw new Error(`fileName=${fileName} does not exist`);
  }
  return blob;
}

function sendRequest(
  { url, headers, signal, onProgress },
  progressOption,
  options,
) {
  return axios({
    url,
    headers,
    signal,
    validateStatus: null,
    [progressOption]: ({ loaded, total = 0 }) =>
      onProgress?.({ loadedBytes: loaded, totalBytes: total }),
    ...options,
  });
}

async function uploadFiles({ fields, parts, ...request }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  for (const { fieldName, fileName, mimeType } of parts) {
    const blob = await readBlob(fileName);
    form.append(fieldName, new File([blob], fileName, { type: mimeType }));
  }
  const { status, data } = await sendRequest(request, 'onUploadProgress', {
    method: 'POST',
    data: form,
    responseType: 'text',
  });
  return { status, body: data };
}

async function downloadFile(request) {
  const { status, data } = await sendRequest(request, 'onDownloadProgress', {
    responseType: 'blob',
  });
  return status === 200
    ? { status, fileName: await storeBlob(data), body: '' }
    : { status, fileName: null, body: await data.text() };
}

/** @type {import('../../../src/device/types').Files} */
export const files = {
  listFileNames: directory.listNames,
  getFileSize: async fileName => (await readBlob(fileName)).size,
  async readFirstBytes(fileName, byteCount) {
    const blob = await readBlob(fileName);
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },
  removeFile: directory.removeBlob,
  async removeAllFiles() {
    await Promise.all((await directory.listNames()).map(directory.removeBlob));
  },
  uploadFiles,
  downloadFile,
};
