import { useCallback, useLayoutEffect, useRef } from 'react';

/** A lasting function that calls the latest `handler`, for timers and queues. */
export function useLatest(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current?.(...values), []);
}
