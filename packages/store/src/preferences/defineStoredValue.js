import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { setUserPreference } from './preferenceThunks.js';
import { selectUserPreference } from './preferencesSlice.js';

/**
 * Defines a user preference with a default.
 * @template Value
 * @param {string} key
 * @param {Value} emptyValue Selected while nothing is stored or `schema` rejects the stored value.
 * @param {object} [schema] A synchronous valibot schema, whose output is selected.
 * @returns {{select: (state: object) => Value, update: (reduce: (value: Value) => Value) => Function}}
 *   `select` is memoised. The thunk of `update` changes the state synchronously, writes nothing if
 *   the value is equal, and rejects as `setUserPreference` does.
 */
export function defineStoredValue(key, emptyValue, schema) {
  const select = createSelector(
    (state) => selectUserPreference(state, key),
    (storedValue) => {
      if (!schema) return storedValue ?? emptyValue;
      const { value, issues } = schema['~standard'].validate(storedValue);
      return issues ? emptyValue : (value ?? emptyValue);
    },
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );
  const update = (reduce) => async (dispatch, getState) => {
    const value = reduce(select(getState()));
    if (!isEqual(value, select(getState()))) await dispatch(setUserPreference(key, value));
  };
  return { select, update };
}
