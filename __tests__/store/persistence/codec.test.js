import fc from 'fast-check';

import {
  decryptValue,
  encryptValue,
} from '../../../src/store/persistence/codec';

const KEY = new Uint8Array(32).fill(7);

test('any JSON value survives encryption', () => {
  const value = fc.jsonValue({ stringUnit: 'binary' });
  fc.assert(
    fc.property(value, original => {
      const restored = decryptValue(encryptValue(original, KEY), KEY);
      expect(JSON.stringify(restored)).toBe(JSON.stringify(original));
    }),
    { seed: 1 },
  );
});

test('the same value encrypts differently each time', () => {
  expect(encryptValue('Vasquez', KEY)).not.toBe(encryptValue('Vasquez', KEY));
});

test('another key cannot decrypt', () => {
  const text = encryptValue('Vasquez', KEY);

  expect(() => decryptValue(text, new Uint8Array(32))).toThrow('invalid tag');
});

test('a value of a megabyte survives encryption', () => {
  const text = 'García '.repeat(150_000);

  expect(decryptValue(encryptValue(text, KEY), KEY)).toBe(text);
});
