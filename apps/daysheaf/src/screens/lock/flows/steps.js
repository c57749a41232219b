import { PASSCODE } from '@daysheaf/config';
import { getLocalDate } from '@daysheaf/core';
import {
  assertCanCreateKey,
  createNoteKey,
  generateRecoveryCode,
  hasValidPasscodeLength,
  rewrapKeys,
  selectNoteKeys,
} from '@daysheaf/store/lock';
import { Platform } from 'react-native';
import RecoveryCode from './RecoveryCode.js';

/**
 * @typedef {object} Step
 * @property {string} title
 * @property {string} [message]
 * @property {object} [notice] The props of a `Notice`.
 * @property {import('react').ReactNode} [content]
 * @property {object[]} [fields] Each has a `name` and the props of a `TextField`.
 * @property {(values: object) => {name: string, message: string} | null} [findIssue]
 * @property {string} [submitLabel]
 * @property {string | null} [cancelLabel]
 * @property {(values: object) => unknown} [onSubmit] Also receives `onProgress`. Its result is that
 *   of the step, and its failure is shown in the step.
 * @property {{label: string, run: () => Promise<unknown>}[]} [links] Other ways to the step's result.
 * @property {boolean} [isDelayed] Whether the delay after wrong passcodes applies.
 */

/**
 * @typedef {{dispatch: Function, getState: Function, services: object, formatter: object,
 *   showStep: (step: Step) => Promise<unknown>}} Flow `showStep` rejects with `cancelled`.
 */

/** @typedef {{keys: object[], passcode?: string, isNew?: boolean}} Entry Open keys, and their passcode if it was typed. */

const PLATFORM_PHRASES = {
  android: 'on an Android device',
  ios: 'on an iPhone or iPad',
  web: 'in a browser',
};
const LENGTH_MESSAGE = `Use ${PASSCODE.minLength} to ${PASSCODE.maxLength} characters.`;

/** Resolves to null instead of rejecting when the user cancels. */
export const ignoreCancellation = (promise) =>
  promise.catch((error) => (error.reason === 'cancelled' ? null : Promise.reject(error)));

/** Returns the ids of keys or their records. */
export const listIds = (items) => items.map(({ id }) => id);

/** Returns how many passcodes were set separately for `records`. */
export const countPasscodes = (records) =>
  new Set(records.map(({ passcodeWrap }) => passcodeWrap.salt)).size;

/** Tells one passcode from another, as in "the passcode that you set in a browser on …". */
export function describePasscode({ formatter }, { passcodeWrap: { platform, setAt } }) {
  const date = formatter.formatDate(getLocalDate(setAt, formatter.timeZone), 'withYear');
  return `the passcode that you set ${PLATFORM_PHRASES[platform]} on ${date} at ${formatter.formatTime(setAt)}`;
}

function findPasscodeIssue({ passcode, repetition }) {
  if (!hasValidPasscodeLength(passcode)) return { name: 'passcode', message: LENGTH_MESSAGE };
  if (passcode === repetition) return null;
  return { name: 'repetition', message: 'The two passcodes don’t match.' };
}

const askNewPasscode = (flow, step) =>
  flow.showStep({
    fields: [
      { name: 'passcode', label: 'New passcode', secureTextEntry: true },
      { name: 'repetition', label: 'Repeat passcode', secureTextEntry: true },
    ],
    findIssue: findPasscodeIssue,
    submitLabel: 'Continue',
    onSubmit: ({ passcode }) => passcode,
    ...step,
  });

/** Shows a new recovery code. The thunk of `createSave` runs only once the user has kept it. */
export async function showRecoveryCode(flow, { message, cancelLabel, createSave }) {
  const recoveryCode = await flow.dispatch(generateRecoveryCode());
  return flow.showStep({
    title: 'Save your recovery code',
    message: `${message} Keep it outside Daysheaf: it isn’t shown again.`,
    content: <RecoveryCode code={recoveryCode} />,
    submitLabel: 'I’ve saved it',
    cancelLabel,
    onSubmit: ({ onProgress }) =>
      flow.dispatch(createSave({ recoveryCode, platform: Platform.OS, onProgress })),
  });
}

/** Creates the first key, or one that replaces `replacedKeyIds`. Resolves to an `Entry`. */
export async function setUpPasscode(flow, { replacedKeyIds = [], ...step } = {}) {
  assertCanCreateKey(flow.getState(), replacedKeyIds);
  const passcode = await askNewPasscode(flow, {
    title: 'Set a passcode',
    message: `One passcode of at least ${PASSCODE.minLength} characters opens Daysheaf and your locked notes.`,
    notice: {
      message:
        'Titles of locked notes stay visible. On a new device, you need this passcode or your recovery code.',
    },
    ...step,
  });
  const key = await showRecoveryCode(flow, {
    message:
      'If you forget your passcode, this code opens your locked notes. Without either, nobody can, not even us.',
    createSave: (credentials) => createNoteKey({ ...credentials, passcode, replacedKeyIds }),
  });
  return { keys: [key], passcode, isNew: true };
}

/** Returns whether `keys` had separate set-ups, and so have separate recovery codes too. */
export const areSeparate = (flow, keys) =>
  countPasscodes(selectNoteKeys(flow.getState()).filter(({ id }) => listIds(keys).includes(id))) >
  1;

/** Gives keys of separate set-ups one passcode and one recovery code. */
export const combineKeys = (flow, { keys, passcode }) =>
  showRecoveryCode(flow, {
    message:
      'You have set a passcode more than once. The one that you just entered will open all your locked notes, and this code replaces your earlier codes.',
    cancelLabel: 'Not now',
    createSave: (credentials) => rewrapKeys(keys, { ...credentials, passcode }),
  });

/** Asks for a new passcode and gives it to `keys`. Resolves to an `Entry`. */
export async function replacePasscode(flow, keys) {
  const needsCombining = areSeparate(flow, keys);
  const entry = await askNewPasscode(flow, {
    title: 'Choose a new passcode',
    message: `Use at least ${PASSCODE.minLength} characters. It replaces the old one on all your devices.`,
    submitLabel: needsCombining ? 'Continue' : 'Change passcode',
    async onSubmit({ passcode, onProgress }) {
      if (!needsCombining) {
        await flow.dispatch(rewrapKeys(keys, { passcode, platform: Platform.OS, onProgress }));
      }
      return { keys, passcode, isNew: true };
    },
  });
  if (needsCombining) await combineKeys(flow, entry);
  return entry;
}
