import { useEffect, useState } from 'react';

/** Returns the remaining seconds and a function that restarts the countdown. */
export function useCountdown(initialSeconds) {
  const [endTime, setEndTime] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  // Timers pause in the background, so each tick reads the clock instead of subtracting one.
  useEffect(() => {
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endTime - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [endTime]);

  function restartCountdown(seconds) {
    setEndTime(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, restartCountdown];
}
