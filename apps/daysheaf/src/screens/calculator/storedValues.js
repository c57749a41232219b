import { CALCULATION_SCHEMA, EMPTY_CALCULATION, HISTORY_SCHEMA } from '@daysheaf/core/calculator';
import { defineStoredValue } from '@daysheaf/store';

export const storedHistory = defineStoredValue('calculatorHistory', [], HISTORY_SCHEMA);
export const storedCalculation = defineStoredValue(
  'calculatorInput',
  EMPTY_CALCULATION,
  CALCULATION_SCHEMA,
);
