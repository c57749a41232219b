import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { describeFailure } from './describeFailure.js';

const IDLE_STATE = { pendingName: null, failure: null };

/**
 * Runs one named asynchronous action at a time; a call made while one is pending is ignored.
 * @returns {{
 *   runAction: (name: string, action: () => Promise<unknown>) => Promise<void>,
 *   pendingName: string | null,
 *   failure: {name: string, reason?: string, details?: object, message: string,
 *     retry: () => void} | null,
 *   clearFailure: () => void,
 * }} An action that the user cancelled is not a failure.
 */
export function useAsyncAction() {
  const { logger } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isPendingRef = useRef(false);

  const runAction = async (name, action) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ pendingName: name, failure: null });
    let failure = null;
    try {
      await action();
    } catch (error) {
      if (error.reason !== 'cancelled') {
        logger.warn('actionFailed', error);
        failure = {
          name,
          reason: error.reason,
          details: error.details,
          message: describeFailure(error),
          retry: () => runAction(name, action),
        };
      }
    }
    isPendingRef.current = false;
    setState({ pendingName: null, failure });
  };

  const clearFailure = () => setState((current) => ({ ...current, failure: null }));
  return { ...state, runAction, clearFailure };
}
