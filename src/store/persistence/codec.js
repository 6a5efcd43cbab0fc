import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

const createCipher = managedNonce(xchacha20poly1305);

// Without a JIT, inflating a byte costs far less than decrypting one, so compression speeds up launch.
const DEFLATE_OPTIONS = { level: 1, mem: 4 };

/** JSON, then deflate, then XChaCha20-Poly1305 with a random nonce, then base64. */
export function encryptValue(value, encryptionKey) {
  const bytes = deflateSync(strToU8(JSON.stringify(value)), DEFLATE_OPTIONS);
  return fromByteArray(createCipher(encryptionKey).encrypt(bytes));
}

/** Throws if `text` was altered or was encrypted with another key. */
export function decryptValue(text, encryptionKey) {
  const bytes = createCipher(encryptionKey).decrypt(toByteArray(text));
  return JSON.parse(strFromU8(inflateSync(bytes)));
}
