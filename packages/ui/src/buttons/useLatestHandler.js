import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * @param {Function} handler
 * @returns {Function} Calls the `handler` of the last render, and keeps its identity.
 */
export function useLatestHandler(handler) {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...parameters) => handlerRef.current(...parameters), []);
}
