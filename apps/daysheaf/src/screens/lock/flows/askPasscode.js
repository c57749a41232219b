import { ServiceError } from '@daysheaf/core';
import { selectActiveNoteKeys } from '@daysheaf/store';
import { openKeysWithPasscode, openKeysWithRecoveryCode, retireKeys } from '@daysheaf/store/lock';
import { canPrompt } from './deviceUnlock.js';
import { listIds, replacePasscode, setUpPasscode } from './steps.js';

const LOSS_TITLE = 'No passcode and no code';

const requireValue = (name, message) => (values) => (values[name] ? null : { name, message });

// The lock screen can stay open while another device replaces the keys.
const listKeyIds = (flow, { records, isLockScreen }) =>
  listIds(isLockScreen ? selectActiveNoteKeys(flow.getState()) : records);

async function startAgain(flow, { records }) {
  const replacedKeyIds = listIds(records);
  const hasOtherKey = selectActiveNoteKeys(flow.getState()).some(
    ({ id }) => !replacedKeyIds.includes(id),
  );
  await flow.showStep({
    title: LOSS_TITLE,
    message: hasOtherKey
      ? 'Daysheaf can stop asking for this passcode. Your other one keeps working.'
      : 'You can start again with a new passcode. Everything that isn’t in a locked note stays as it is.',
    notice: {
      severity: 'warning',
      message:
        'Notes locked with the lost passcode stay unreadable, unless you find it or its recovery code again.',
    },
    submitLabel: hasOtherKey ? 'Stop asking' : 'Start again',
    async onSubmit() {
      const promptOptions = { promptMessage: 'Give up the passcode' };
      const { localAuthentication } = flow.services;
      if ((await canPrompt(flow)) && !(await localAuthentication.authenticate(promptOptions))) {
        throw new ServiceError('ownerNotConfirmed', 'The system prompt was refused.');
      }
      if (hasOtherKey) await flow.dispatch(retireKeys(replacedKeyIds));
    },
  });
  return hasOtherKey ? { keys: [] } : setUpPasscode(flow, { replacedKeyIds });
}

// Starting again would let anyone past the lock screen, whereas signing in proves who owns the account.
async function explainSignIn(flow, request) {
  await flow.showStep({
    title: LOSS_TITLE,
    message:
      'Sign out and sign in again, which opens Daysheaf. Then choose Change passcode in Settings to start again. Your locked notes stay unreadable without the old passcode or its recovery code.',
    submitLabel: 'Back',
    cancelLabel: null,
  });
  return askPasscode(flow, request);
}

function askRecoveryCode(flow, request) {
  const { records, isLockScreen } = request;
  const handleLoss = isLockScreen ? explainSignIn : startAgain;
  const lossLink = { label: 'I’ve lost that too', run: () => handleLoss(flow, request) };
  return flow
    .showStep({
      title: 'Enter your recovery code',
      message: 'It was shown when you set the passcode. Next, you’ll choose a new passcode.',
      fields: [{ name: 'recoveryCode', label: 'Recovery code', autoCapitalize: 'characters' }],
      findIssue: requireValue('recoveryCode', 'Enter your recovery code.'),
      links: [
        { label: 'Use passcode', run: () => askPasscode(flow, request) },
        ...(records.every(({ isRetired }) => isRetired) ? [] : [lossLink]),
      ],
      submitLabel: 'Continue',
      cancelLabel: request.cancelLabel,
      onSubmit: async ({ recoveryCode }) => ({
        recoveredKeys: await flow.dispatch(
          openKeysWithRecoveryCode({ recoveryCode, keyIds: listKeyIds(flow, request) }),
        ),
      }),
    })
    .then((result) =>
      result.recoveredKeys ? replacePasscode(flow, result.recoveredKeys) : result,
    );
}

/**
 * Asks for the passcode of one of `records`, with recovery and starting again as the ways out.
 * @param {import('./steps.js').Flow} flow
 * @param {Partial<import('./steps.js').Step> & {records: object[], isLockScreen?: boolean}} request
 * @returns {Promise<import('./steps.js').Entry>} After starting again, it has none of `records`.
 */
export function askPasscode(flow, request) {
  const { links = [] } = request;
  return flow.showStep({
    submitLabel: 'Continue',
    ...request,
    fields: [{ name: 'passcode', label: 'Passcode', secureTextEntry: true }],
    findIssue: requireValue('passcode', 'Enter your passcode.'),
    links: [...links, { label: 'Forgot passcode?', run: () => askRecoveryCode(flow, request) }],
    isDelayed: true,
    async onSubmit({ passcode, onProgress }) {
      const keyIds = listKeyIds(flow, request);
      const keys = await flow.dispatch(openKeysWithPasscode({ passcode, keyIds, onProgress }));
      return { keys, passcode };
    },
  });
}
