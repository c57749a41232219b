import { selectActiveNoteKeys } from '@daysheaf/store';
import { selectNoteKeys } from '@daysheaf/store/lock';
import { askPasscode } from './askPasscode.js';
import { canPrompt, rememberKeys } from './deviceUnlock.js';
import {
  areSeparate,
  combineKeys,
  countPasscodes,
  describePasscode,
  ignoreCancellation,
  listIds,
} from './steps.js';

const REFUSAL_NOTICE = { severity: 'warning', message: 'We couldn’t confirm that it’s you.' };

function describeRequest(flow, records) {
  if (countPasscodes(records) > 1) return 'Enter either of your passcodes.';
  const isOnlyPasscode =
    countPasscodes([...records, ...selectActiveNoteKeys(flow.getState())]) === 1;
  if (isOnlyPasscode && !records[0].isRetired) return 'Enter your Daysheaf passcode.';
  return `Enter ${describePasscode(flow, records[0])}.`;
}

async function promptOrAskPasscode(flow, request) {
  const { showPrompt, records } = request;
  const keys = await showPrompt?.().catch((error) => {
    flow.services.logger.warn('systemPromptFailed', error);
  });
  if (keys) return { keys };
  return askPasscode(flow, {
    message: describeRequest(flow, records),
    notice: showPrompt && REFUSAL_NOTICE,
    links: showPrompt && [
      { label: 'Use screen lock', run: () => promptOrAskPasscode(flow, request) },
    ],
    ...request,
  });
}

/** Offers to open the other active keys too, and to give all one passcode. Resolves to an `Entry`. */
async function combinePasscodes(flow, firstEntry) {
  let entry = firstEntry;
  for (;;) {
    const openIds = listIds(entry.keys);
    const records = selectActiveNoteKeys(flow.getState()).filter(({ id }) => !openIds.includes(id));
    if (records.length === 0) break;
    const otherEntry = await ignoreCancellation(
      askPasscode(flow, {
        records,
        title: 'You have another passcode',
        message: `To have one passcode for everything, enter ${describePasscode(flow, records[0])}. That is the one you’ll keep.`,
        cancelLabel: 'Not now',
      }),
    );
    if (!otherEntry) return entry;
    const newKeys = otherEntry.keys.filter(({ id }) => !openIds.includes(id));
    entry = { ...entry, ...otherEntry, keys: [...entry.keys, ...newKeys] };
  }
  if (areSeparate(flow, entry.keys)) await ignoreCancellation(combineKeys(flow, entry));
  return entry;
}

/**
 * Verifies the user by `showPrompt`, and without it or after its failure by the passcode.
 * @param {import('./steps.js').Flow} flow
 * @param {{records: object[], showPrompt?: () => Promise<object[] | null>}} request Other properties
 *   go to `askPasscode`.
 * @returns {Promise<import('./steps.js').Entry>}
 */
export async function verifyUser(flow, request) {
  const firstEntry = await promptOrAskPasscode(flow, request);
  if (firstEntry.passcode === undefined) return firstEntry;
  const entry = await combinePasscodes(flow, firstEntry);
  await (request.storeKeys ?? rememberKeys)(flow, entry.keys);
  return entry;
}

/** Resolves to an `Entry` for one of `records`, by default the active keys. */
export async function openKeys(flow, { promptMessage, keyId, ...request }) {
  const { keyVault } = flow.services;
  const records = keyId
    ? selectNoteKeys(flow.getState()).filter(({ id }) => id === keyId)
    : selectActiveNoteKeys(flow.getState());
  const isRequested = (id) => listIds(records).includes(id);
  async function readKeys() {
    const keys = await keyVault.readKeys({ promptMessage });
    return keys && listIds(keys).some(isRequested) ? keys : null;
  }
  const hasKey = (await canPrompt(flow)) && (await keyVault.getState()).keyIds.some(isRequested);
  return verifyUser(flow, {
    title: promptMessage,
    records,
    showPrompt: hasKey ? readKeys : undefined,
    ...request,
  });
}

/** Resolves to whether the user is verified, as anyone is without a passcode and a screen lock. */
export async function confirmUser(flow, { promptMessage, ...request }) {
  const authenticate = () => flow.services.localAuthentication.authenticate({ promptMessage });
  const records = selectActiveNoteKeys(flow.getState());
  const hasPrompt = await canPrompt(flow);
  if (records.length === 0) return !hasPrompt || authenticate();
  const showPrompt = hasPrompt ? async () => ((await authenticate()) ? [] : null) : undefined;
  await verifyUser(flow, { title: promptMessage, records, showPrompt, ...request });
  return true;
}
