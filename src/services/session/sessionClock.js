import { CLOCK_ROLLBACK_TOLERANCE_MS } from '../../store/session/sessionExpiry';

/**
 * Epoch time that cannot be set back. The monotonic clock alone is not enough, because it stops while
 * an Android phone sleeps, so this follows the wall clock forward and the monotonic clock otherwise.
 */
export function createSessionClock() {
  const getOffset = () => Date.now() - performance.now();
  let largestOffset = getOffset();

  return {
    getTime() {
      largestOffset = Math.max(largestOffset, getOffset());
      return performance.now() + largestOffset;
    },
    wasSetBack: () => largestOffset - getOffset() > CLOCK_ROLLBACK_TOLERANCE_MS,
  };
}
