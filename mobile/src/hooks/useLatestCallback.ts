import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function that never changes and calls the most recent `callback`. */
export function useLatestCallback(callback: () => void): () => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback(() => latest.current(), []);
}
