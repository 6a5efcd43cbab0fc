const pendingResolvers = new Set();
let isYieldEnabled = true;

/** Lets touches and rendering run between two parts of a long computation. */
export async function yieldToEventLoop() {
  if (isYieldEnabled) {
    await new Promise(resolve => {
      pendingResolvers.add(resolve);
      setTimeout(() => {
        pendingResolvers.delete(resolve);
        resolve();
      }, 0);
    });
  }
}

/** For times when timers do not run. Disabling also ends the yields that are waiting for one. */
export function setYieldEnabled(isEnabled) {
  isYieldEnabled = isEnabled;
  if (!isEnabled) {
    pendingResolvers.forEach(resolve => resolve());
  }
}
