import { MAIL } from '@daysheaf/config';
import { getOrCompute, mailSnoozeCollection } from '@daysheaf/core';
import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import { enqueueCommand } from '../commands/commandThunks.js';
import { selectLiveRecord } from '../records/recordSelectors.js';
import { saveRecords } from '../records/recordThunks.js';
import { MAIL_COMMAND_FUNCTION } from './commandEffects.js';
import { createMailThunk } from './MailSession.js';
import { createMessage, createTarget, findCopies, hashMessageKey } from './messageLists.js';
import { selectFolders, selectIsGmail } from './selectors/cacheSelectors.js';
import { selectCurrentCopies } from './selectors/selectAccountMessages.js';
import { selectMailCommands } from './work/followCommands.js';
import { deleteSnoozes } from './work/readSnoozedFolder.js';

/** @typedef {import('./messageLists.js').Message} Message */

function listBatches(messages, getGroupKey) {
  const groups = new Map();
  for (const message of messages)
    getOrCompute(groups, getGroupKey(message), () => []).push(message);
  return [...groups.values()].flatMap((group) =>
    Array.from({ length: Math.ceil(group.length / MAIL.maxTargetCount) }, () =>
      group.splice(0, MAIL.maxTargetCount),
    ),
  );
}

// An IMAP folder can hold a message twice. One row stands for both copies.
function listDuplicates(state, message) {
  const folder = selectFolders(state, message.accountId).get(message.folderId);
  const copies = findCopies(folder?.messages ?? [], message);
  return copies.length > 1 ? copies.map(({ id }) => ({ ...message, id })) : [message];
}

function enqueueChanges(session, messages, changes, { isUndoable } = {}) {
  const copies = messages
    .map((message) => createMessage(message.accountId, message))
    .flatMap((message) => listDuplicates(session.getState(), message));
  return Promise.all(
    listBatches(copies, ({ accountId }) => accountId).map(async (batch) => {
      const type = changes.folderId ? 'move' : 'mark';
      const command = {
        accountId: batch[0].accountId,
        functionName: MAIL_COMMAND_FUNCTION,
        data: { type, targets: batch.map(createTarget), ...changes },
        summary: {
          type,
          folderId: changes.folderId,
          messageCount: batch.length,
          changes,
          messages: batch,
        },
        timeoutMs: MAIL.timeoutMs,
        isUndoable,
      };
      return { ...(await session.dispatch(enqueueCommand(command))), messages: batch };
    }),
  );
}

/**
 * Changes the read state or the flag of messages. Like the other actions, it shows at once.
 * @param {Message[]} messages Of any accounts.
 * @param {{unread?: boolean, flagged?: boolean}} changes
 * @returns {Function} A thunk that resolves to `{undoThunk}` when the change is stored.
 */
export function markMessages(messages, changes) {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return createMailThunk(async (session) => {
    const enqueueMarks = (isUndo) =>
      Promise.all(
        entries.map(([name, value]) => {
          const changedMessages = messages.filter((message) => message[name] !== value);
          if (!isUndo) return enqueueChanges(session, changedMessages, { [name]: value });
          const markedMessages = changedMessages.map((message) => ({ ...message, [name]: value }));
          return enqueueChanges(session, markedMessages, { [name]: !value });
        }),
      );
    await enqueueMarks(false);
    return { undoThunk: () => enqueueMarks(true) };
  });
}

async function setSnoozeTimes(session, links, getUntil) {
  const collection = mailSnoozeCollection.name;
  const formerTimes = new Map();
  const records = links.map((link) => {
    const { accountId, reference } = link;
    const id = hashMessageKey(link);
    const record = selectLiveRecord(session.getState(), collection, id);
    if (record) formerTimes.set(link, record.until);
    return { collection, id, fields: { accountId, reference, until: getUntil(link) } };
  });
  const endedRecords = records.filter(
    ({ fields }, index) => !fields.until && formerTimes.has(links[index]),
  );
  await Promise.all([
    session.dispatch(saveRecords(records.filter(({ fields }) => fields.until))),
    session.dispatch(deleteSnoozes(endedRecords)),
  ]);
  return () => setSnoozeTimes(session, links, (link) => formerTimes.get(link));
}

