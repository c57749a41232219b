import { UNDO_TIMEOUT_MS } from '@daysheaf/config';

/**
 * A change to a connected account, which a callable applies once per `id`.
 * @typedef {object} Command
 * @property {string} id Sent as `commandId`.
 * @property {string} accountId
 * @property {string} functionName
 * @property {object} [data] The rest of the callable's argument.
 * @property {string} [dataKey] The storage key of `data`, if that is too large for the queue.
 * @property {number} timeoutMs
 * @property {object} summary What the user entered.
 * @property {'queued' | 'sent' | 'answered' | 'settled' | 'refused'} status A `sent` command may
 *   have been applied. An `answered` one has, but the device's cache does not reflect it yet.
 * @property {number} [queuedAt] When the user sent or retried a message.
 * @property {number} [heldUntil] When Undo ends.
 * @property {number} [holdMs] How long Undo lasts, if not `UNDO_TIMEOUT_MS`.
 * @property {{provisionalId: string, resultKey: string}} [creates] Until the command is answered,
 *   `provisionalId` stands for the property `resultKey` of its result.
 * @property {string | null} [createdId] That property, once the command is answered.
 * @property {string} [dependsOn] A provisional id that occurs in `data`.
 * @property {string} [reason] Why the command was refused.
 * @property {object} [details]
 */

const MAX_SETTLED_COMMAND_COUNT = 50;

/** The callable that sends a message. */
export const SEND_MAIL_FUNCTION = 'sendMail';

/** @type {(command: Command) => boolean} */
export const sendsMail = ({ functionName }) => functionName === SEND_MAIL_FUNCTION;

/** @type {(command: Command) => boolean} */
export const isUnanswered = ({ status }) => status === 'queued' || status === 'sent';

/** @type {(command: Command) => boolean} Whether the source can be ahead of the device's cache. */
export const mayBeApplied = ({ status }) => status === 'sent' || status === 'answered';

/**
 * @param {{accountId: string, functionName: string}} command
 * @returns {string} Commands with the same key are sent in order, independently of the others.
 */
export function getQueueKey({ accountId, functionName }) {
  return `${accountId}/${functionName}`;
}

/**
 * @param {Command} command
 * @param {number} nowMs
 * @returns {number} How long the command is still held for Undo, or 0.
 */
export function getRemainingHoldMs({ status, heldUntil, holdMs = UNDO_TIMEOUT_MS }, nowMs) {
  // A longer remainder means that the device's clock was set back.
  const remainingMs = heldUntil - nowMs;
  return status === 'queued' && remainingMs > 0 && remainingMs <= holdMs ? remainingMs : 0;
}

/**
 * @param {Command[]} commands
 * @param {string} provisionalId
 * @returns {Command | undefined} The command that creates what `provisionalId` stands for.
 */
export function findCreatingCommand(commands, provisionalId) {
  return commands.find(({ creates }) => creates?.provisionalId === provisionalId);
}

/**
 * @param {Command[]} commands
 * @param {string} id
 * @returns {string} The real id of a provisional one whose command is answered; else `id`.
 */
export function resolveId(commands, id) {
  return findCreatingCommand(commands, id)?.createdId ?? id;
}

/**
 * Drops the content of commands that the device's cache reflects. The ids that the latest of them
 * created remain, because an open screen or a later command can still hold the provisional id.
 * @param {Command[]} commands
 * @param {string[]} settledIds
 * @returns {Command[]}
 */
export function settleCommands(commands, settledIds) {
  const remainingCommands = commands.flatMap((command) => {
    const { id, accountId, creates, createdId } = command;
    if (!settledIds.includes(id)) return command;
    return creates ? { id, accountId, status: 'settled', creates, createdId } : [];
  });
  const neededIds = new Set(remainingCommands.map(({ dependsOn }) => dependsOn));
  const expiredCommands = remainingCommands
    .filter(({ status, creates }) => status === 'settled' && !neededIds.has(creates.provisionalId))
    .slice(0, -MAX_SETTLED_COMMAND_COUNT);
  return remainingCommands.filter((command) => !expiredCommands.includes(command));
}
