import { ServiceError } from '@daysheaf/core';
import { Dialog, showToast, useFormatter } from '@daysheaf/ui';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppLock } from '../context/AppLockContext.js';
import { useServices } from '../context/ServicesContext.js';
import { describeFailure } from './describeFailure.js';

/**
 * Runs the functions of screens/lock/flows, one at a time, and renders the steps that they show.
 * @param {{Frame?: Function}} [options] `Frame` takes the props of a `Dialog`.
 * @returns {{runFlow: (name: string, options?: object) => Promise<unknown>,
 *   stepView: import('react').ReactNode}} `runFlow` resolves to null if another flow is running, or
 *   after a cancellation, an unmount or a failure, which it shows.
 */
export function useLockFlow({ Frame = Dialog } = {}) {
  const { dispatch, getState } = useStore();
  const services = useServices();
  const formatter = useFormatter();
  const { loadFlows } = useAppLock();
  const [stepView, setStepView] = useState(null);
  const statusRef = useRef({ isMounted: true, isRunning: false, cancelStep: null });

  useEffect(() => {
    const status = statusRef.current;
    status.isMounted = true;
    return () => {
      status.isMounted = false;
      status.cancelStep?.();
    };
  }, []);

  const runFlow = async (name, options) => {
    const status = statusRef.current;
    if (status.isRunning) return null;
    status.isRunning = true;
    try {
      const { StepForm, ...flows } = await loadFlows();
      const showStep = (step) =>
        new Promise((resolve, reject) => {
          const cancel = () => reject(new ServiceError('cancelled', 'A step was cancelled.'));
          status.cancelStep = cancel;
          if (!status.isMounted) cancel();
          setStepView(<StepForm Frame={Frame} step={step} onDone={resolve} onCancel={cancel} />);
        });
      const flow = { dispatch, getState, services, formatter, showStep };
      const result = await flows[name](flow, options);
      return status.isMounted ? result : null;
    } catch (error) {
      if (error.reason !== 'cancelled') {
        services.logger.warn('lockFlowFailed', error);
        showToast({ message: describeFailure(error), isError: true });
      }
      return null;
    } finally {
      status.isRunning = false;
      setStepView(null);
    }
  };

  return { runFlow, stepView };
}
