/** Returns one function that calls each of `cleanups` in order. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach(cleanup => cleanup());
}
