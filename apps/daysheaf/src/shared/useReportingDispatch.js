import { showToast } from '@daysheaf/ui';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { describeFailure } from './describeFailure.js';

/**
 * @returns {(thunk: Function) => Promise<boolean>} A dispatch function that shows a failure as a
 *   toast and resolves to whether the thunk succeeded.
 */
export function useReportingDispatch() {
  const dispatch = useDispatch();
  const { logger } = useServices();
  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        logger.warn('actionFailed', error);
        showToast({ message: describeFailure(error), isError: true });
        return false;
      }
    },
    [dispatch, logger],
  );
}
