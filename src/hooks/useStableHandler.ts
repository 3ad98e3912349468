import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that keeps its identity and calls the latest `handler`, for a memoized child. */
export function useStableHandler(handler: () => void): () => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback(() => handlerRef.current(), []);
}
