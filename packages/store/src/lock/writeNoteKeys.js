import { PASSCODE } from '@daysheaf/config';
import { noteKeyCollection, ServiceError } from '@daysheaf/core';
import { selectHasCompletedFirstPull } from '../records/recordSelectors.js';
import { writeRecords } from '../records/recordThunks.js';
import { selectActiveNoteKeys } from './noteKeySelectors.js';
import { resetAttempts } from './passcodeAttempts.js';

/**
 * @typedef {object} Credentials
 * @property {string} [passcode]
 * @property {'android' | 'ios' | 'web'} [platform] Where `passcode` is being set.
 * @property {string} [recoveryCode] From `generateRecoveryCode`.
 * @property {(fraction: number) => void} [onProgress]
 */

const collection = noteKeyCollection.name;
const loadEncryption = () => import('@daysheaf/core/encryption');
const createUpdate = (id, fields) => ({ collection, id, fields, mustExist: true });
const createRetirement = (id) => createUpdate(id, { isRetired: true });

/** @type {(passcode: string) => boolean} */
export function hasValidPasscodeLength(passcode) {
  const { length } = [...passcode.normalize('NFC')];
  return length >= PASSCODE.minLength && length <= PASSCODE.maxLength;
}

// Resolves to a function that returns the record fields which wrap a secret by `credentials`.
async function createWrapper({ passcode, platform, recoveryCode, onProgress }, { random, clock }) {
  const hasPasscode = passcode !== undefined;
  if (hasPasscode && !hasValidPasscodeLength(passcode)) {
    const { minLength, maxLength } = PASSCODE;
    throw new ServiceError(
      'invalidArgument',
      `passcode needs ${minLength} to ${maxLength} characters.`,
    );
  }
  const { createPasscodeParameters, derivePasscodeKey, deriveRecoveryKey, wrapSecret } =
    await loadEncryption();
  const parameters = { ...createPasscodeParameters(random), setAt: clock.now(), platform };
  const passcodeKey = hasPasscode && (await derivePasscodeKey(passcode, parameters, onProgress));
  return (secret) => {
    const wrap = (wrappingKey) => wrapSecret(secret, { wrappingKey, random });
    return {
      ...(passcodeKey && {
        passcodeWrap: { ...parameters, envelope: wrap(passcodeKey) },
        isRetired: false,
      }),
      ...(recoveryCode && { recoveryWrap: wrap(deriveRecoveryKey(recoveryCode)) }),
    };
  };
}

/** @returns {Function} A thunk that resolves to a new recovery code, and stores nothing. */
export function generateRecoveryCode() {
  return async (dispatch, getState, { services }) =>
    (await loadEncryption()).createRecoveryCode(services.random);
}

/**
 * Throws `firstPullPending` if the account may have a key that this device has not seen, and
 * `passcodeExists` if it has an active one outside `replacedKeyIds`.
 * @param {object} state
 * @param {string[]} replacedKeyIds
 */
export function assertCanCreateKey(state, replacedKeyIds) {
  if (!selectHasCompletedFirstPull(state)) {
    throw new ServiceError('firstPullPending', 'The first pull has not finished.');
  }
  if (selectActiveNoteKeys(state).some(({ id }) => !replacedKeyIds.includes(id))) {
    throw new ServiceError('passcodeExists', 'An active key is not in replacedKeyIds.');
  }
}

/**
 * Creates a key, and retires those that it replaces in the same write.
 * @param {Credentials & {replacedKeyIds?: string[]}} request With a passcode and a recovery code.
 * @returns {Function} A thunk that resolves to the `NoteKey`, or rejects as `assertCanCreateKey`.
 */
export function createNoteKey({ replacedKeyIds = [], ...credentials }) {
  return async (dispatch, getState, { services }) => {
    const { getPublicKey, SECRET_BYTE_COUNT } = await loadEncryption();
    const getWraps = await createWrapper(credentials, services);
    assertCanCreateKey(getState(), replacedKeyIds);
    const id = services.idGenerator.createId();
    const secret = services.random.getBytes(SECRET_BYTE_COUNT);
    const fields = { publicKey: getPublicKey(secret), ...getWraps(secret) };
    await dispatch(resetAttempts());
    await dispatch(
      writeRecords([
        { collection, id, fields, hasNewId: true },
        ...replacedKeyIds.map(createRetirement),
      ]),
    );
    return { id, secret };
  };
}

/**
 * Replaces the passcode, the recovery code or both of open keys. A passcode reactivates a retired key.
 * @param {import('./openNoteKeys.js').NoteKey[]} keys
 * @param {Credentials} credentials
 * @returns {Function} A thunk.
 */
export function rewrapKeys(keys, credentials) {
  return async (dispatch, getState, { services }) => {
    const getWraps = await createWrapper(credentials, services);
    await dispatch(writeRecords(keys.map(({ id, secret }) => createUpdate(id, getWraps(secret)))));
  };
}

/**
 * Stops using keys for the app lock and for newly locked notes. Their wraps are kept.
 * @param {string[]} keyIds
 * @returns {Function} A thunk.
 */
export function retireKeys(keyIds) {
  return writeRecords(keyIds.map(createRetirement));
}
