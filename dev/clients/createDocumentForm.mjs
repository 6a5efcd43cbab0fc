import { randomUUID } from 'node:crypto';

/** Returns the multipart body of a document upload. */
export function createDocumentForm({ name, type, content }) {
  const form = new FormData();
  form.set('clientId', randomUUID());
  form.set('name', name);
  form.set('type', type);
  form.set('file', new Blob([content]), name);
  return form;
}
