import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import {
  EMPTY_DRAFT,
  findAttachmentError,
  listDraftFiles,
  replaceSignature,
} from '@daysheaf/core/mail';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { removeBlobs, writeBlob } from '../../persistence/blobStorage.js';
import { getAccountStorage } from '../../runtime.js';
import { mailChanged } from '../mailState.js';
import { selectDraft, selectDraftEdits, selectMailSettings } from './composeSelectors.js';
import { announceDraft, deleteDraft, getDraftKey, getPartKey, writeDraft } from './draftStorage.js';

const LIFETIMES_BY_STATUS = { new: DAY_MS, discarded: MINUTE_MS };

/**
 * @param {string} status
 * @param {{clock: object}} services
 * @returns {object} The fields of a `StoredDraft` that gets `status` now.
 */
export function createStatusFields(status, { clock }) {
  const updatedAt = clock.now();
  const lifetimeMs = LIFETIMES_BY_STATUS[status];
  return { status, updatedAt, expiresAt: lifetimeMs && updatedAt + lifetimeMs };
}

function changeDraft(id, status, { getChanges, ...options } = {}) {
  return (dispatch, getState, { services }) =>
    dispatch(
      writeDraft(
        id,
        (draft) => ({ ...getChanges?.(draft), ...createStatusFields(status, services) }),
        options,
      ),
    );
}

/**
 * Starts a draft, which is listed and kept only once it is edited. It gets the account's signature,
 * unless it continues another draft or answers an invitation.
 * @param {object} fields Those of a `MailDraft`. The account defaults to the first that works.
 * @returns {Function} A thunk that resolves to the draft's id.
 */
export function createDraft(fields) {
  return async (dispatch, getState, { services, runtime }) => {
    const accounts = selectMailAccounts(getState());
    const defaultAccount = accounts.find(({ status }) => status !== 'needsReauth') ?? accounts[0];
    const accountId = fields.accountId ?? defaultAccount?.id ?? '';
    const id = services.idGenerator.createId();
    const draft = {
      ...EMPTY_DRAFT,
      ...fields,
      id,
      accountId,
      ...createStatusFields('new', services),
    };
    if (!draft.replaces && !draft.invitationReply) {
      draft.text = replaceSignature(
        draft.text,
        '',
        selectMailSettings(getState(), accountId).signature,
      );
    }
    await getAccountStorage(runtime).scope.update([], () => ({
      [getDraftKey(id)]: JSON.stringify(draft),
    }));
    await dispatch(announceDraft(id));
    return id;
  };
}

/**
 * Stores a draft's edits. Those made during one write share the next.
 * @param {string} id
 * @returns {Function} A thunk. If it rejects, the edits stay in memory.
 */
export function saveDraft(id) {
  return changeDraft(id, 'edited', { requiresEdits: true });
}

/**
 * Shows changes to a draft at once, and stores them. The signature follows a new `accountId`.
 * @param {string} id
 * @param {object} changes Its `typedRecipients` can name a single field.
 * @returns {Function} A thunk that settles as `saveDraft` does.
 */
export function updateDraft(id, changes) {
  return async (dispatch, getState) => {
    const state = getState();
    const draft = selectDraft(state, id);
    if (!draft) return;
    const edits = { ...selectDraftEdits(state, id), ...changes };
    if (changes.typedRecipients) {
      edits.typedRecipients = { ...draft.typedRecipients, ...changes.typedRecipients };
    }
    if (changes.accountId) {
      const getSignature = ({ accountId }) => selectMailSettings(state, accountId).signature;
      edits.text = replaceSignature(draft.text, getSignature(draft), getSignature(changes));
    }
    dispatch(mailChanged({ draftEdits: new Map(state.mail.draftEdits).set(id, edits) }));
    await dispatch(saveDraft(id));
  };
}

/**
 * Hides a draft. It is deleted with its attachments after Undo has ended.
 * @param {string} id
 * @returns {Function} A thunk that resolves to `{undoThunk}`.
 */
export function discardDraft(id) {
  return async (dispatch) => {
    await dispatch(changeDraft(id, 'discarded'));
    return { undoThunk: changeDraft(id, 'edited') };
  };
}

/**
 * Stores a draft's last edits, or discards it if it never had any.
 * @param {string} id
 * @returns {Function} A thunk that resolves to whether the draft is kept.
 */
export function closeDraft(id) {
  return async (dispatch) => {
    await dispatch(saveDraft(id));
    return !(await dispatch(deleteDraft(id, ({ status }) => status === 'new')));
  };
}

function addAttachment(draftId, { name, contentType, byteCount, readBase64 }) {
  return async (dispatch, getState, { services, runtime }) => {
    const { scope } = getAccountStorage(runtime);
    const attachment = {
      id: services.idGenerator.createId(),
      name,
      contentType: contentType || 'application/octet-stream',
      byteCount,
    };
    const key = getPartKey(draftId, attachment.id);
    await writeBlob(scope, key, await readBase64());
    let isAdded = false;
    try {
      const getChanges = ({ attachments }) => ({ attachments: [...attachments, attachment] });
      isAdded = await dispatch(changeDraft(draftId, 'edited', { getChanges }));
    } finally {
      if (!isAdded) await removeBlobs(scope, key);
    }
  };
}

/**
 * Attaches the files that fit a message's limits. The others are not read.
 * @param {string} draftId
 * @param {object[]} files The `PickedAttachment`s of the file system.
 * @returns {Function} A thunk that then rejects with `invalidFile` if any did not fit.
 */
export function addAttachments(draftId, files) {
  return async (dispatch, getState) => {
    const refusedNames = [];
    let limitText;
    for (const file of files) {
      const draft = selectDraft(getState(), draftId);
      if (!draft) return;
      const error = findAttachmentError([...listDraftFiles(draft), file]);
      limitText ??= error;
      if (error) refusedNames.push(`“${file.name}”`);
      else await dispatch(addAttachment(draftId, file));
    }
    if (refusedNames.length === 0) return;
    throw new ServiceError(
      'invalidFile',
      `${refusedNames.length} files exceed the attachment limits.`,
      {
        details: { explanation: `${refusedNames.join(', ')} couldn’t be attached. ${limitText}` },
      },
    );
  };
}

/**
 * @param {string} draftId
 * @param {{id?: string, index?: number}} file An item of `listDraftFiles`.
 * @returns {Function} A thunk.
 */
export function removeAttachment(draftId, file) {
  return async (dispatch, getState, { runtime }) => {
    const { scope } = getAccountStorage(runtime);
    const getChanges = ({ attachments, source }) => ({
      attachments: attachments.filter(({ id }) => id !== file.id),
      source: source && {
        ...source,
        attachments: source.attachments.filter(({ index }) => index !== file.index),
      },
    });
    const isRemoved = await dispatch(changeDraft(draftId, 'edited', { getChanges }));
    if (isRemoved && file.id) await removeBlobs(scope, getPartKey(draftId, file.id));
  };
}
