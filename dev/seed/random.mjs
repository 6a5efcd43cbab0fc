import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function getFraction() {
    const digest = createHash('sha256')
      .update(`${seed}:${drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  const getInteger = (minimum, maximum) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));

  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
