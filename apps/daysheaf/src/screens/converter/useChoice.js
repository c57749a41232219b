import { CHOICE_SCHEMA, chooseUnit, EMPTY_CHOICE, resolveChoice } from '@daysheaf/core/converter';
import { defineStoredValue } from '@daysheaf/store';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const storedChoice = defineStoredValue('converter', EMPTY_CHOICE, CHOICE_SCHEMA);

/** @returns {object} The stored `category`, `from` and `to`, with stable functions that change them. */
export function useChoice() {
  const dispatch = useReportingDispatch();
  const actions = useMemo(() => {
    const updateChoice = (reduce) => dispatch(storedChoice.update(reduce));
    return {
      setCategory: (categoryId) => updateChoice((choice) => ({ ...choice, categoryId })),
      setUnit: (side, unit) => updateChoice((choice) => chooseUnit(choice, side, unit)),
    };
  }, [dispatch]);
  return { ...resolveChoice(useSelector(storedChoice.select)), ...actions };
}
