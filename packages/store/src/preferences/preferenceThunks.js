import isEqual from 'fast-deep-equal';
import { getReplica } from '../runtime.js';
import { TAB_MESSAGE } from '../tabMessages.js';
import { preferencesChanged } from './preferencesSlice.js';

const KEY_PREFIX = 'preferences/';

const getScope = (runtime, owner) =>
  owner === 'device' ? runtime.deviceScope : getReplica(runtime).scope;

async function readPreferences(scope) {
  const keys = await scope.getKeys(KEY_PREFIX);
  const values = await scope.getMany(keys);
  return Object.fromEntries(
    keys.flatMap((key, index) =>
      values[index] === null ? [] : [[key.slice(KEY_PREFIX.length), JSON.parse(values[index])]],
    ),
  );
}

/**
 * Reads the preferences of one owner from storage. A value that is set during the read is kept.
 * @param {'device' | 'user'} owner
 * @returns {Function} A thunk.
 */
export function loadPreferences(owner) {
  return async (dispatch, getState, { runtime }) => {
    const valuesBefore = getState().preferences[owner];
    const storedValues = await readPreferences(getScope(runtime, owner));
    const values = getState().preferences[owner];
    const entries = Object.keys({ ...values, ...storedValues })
      .filter((key) => values[key] === valuesBefore[key])
      .filter((key) => !isEqual(values[key], storedValues[key]))
      .map((key) => [key, storedValues[key]]);
    if (entries.length > 0) dispatch(preferencesChanged({ owner, entries }));
  };
}

function setPreference(owner, key, value) {
  return async (dispatch, getState, { services, runtime }) => {
    const scope = getScope(runtime, owner);
    dispatch(preferencesChanged({ owner, entries: [[key, value]] }));
    await scope.update([], () => ({ [KEY_PREFIX + key]: JSON.stringify(value) ?? null }));
    services.tabCoordinator.broadcast({ type: TAB_MESSAGE.sessionChanged });
  };
}

/**
 * Stores a value that survives sign-out, and so must hold no user content.
 * @param {string} key
 * @param {unknown} value A JSON value, or undefined to delete.
 * @returns {Function} A thunk. If it rejects, the value lasts only until storage is next read.
 */
export function setDevicePreference(key, value) {
  return setPreference('device', key, value);
}

/**
 * Stores a value of the signed-in user that does not sync and is removed at sign-out.
 * @param {string} key
 * @param {unknown} value A JSON value, or undefined to delete.
 * @returns {Function} A thunk. If it rejects, the value lasts only until storage is next read.
 */
export function setUserPreference(key, value) {
  return setPreference('user', key, value);
}
