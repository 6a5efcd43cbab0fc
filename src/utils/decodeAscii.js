// Far below the engine's limit on a call's argument count.
const CHUNK_LENGTH = 8192;

/** One character per byte. Hermes may lack TextDecoder, and decoding UTF-8 in JavaScript is slow. */
export function decodeAscii(bytes) {
  let text = '';
  for (let index = 0; index < bytes.length; index += CHUNK_LENGTH) {
    const chunk = bytes.subarray(index, index + CHUNK_LENGTH);
    text += String.fromCharCode.apply(null, chunk);
  }
  return text;
}
