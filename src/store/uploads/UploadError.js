/** A file that the phone itself refuses or cannot send. `code` selects the user's message. */
export class UploadError extends Error {
  constructor(code, options) {
    super(`Upload refused with code=${code}`, options);
    this.name = 'UploadError';
    this.code = code;
  }
}
