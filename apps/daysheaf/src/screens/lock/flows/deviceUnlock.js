import { ServiceError } from '@daysheaf/core';
import { selectActiveNoteKeys, selectUserPreference, setUserPreference } from '@daysheaf/store';
import { ignoreCancellation, listIds } from './steps.js';

const OFFERED_PREFERENCE = 'deviceUnlockOfferedKeyIds';

/** Resolves to whether the system prompt can confirm the user without a passcode. */
export async function canPrompt({ getState, services: { keyVault, localAuthentication } }) {
  if (!(await localAuthentication.isAvailable())) return false;
  if (selectActiveNoteKeys(getState()).length === 0) return true;
  return !(await keyVault.getState()).needsRegistration;
}

/** Explains the browser's prompt that registers a credential, and gives it the click that it needs. */
export const askToRegister = (flow, keys) =>
  flow.showStep({
    title: 'Use your screen lock?',
    message:
      'Next time, your face, fingerprint or device PIN can unlock Daysheaf in this browser. Some browsers still need the passcode for locked notes.',
    submitLabel: 'Use screen lock',
    cancelLabel: 'Not now',
    async onSubmit() {
      if (await flow.services.keyVault.storeKeys(keys)) return true;
      throw new ServiceError('ownerNotConfirmed', 'No credential was registered.');
    },
  });

async function storeOrOfferKeys(flow, keys) {
  const { keyVault, localAuthentication } = flow.services;
  if (!(await keyVault.getState()).promptsToStore) return keyVault.storeKeys(keys);
  const offeredIds = selectUserPreference(flow.getState(), OFFERED_PREFERENCE) ?? [];
  const newIds = listIds(keys).filter((id) => !offeredIds.includes(id));
  if (newIds.length === 0 || !(await localAuthentication.isAvailable())) return false;
  await flow.dispatch(setUserPreference(OFFERED_PREFERENCE, [...offeredIds, ...newIds]));
  return ignoreCancellation(askToRegister(flow, keys));
}

/** Lets the system prompt release `keys` from now on. A browser asks first, once per key. */
export async function rememberKeys(flow, keys) {
  if (keys.length === 0) return;
  // The passcode still works, so a failure must not undo what it has just opened.
  await storeOrOfferKeys(flow, keys).catch((error) =>
    flow.services.logger.warn('keyVault.storeFailed', error),
  );
}
