import { useState } from 'react';

/** Counts how often `visible` became true. As a `key`, it gives a sheet's form new state on each opening. */
export function useOpenCount(visible) {
  const [wasVisible, setWasVisible] = useState(visible);
  const [openCount, setOpenCount] = useState(visible ? 1 : 0);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    setOpenCount(visible ? openCount + 1 : openCount);
  }
  return openCount;
}
