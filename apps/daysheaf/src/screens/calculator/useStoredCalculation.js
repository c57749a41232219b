import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { storedCalculation } from './storedValues.js';

const SAVE_DELAY_MS = 500;

/** Like `useState`. The calculation is stored once typing pauses or the app leaves the screen. */
export function useStoredCalculation() {
  const store = useStore();
  const dispatch = useReportingDispatch();
  const { appLifecycle } = useServices();
  const [initialCalculation] = useState(() => storedCalculation.select(store.getState()));
  const [calculation, setCalculation] = useState(initialCalculation);
  const [savedCalculation, setSavedCalculation] = useState(initialCalculation);

  useEffect(() => {
    // An idle tab must not overwrite what another tab has stored.
    if (calculation === savedCalculation) return undefined;
    const saveCalculation = () => {
      const { tokens, source } = calculation;
      setSavedCalculation(calculation);
      dispatch(storedCalculation.update(() => ({ tokens, source })));
    };
    const timeoutId = setTimeout(saveCalculation, SAVE_DELAY_MS);
    const unsubscribe = appLifecycle.subscribe(saveCalculation);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [calculation, savedCalculation, appLifecycle, dispatch]);

  return [calculation, setCalculation];
}
