import { PASSCODE } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { selectActiveNoteKeys } from '@daysheaf/store';
import { selectNoteKeys } from '@daysheaf/store/lock';
import { rememberKeys } from './deviceUnlock.js';
import { ignoreCancellation, listIds, setUpPasscode } from './steps.js';
import { confirmUser, openKeys } from './verifyUser.js';

/** Sets the account's first passcode, and resolves to its `NoteKey`. */
export async function createPasscode(flow, step) {
  const { keys } = await setUpPasscode(flow, step);
  await rememberKeys(flow, keys);
  return keys[0];
}

/** Like `createPasscode`, unrequested. Resolves to whether the user accepted. */
export async function offerPasscode(flow, { isSupported }) {
  const message = isSupported
    ? `It opens Daysheaf where your screen lock can’t, and protects your locked notes. Use at least ${PASSCODE.minLength} characters.`
    : `This device has no screen lock that Daysheaf can use, so the app stays open until you set a passcode of at least ${PASSCODE.minLength} characters.`;
  return (
    (await ignoreCancellation(createPasscode(flow, { message, cancelLabel: 'Not now' }))) !== null
  );
}

/** See `useNoteKeyRequest`. */
export async function requestNoteKey(flow, { keyId, promptMessage }) {
  const listActiveIds = () => listIds(selectActiveNoteKeys(flow.getState()));
  if (!keyId && listActiveIds().length === 0) return createPasscode(flow);
  if (keyId && !listIds(selectNoteKeys(flow.getState())).includes(keyId)) {
    throw new ServiceError('keyMissing', 'The device has no record of keyId.');
  }
  const { keys } = await openKeys(flow, { keyId, promptMessage });
  const acceptedIds = keyId ? [keyId] : listActiveIds();
  return keys.find(({ id }) => acceptedIds.includes(id)) ?? null;
}

/** Resolves to whether the lock screen may go. */
export const unlockApp = (flow, { title }) =>
  confirmUser(flow, {
    promptMessage: 'Unlock Daysheaf',
    title,
    submitLabel: 'Unlock',
    cancelLabel: null,
    isLockScreen: true,
  });
