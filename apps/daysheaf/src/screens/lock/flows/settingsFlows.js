import { ServiceError } from '@daysheaf/core';
import { selectActiveNoteKeys } from '@daysheaf/store';
import { rewrapKeys } from '@daysheaf/store/lock';
import { showToast } from '@daysheaf/ui';
import { createPasscode } from './accessFlows.js';
import { askToRegister } from './deviceUnlock.js';
import { replacePasscode, showRecoveryCode } from './steps.js';
import { confirmUser, openKeys } from './verifyUser.js';

/** Resolves to true if the app lock may be switched. Turning it on needs a passcode. */
export async function confirmLockChange(flow, { isOn }) {
  if (isOn && selectActiveNoteKeys(flow.getState()).length === 0) await createPasscode(flow);
  else if (
    !(await confirmUser(flow, { promptMessage: `Turn the app lock ${isOn ? 'on' : 'off'}` }))
  ) {
    throw new ServiceError('ownerNotConfirmed', 'The system prompt was refused.');
  }
  return true;
}

export async function changePasscode(flow) {
  const { keys, isNew } = await openKeys(flow, { promptMessage: 'Change your passcode' });
  if (!isNew) await replacePasscode(flow, keys);
  showToast({ message: 'Your passcode has been changed.' });
}

export async function replaceRecoveryCode(flow) {
  const { keys } = await openKeys(flow, { promptMessage: 'Make a new recovery code' });
  await showRecoveryCode(flow, {
    message: 'Your old code stops working once you’ve saved this one.',
    createSave: ({ recoveryCode }) => rewrapKeys(keys, { recoveryCode }),
  });
  showToast({ message: 'Your new recovery code is ready to use.' });
}

/** Registers a browser's credential, also in place of one that the user has deleted. */
export async function registerDevice(flow) {
  await openKeys(flow, {
    promptMessage: 'Use your screen lock',
    showPrompt: undefined,
    storeKeys: askToRegister,
  });
  showToast({ message: 'Your screen lock now unlocks Daysheaf in this browser.' });
}