async function cancelCommand(session, { id, undoThunk, messages }) {
  const commands = selectMailCommands(session.getState());
  const keys = new Set(messages.map(({ key }) => key));
  // A later command expects its messages where this one puts them.
  const isDependedOn = commands
    .slice(commands.findIndex((command) => command.id === id) + 1)
    .some(({ summary }) => summary.messages.some(({ key }) => keys.has(key)));
  if (isDependedOn) return false;
  try {
    await session.dispatch(undoThunk);
    return true;
  } catch (error) {
    if (error.reason === 'alreadySent') return false;
    throw error;
  }
}

const hasLabel = ({ getState }, message, labelId) =>
  selectIsGmail(getState(), message.accountId) &&
  selectCurrentCopies(getState(), message).some(({ folderId }) => folderId === labelId);

async function enqueueMove(session, messages, folderId) {
  const movedMessages = messages.filter((message) => message.folderId !== folderId);
  const findLabelledKeys = (labelId) =>
    new Set(
      movedMessages
        .filter((message) => message.folderId !== labelId && hasLabel(session, message, labelId))
        .map(({ key }) => key),
    );
  // On Gmail, a move can remove the inbox's label, and the reverse move removes the destination's.
  const restoredLabels = [...new Set(['inbox', folderId])]
    .filter((labelId) => labelId !== 'archive')
    .map((labelId) => ({ labelId, keys: findLabelledKeys(labelId) }));
  const commands = await enqueueChanges(session, movedMessages, { folderId }, { isUndoable: true });

  async function undoCommand(command) {
    if (await cancelCommand(session, command)) return;
    const moveBack = (batch, sourceId, destinationId) => {
      const copies = batch.map((message) => ({ ...message, folderId: sourceId }));
      return enqueueChanges(session, copies, { folderId: destinationId });
    };
    const pickMessages = (keys) => command.messages.filter(({ key }) => keys.has(key));
    await Promise.all([
      ...listBatches(command.messages, (message) => message.folderId).map((batch) =>
        moveBack(batch, folderId, batch[0].folderId),
      ),
      ...restoredLabels.map(({ labelId, keys }) =>
        moveBack(pickMessages(keys), 'archive', labelId),
      ),
    ]);
  }
  return () => Promise.all(commands.map(undoCommand));
}

async function combineSteps(steps) {
  const undoFunctions = await Promise.all(steps);
  return { undoThunk: () => Promise.all(undoFunctions.map((undo) => undo())) };
}

/**
 * Moves messages and ends their snoozes. The commands are held for Undo.
 * @param {Message[]} messages
 * @param {string} folderId
 * @returns {Function} A thunk that resolves to `{undoThunk}` when the change is stored.
 */
export function moveMessages(messages, folderId) {
  return createMailThunk((session) =>
    combineSteps([
      enqueueMove(session, messages, folderId),
      setSnoozeTimes(session, messages, () => null),
    ]),
  );
}

/**
 * Hides messages until they return to the top of the inbox, also from another folder.
 * @param {Message[]} messages
 * @param {number | null} untilMs Null ends their snoozes.
 * @returns {Function} A thunk that resolves to `{undoThunk}` when the change is stored.
 */
export function snoozeMessages(messages, untilMs) {
  return createMailThunk((session) => {
    // A Gmail message keeps its label when the move names the archive as its source.
    const isLabelled = ({ accountId, folderId }) =>
      selectIsGmail(session.getState(), accountId) && !STANDARD_FOLDER_IDS.includes(folderId);
    const outsideMessages = messages
      .filter((message) => untilMs && !hasLabel(session, message, 'inbox'))
      .map((message) => (isLabelled(message) ? { ...message, folderId: 'archive' } : message));
    return combineSteps([
      setSnoozeTimes(session, messages, () => untilMs),
      enqueueMove(session, outsideMessages, 'inbox'),
    ]);
  });
}
