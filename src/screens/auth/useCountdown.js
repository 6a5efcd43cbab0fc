import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts against a deadline, so it stays right while the user is away in their mail app. */
export function useCountdown(initialSeconds) {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const seconds = Math.ceil((deadline - Date.now()) / 1000);
      setRemainingSeconds(Math.max(0, seconds));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deadline]);

  function restartCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restartCountdown };
}
