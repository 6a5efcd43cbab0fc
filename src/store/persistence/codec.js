import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

const createCipher = managedNonce(xchacha20poly1305);

// Without a JIT, inflating a byte costs far less than decrypting one, so compression speeds up launch.
const DEFLATE_OPTIONS = { level: 4, mem: 4 };

// ASCII needs no UTF-8 decoding, which without TextDecoder would cost more than all other steps.
const AS_SINGLE_BYTES = true;

function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** ASCII-only JSON, then deflate, then XChaCha20-Poly1305 with a random nonce, then base64. */
export function encryptValue(value, encryptionKey) {
  const bytes = deflateSync(strToU8(stringifyAsAscii(value)), DEFLATE_OPTIONS);
  return fromByteArray(createCipher(encryptionKey).encrypt(bytes));
}

/** Throws if `text` was altered or was encrypted with another key. */
export function decryptValue(text, encryptionKey) {
  const bytes = createCipher(encryptionKey).decrypt(toByteArray(text));
  return JSON.parse(strFromU8(inflateSync(bytes), AS_SINGLE_BYTES));
}
