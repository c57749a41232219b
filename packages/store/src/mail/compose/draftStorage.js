import { getOrCompute } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import { parseCachedValue } from '../../calendar/provider/eventCache.js';
import { sendsMail } from '../../commands/commandQueue.js';
import { COMMANDS_KEY, MAIL_DRAFT_PREFIX } from '../../persistence/storageFormat.js';
import { getAccountStorage } from '../../runtime.js';
import { TAB_MESSAGE } from '../../tabMessages.js';
import { mailChanged } from '../mailState.js';

/**
 * A `MailDraft` on the device. It is in the Outbox exactly while a command names it, so a message
 * is never both there and in Drafts, or in neither.
 * @typedef {object} StoredDraft
 * @property {'new' | 'edited' | 'submitted' | 'discarded'} status
 * @property {number} updatedAt
 * @property {number} [expiresAt] When a new or discarded draft is deleted. It is listed nowhere.
 * @property {{reason: string, addresses: string[]}} [sendFailure] Why it returned from the Outbox.
 */

const mutexesByStorage = new WeakMap();

const broadcastChange = ({ tabCoordinator }, id) =>
  tabCoordinator.broadcast({ type: TAB_MESSAGE.mailDraftChanged, id });

/** @type {(id: string) => string} */
export const getDraftKey = (id) => MAIL_DRAFT_PREFIX + id;

/** @type {(draftId: string, partId?: string) => string} Without `partId`, the parts' prefix. */
export const getPartKey = (draftId, partId) =>
  `mailDraftParts/${draftId}/${partId ? `${partId}/` : ''}`;

/** @type {(commands: object[], draftId: string) => object | undefined} */
export const findSendCommand = (commands, draftId) =>
  commands.find((command) => sendsMail(command) && command.summary.draftId === draftId);

/**
 * Runs `task` after this tab's earlier operations on drafts.
 * @param {(storage: object, publish: (mailState: object) => void) => Promise<unknown>} task
 *   `publish` changes the state, unless the user has signed out.
 * @returns {Function} A thunk that settles as `task` does.
 */
export function runDraftTask(task) {
  return async (dispatch, getState, { runtime }) => {
    const storage = getAccountStorage(runtime);
    const publish = (state) => runtime.accountStorage === storage && dispatch(mailChanged(state));
    return getOrCompute(mutexesByStorage, storage, () => new Mutex()).runExclusive(() =>
      task(storage, publish),
    );
  };
}

/**
 * Reads the stored drafts into the state.
 * @param {string} [changedId] The only draft that can differ from those in memory.
 * @returns {Function} A thunk.
 */
export function loadDrafts(changedId) {
  return (dispatch, getState) =>
    dispatch(
      runDraftTask(async ({ scope }, publish) => {
        const keptDrafts = changedId && getState().mail.drafts;
        const keys = keptDrafts ? [getDraftKey(changedId)] : await scope.getKeys(MAIL_DRAFT_PREFIX);
        const drafts = new Map(keptDrafts);
        drafts.delete(changedId);
        for (const draft of (await scope.getMany(keys)).map(parseCachedValue)) {
          if (draft) drafts.set(draft.id, draft);
        }
        publish({ drafts });
      }),
    );
}

/**
 * Shows the stored version of a draft in every tab.
 * @param {string} id
 * @returns {Function} A thunk.
 */
export function announceDraft(id) {
  return (dispatch, getState, { services }) => {
    broadcastChange(services, id);
    return dispatch(loadDrafts(id));
  };
}

/**
 * Changes a stored draft in one transaction, together with this tab's unsaved edits of it. A draft
 * that is absent or in the Outbox stays as it is.
 * @param {string} id
 * @param {(draft: StoredDraft) => object} getChanges
 * @param {{requiresEdits?: boolean}} [options] Skips the write if an earlier one took the edits.
 * @returns {Function} A thunk that resolves to whether the draft was changed.
 */
export function writeDraft(id, getChanges, { requiresEdits = false } = {}) {
  return (dispatch, getState, { services }) =>
    dispatch(
      runDraftTask(async ({ scope }, publish) => {
        const edits = getState().mail.draftEdits?.get(id);
        if (requiresEdits && !edits) return false;
        let newDraft;
        await scope.update([getDraftKey(id), COMMANDS_KEY], ([value, commands]) => {
          const draft = value && { ...JSON.parse(value), ...edits };
          const isInOutbox =
            draft?.status === 'submitted' && findSendCommand(JSON.parse(commands), id);
          newDraft = draft && !isInOutbox && { ...draft, ...getChanges(draft) };
          return newDraft ? { [getDraftKey(id)]: JSON.stringify(newDraft) } : {};
        });
        broadcastChange(services, id);

        const { mail } = getState();
        const draftEdits = new Map(mail.draftEdits);
        if (draftEdits.get(id) === edits) draftEdits.delete(id);
        const drafts =
          newDraft && mail.drafts ? new Map(mail.drafts).set(id, newDraft) : mail.drafts;
        publish({ drafts, draftEdits });
        return Boolean(newDraft);
      }),
    );
}

/**
 * Deletes a draft with its attachments.
 * @param {string} id
 * @param {(draft: StoredDraft) => boolean} [shouldDelete] Tests the stored version.
 * @returns {Function} A thunk that resolves to the draft if this call deleted it, else to null.
 */
export function deleteDraft(id, shouldDelete = () => true) {
  return async (dispatch, getState, { runtime }) => {
    const { scope } = getAccountStorage(runtime);
    const keys = [getDraftKey(id), ...(await scope.getKeys(getPartKey(id)))];
    let deletedDraft;
    await scope.update([getDraftKey(id)], ([value]) => {
      const draft = JSON.parse(value);
      deletedDraft = draft && shouldDelete(draft) ? draft : null;
      return deletedDraft ? Object.fromEntries(keys.map((key) => [key, null])) : {};
    });
    await dispatch(announceDraft(id));
    return deletedDraft;
  };
}
