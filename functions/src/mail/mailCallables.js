import { MAIL, SECOND_MS } from '@daysheaf/config';
import { CONNECTION_SECRET_NAMES } from '../accounts/openConnection.js';
import { mailCommandSchema, readRequestSchema, sendRequestSchema } from './mailSchemas.js';
import { runWithMailAdapter } from './runWithMailAdapter.js';
import { sendOnce } from './sendOnce.js';

// The handlers import the MIME libraries on first use, since every function loads this module.
const MAIL_DEFINITION = { requiresEntitlement: true, secretNames: CONNECTION_SECRET_NAMES };
// A call holds several copies of a message, which can have 60 MB.
const MESSAGE_OPTIONS = { memory: '4GiB', concurrency: 8, maxInstances: 50 };
const timeoutSeconds = MAIL.timeoutMs / SECOND_MS;

/** Callable that reads folders, headers, changes, messages and attachments from a provider. */
export const readMail = {
  ...MAIL_DEFINITION,
  options: { ...MESSAGE_OPTIONS, timeoutSeconds },
  schema: readRequestSchema,
  async handle(dependencies, { uid, data: { accountId, type, ...request } }) {
    const { READ_OPERATIONS } = await import('./readOperations.js');
    return runWithMailAdapter(dependencies, { uid, accountId }, (adapter) =>
      READ_OPERATIONS[type](adapter, request, dependencies.clock),
    );
  },
};

/** Callable that marks or moves messages. Both are idempotent, so it stores nothing. */
export const runMailCommand = {
  ...MAIL_DEFINITION,
  options: { memory: '1GiB', concurrency: 40, timeoutSeconds },
  schema: mailCommandSchema,
  async handle(dependencies, { uid, data }) {
    await runWithMailAdapter(dependencies, { uid, accountId: data.accountId }, (adapter) =>
      data.type === 'mark' ? adapter.markMessages(data) : adapter.moveMessages(data),
    );
    return {};
  },
};

/** Callable that sends a message at most once per `commandId`. */
export const sendMail = {
  ...MAIL_DEFINITION,
  options: { ...MESSAGE_OPTIONS, timeoutSeconds: MAIL.sendTimeoutMs / SECOND_MS },
  schema: sendRequestSchema,
  async handle(dependencies, { uid, data }) {
    const { sendMessage } = await import('./sendMessage.js');
    const command = { ...data, uid };
    await sendOnce(dependencies, command, () => sendMessage(dependencies, command));
    return {};
  },
};
