import { ApiError, assertRequest } from '../../ApiError.js';
import { createId } from '../../mail/Mailbox.js';
import { getField, replaceFields } from '../../mail/mime.js';
import { isDeliverable, listRecipients, parseContent } from '../../mail/parseContent.js';
import { formatLabelledMessage, formatMessage } from './formatMessage.js';
import { listLabelIds, listLabels, modifyLabels } from './labels.js';
import { listHistory, NOT_FOUND } from './listHistory.js';
import { isDiscarded, listMessages } from './listMessages.js';

const QUOTA_UNITS_PER_MINUTE = 6_000;
const MAX_BATCH_MODIFY_COUNT = 1_000;

function getMessage({ mailbox, id }) {
  assertRequest(/^[\da-f]{1,16}$/.test(id), 'invalidArgument', 'Invalid id value');
  const message = mailbox.findMessage(id);
  if (!message) throw new ApiError(...NOT_FOUND);
  return message;
}

const getProfile = ({ account, mailbox: { state } }) => ({
  emailAddress: account.email,
  messagesTotal: state.messages.length,
  historyId: String(state.revision),
});

const formatLabel = ({ id, name, type }) => ({ id, name, type });

function getLabel({ mailbox, id }) {
  const label = listLabels(mailbox).find((entry) => entry.id === id);
  if (!label) throw new ApiError(...NOT_FOUND);
  const messages = mailbox.state.messages
    .filter((message) => listLabelIds(mailbox, message).includes(id))
    .filter((message) => ['SPAM', 'TRASH'].includes(id) || !isDiscarded(message));
  return {
    ...formatLabel(label),
    messagesTotal: messages.length,
    messagesUnread: messages.filter(({ unread }) => unread).length,
  };
}

function getThread({ mailbox, id, query }) {
  const messages = mailbox.listMessages().filter(({ threadId }) => threadId === id);
  if (messages.length === 0) throw new ApiError(...NOT_FOUND);
  return {
    id,
    messages: messages.reverse().map((message) => formatMessage(mailbox, message, query)),
  };
}

function modifyMessage(call, changes = call.body) {
  const message = getMessage(call);
  modifyLabels(call.mailbox, [message], changes);
  return formatLabelledMessage(call.mailbox, message);
}

function modifyMessages({ mailbox, body: { ids = [], ...changes } }) {
  assertRequest(
    ids.length > 0 && ids.length <= MAX_BATCH_MODIFY_COUNT,
    'invalidArgument',
    'Invalid number of ids',
  );
  modifyLabels(
    mailbox,
    ids.flatMap((id) => mailbox.findMessage(id) ?? []),
    changes,
  );
}

async function sendMessage({
  account: { email },
  mailbox,
  acceptSend,
  body: { raw: source, threadId },
}) {
  if (threadId && !mailbox.state.messages.some((message) => message.threadId === threadId))
    throw new ApiError(...NOT_FOUND);
  const raw = replaceFields(source, { 'Message-ID': `<${createId()}@mail.gmail.test>` });
  const content = parseContent(raw);
  const recipients = listRecipients(content);
  assertRequest(recipients.length > 0, 'invalidArgument', 'Recipient address required');
  assertRequest(isDeliverable(recipients), 'invalidArgument', 'Invalid To header');
  const isInThread =
    ['In-Reply-To', 'References'].every((name) => getField(content.root, name)) &&
    threadId === mailbox.getThreadId(content);
  const message = mailbox.addMessage({
    raw,
    folder: 'sent',
    threadId: isInThread ? threadId : createId(),
  });
  await acceptSend({ email, recipients, raw: replaceFields(raw, { Bcc: null }) });
  return formatLabelledMessage(mailbox, message);
}

// The quota cost and the handler of each route.
const METHODS = {
  'GET profile': [1, getProfile],
  'GET labels': [1, ({ mailbox }) => ({ labels: listLabels(mailbox).map(formatLabel) })],
  'GET labels/:id': [1, getLabel],
  'GET history': [2, listHistory],
  'GET messages': [5, listMessages],
  'GET messages/:id': [20, (call) => formatMessage(call.mailbox, getMessage(call), call.query)],
  'GET threads/:id': [40, getThread],
  'POST messages/:id/modify': [5, modifyMessage],
  'POST messages/:id/trash': [20, (call) => modifyMessage(call, { addLabelIds: ['TRASH'] })],
  'POST messages/:id/untrash': [5, (call) => modifyMessage(call, { removeLabelIds: ['TRASH'] })],
  'POST messages/batchModify': [50, modifyMessages],
  'POST messages/send': [100, sendMessage],
};

/**
 * Charges and runs one call of the Gmail API, on its own or from a batch.
 * @param {object} context `account`, `mailbox`, `usage`, `takeFault` and `acceptSend`.
 * @param {{method: string, url: string, body?: object}} request The `raw` of a send is a Buffer.
 * @returns {Promise<{status: number, body?: object}>}
 */
export async function runMethod(context, { method, url, body = {} }) {
  const { account, usage } = context;
  const { pathname, searchParams: query } = new URL(url, 'http://localhost');
  const path = pathname.replace('/gmail/v1/users/me/', '');
  const [cost, handle] =
    METHODS[`${method} ${path}`] ?? METHODS[`${method} ${path.replace(/\/[^/]+/, '/:id')}`] ?? [];
  if (!handle)
    throw new ApiError(501, 'notImplemented', `The stand-in has no route ${method} ${pathname}.`);

  const units = query.get('format') === 'raw' ? cost * 3 : cost;
  if (usage.getUsage(account).quotaUsed + units > QUOTA_UNITS_PER_MINUTE) {
    throw new ApiError(
      403,
      'rateLimitExceeded',
      "Quota exceeded for limit 'Units per minute per user'.",
    );
  }
  usage.chargeQuota(account, units);
  const result = await handle({ ...context, id: path.split('/')[1], query, body });
  return { status: result ? 200 : 204, body: result };
}
