import { ServiceError } from '@daysheaf/core';
import { selectNoteKeys } from './noteKeySelectors.js';
import { countAttempt, resetAttempts } from './passcodeAttempts.js';

/** @typedef {{id: string, secret: Uint8Array}} NoteKey It must never be stored or dispatched. */

// `getWrap` resolves to the `envelope` of a record and the `wrappingKey` to try on it.
function openKeys({ keyIds, failureReason, getWrap }) {
  return async (dispatch, getState) => {
    const encryption = await import('@daysheaf/core/encryption');
    async function unwrapRecords(records) {
      const keys = [];
      for (const record of records) {
        const { envelope, wrappingKey } = await getWrap(record, encryption);
        const secret = encryption.unwrapSecret(envelope, {
          wrappingKey,
          publicKey: record.publicKey,
        });
        if (secret) keys.push({ id: record.id, secret });
      }
      return keys;
    }

    const records = selectNoteKeys(getState());
    const keys = await unwrapRecords(records.filter(({ id }) => keyIds.includes(id)));
    if (keys.length === 0) throw new ServiceError(failureReason, 'No key of keyIds was opened.');
    await dispatch(resetAttempts());
    const otherRecords = records.filter(({ id, isRetired }) => !isRetired && !keyIds.includes(id));
    return [...keys, ...(await unwrapRecords(otherRecords))];
  };
}

/**
 * Opens those of `keyIds` that have this passcode, and then the other active keys that have it.
 * @param {{passcode: string, keyIds: string[], onProgress?: (fraction: number) => void}} request
 * @returns {Function} A thunk that resolves to `NoteKey[]`. It rejects with `wrongPasscode` if none
 *   of `keyIds` opens, and with `rateLimited` during the delay that follows.
 */
export function openKeysWithPasscode({ passcode, keyIds, onProgress }) {
  return async (dispatch) => {
    const wrappingKeys = {};
    async function getWrap({ passcodeWrap }, { derivePasscodeKey }) {
      const { envelope, salt } = passcodeWrap;
      wrappingKeys[salt] ??= await derivePasscodeKey(passcode, passcodeWrap, onProgress);
      return { envelope, wrappingKey: wrappingKeys[salt] };
    }
    await dispatch(countAttempt());
    return dispatch(openKeys({ keyIds, failureReason: 'wrongPasscode', getWrap }));
  };
}

/**
 * Like `openKeysWithPasscode`, without a delay.
 * @param {{recoveryCode: string, keyIds: string[]}} request
 * @returns {Function} A thunk that rejects with `wrongRecoveryCode`.
 */
export function openKeysWithRecoveryCode({ recoveryCode, keyIds }) {
  const getWrap = ({ recoveryWrap }, { deriveRecoveryKey }) => ({
    envelope: recoveryWrap,
    wrappingKey: deriveRecoveryKey(recoveryCode),
  });
  return openKeys({ keyIds, failureReason: 'wrongRecoveryCode', getWrap });
}
