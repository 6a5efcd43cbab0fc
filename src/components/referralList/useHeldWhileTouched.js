import { useCallback, useEffect, useRef, useState } from 'react';

/** Lets a tap or a swipe finish, and its row settle, before the rows move. */
export const RELEASE_DELAY_MS = 350;

/** Returns `value`, but keeps returning the same one from `onTouchChange(true)` until the touch ends. */
export function useHeldWhileTouched(value) {
  const [isTouched, setIsTouched] = useState(false);
  const [heldValue, setHeldValue] = useState(value);
  const timerRef = useRef(null);
  if (!isTouched && heldValue !== value) {
    setHeldValue(value);
  }

  const onTouchChange = useCallback(isTouchDown => {
    clearTimeout(timerRef.current);
    if (isTouchDown) {
      setIsTouched(true);
    } else {
      timerRef.current = setTimeout(
        () => setIsTouched(false),
        RELEASE_DELAY_MS,
      );
    }
  }, []);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return [heldValue, onTouchChange];
}
