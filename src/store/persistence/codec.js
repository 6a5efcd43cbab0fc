import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateRaw, inflateRaw } from 'pako';

import { decodeAscii } from '../../utils/decodeAscii';

const createCipher = managedNonce(xchacha20poly1305);

// Without a JIT, inflating a byte costs far less than decrypting one, so compression speeds up launch.
const DEFLATE_OPTIONS = { level: 3 };

/** Escapes other characters, so that a launch decodes no UTF-8. */
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** ASCII-only JSON, then deflate, then XChaCha20-Poly1305 with a random nonce, then base64. */
export function encryptValue(value, encryptionKey) {
  const bytes = deflateRaw(stringifyAsAscii(value), DEFLATE_OPTIONS);
  return fromByteArray(createCipher(encryptionKey).encrypt(bytes));
}

/** Throws if `text` was altered or was encrypted with another key. */
export function decryptValue(text, encryptionKey) {
  const bytes = createCipher(encryptionKey).decrypt(toByteArray(text));
  return JSON.parse(decodeAscii(inflateRaw(bytes)));
}
