import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadline`, in epoch milliseconds. */
export function useCountdown(deadline) {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(Math.ceil((deadline - Date.now()) / 1000), 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning
      ? setInterval(() => setTickCount((count) => count + 1), 1000)
      : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
