import { useRef } from 'react';

/** Ignores a call while the last is running: a second share sheet or file picker throws. */
export function useOneAtATime() {
  const isRunning = useRef(false);
  return async (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await work();
    } finally {
      isRunning.current = false;
    }
  };
}
