import { ApiError } from './ApiError';
import { parseJson } from './parseJson';
import { sendTransfer } from './sendTransfer';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Repeating the request is safe: the server stores one document for each `clientId`.
 *
 * @param {import('../store/uploads/uploadQueueSlice').Upload} upload
 * @returns {Promise<Schemas['DocumentResponse']>}
 */
export async function uploadDocument({ client, device }, upload, options) {
  const { clientId, referralId, type, name, files, isScan } = upload;
  const parts = files.map(({ fileName, mimeType }) => ({
    fieldName: isScan ? 'pages' : 'file',
    fileName,
    mimeType,
  }));

  async function sendForm(request) {
    const { status, body } = await device.files.uploadFiles({
      ...request,
      fields: { clientId, type, name },
      parts,
    });
    return { status, data: parseJson(body) };
  }

  const path = `/referrals/${referralId}/documents`;
  const storedDocument = await sendTransfer(client, path, sendForm, options);
  // A proxy can answer 200 with a page of its own, which confirms nothing.
  if (storedDocument?.clientId !== clientId) {
    throw new ApiError({ code: 'unexpected_response' });
  }
  return storedDocument;
}

/** @returns {Promise<string>} The `fileName` of a local copy, which the caller must remove. */
export async function downloadDocument(
  { client, device },
  documentId,
  options,
) {
  let storedFileName = null;

  async function receiveFile(request) {
    const { status, fileName, body } = await device.files.downloadFile(request);
    storedFileName = fileName;
    return { status, data: fileName ?? parseJson(body) };
  }

  try {
    const path = `/documents/${documentId}/file`;
    return await sendTransfer(client, path, receiveFile, options);
  } catch (error) {
    // A download can complete although its request was canceled.
    if (storedFileName) {
      await device.files.removeFile(storedFileName);
    }
    throw error;
  }
}

/** @returns {Promise<ArrayBuffer>} A JPEG. */
export const getThumbnail = (client, documentId, options) =>
  client.getBytes(`/documents/${documentId}/thumbnail`, options);

/** @returns {Promise<Schemas['DocumentResponse']>} */
export const updateDocument = (client, documentId, changes) =>
  client.patch(`/documents/${documentId}`, changes);
