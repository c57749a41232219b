import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';

/**
 * Loads a value once, when the component mounts.
 * @param {() => Promise<unknown>} loadValue
 * @returns {{value: unknown, failure: object | null}} `failure` is that of `useAsyncAction`.
 */
export function useLoadedValue(loadValue) {
  const { runAction, failure } = useAsyncAction();
  const [value, setValue] = useState();
  const startLoading = useEffectEvent(() => {
    runAction('load', async () => setValue(await loadValue()));
  });
  useEffect(() => startLoading(), []);
  return { value, failure };
}
