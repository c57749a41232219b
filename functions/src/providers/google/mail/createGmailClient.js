import { createJsonClient, ignoreReasons } from '../../http/createJsonClient.js';
import { createStatusError } from '../../http/createStatusError.js';
import { encodeId } from '../../http/mail/deviceInput.js';
import { memoiseByMailbox } from '../../http/mail/memoiseByMailbox.js';
import { retryRateLimited } from '../../http/retryRateLimited.js';
import { REASONS_BY_GOOGLE_REASON } from '../createGoogleAdapter.js';
import { createQuotaBudget } from './createQuotaBudget.js';
import { createBatchRequest, readBatchResponse } from './multipart.js';

/** Gmail runs a batch's members concurrently, and throttles those of larger batches. */
export const BATCH_SIZE = 25;

const METADATA_QUERY = { format: 'metadata', metadataHeaders: ['From', 'To', 'Cc', 'Subject'] };

// `unitCount` is the cost against the quota, in a project created since May 2026.
const OPERATIONS = {
  getProfile: { path: '/profile', unitCount: 1 },
  listLabels: { path: '/labels', unitCount: 1 },
  getLabel: { path: '/labels/{id}', unitCount: 1 },
  listHistory: { path: '/history', unitCount: 2 },
  listMessages: { path: '/messages', unitCount: 5 },
  getMetadata: { path: '/messages/{id}', query: METADATA_QUERY, unitCount: 20 },
  getRaw: { path: '/messages/{id}', query: { format: 'raw' }, unitCount: 60 },
  getThread: { path: '/threads/{id}', query: METADATA_QUERY, unitCount: 40 },
  modifyMessage: { method: 'POST', path: '/messages/{id}/modify', unitCount: 5 },
  modifyMessages: { method: 'POST', path: '/messages/batchModify', unitCount: 50 },
  trashMessage: { method: 'POST', path: '/messages/{id}/trash', unitCount: 20 },
  untrashMessage: { method: 'POST', path: '/messages/{id}/untrash', unitCount: 5 },
  sendMessage: {
    method: 'POST',
    prefix: '/upload',
    path: '/messages/send',
    query: { uploadType: 'multipart' },
    unitCount: 100,
  },
};

// These causes share their status and their `reason` with others.
const REASONS_BY_MESSAGE_PATTERN = [
  [/mail service not enabled/i, 'mailNotEnabled'],
  [/mail sending|sending limit/i, 'sendLimitReached'],
  [/invalid (to|cc|bcc) header|recipient address required/i, 'recipientsRejected'],
  [/invalid (thread_)?id value/i, 'notFound'],
];
const REASONS_BY_GMAIL_REASON = { ...REASONS_BY_GOOGLE_REASON, domainPolicy: 'mailNotEnabled' };
const REASONS_BY_STATUS = { 403: 'providerRefused', 413: 'messageTooLarge' };

function createError(response, { message = '', errors } = {}) {
  const reason =
    REASONS_BY_MESSAGE_PATTERN.find(([pattern]) => pattern.test(message))?.[1] ??
    REASONS_BY_GMAIL_REASON[errors?.[0]?.reason] ??
    REASONS_BY_STATUS[response.status];
  const error = createStatusError(response, reason);
  // Gmail names the end of a long throttle in its message, and extends it at each earlier request.
  const retryAfterMs = Date.parse(/Retry after (\S+Z)/.exec(message)?.[1]) - Date.now();
  if (retryAfterMs > 0) error.details.retryAfterMs ??= retryAfterMs;
  return error;
}

const getQuotaBudget = memoiseByMailbox(createQuotaBudget);

/**
 * Creates a client of the Gmail API that charges each call to the mailbox's quota budget.
 * @param {{address: string, baseUrl: string, fetch: Function}} connection
 * @param {import('./createQuotaBudget.js').Priority} priority
 */
export function createGmailClient(connection, priority) {
  const { origin, pathname } = new URL(connection.baseUrl);
  const jsonClient = createJsonClient(connection, { createError });
  const budget = getQuotaBudget(connection);

  function createRequest(operationName, { id, query, ...options }) {
    const { method = 'GET', prefix = '', path, query: fixedQuery } = OPERATIONS[operationName];
    const resourcePath = path.replace('{id}', () => encodeId(id));
    const url = new URL(`${prefix}${pathname}/users/me${resourcePath}`, origin);
    for (const [name, values] of Object.entries({ ...fixedQuery, ...query })) {
      for (const value of [values].flat().filter(Boolean)) url.searchParams.append(name, value);
    }
    return { ...options, method, url };
  }

  /** `parameters` are `id`, `query` and the options of the JSON client's `sendRequest`. */
  async function sendCall(operationName, parameters = {}) {
    const { method, url, ...options } = createRequest(operationName, parameters);
    budget.reserveUnits(OPERATIONS[operationName].unitCount, priority);
    return jsonClient.sendRequest(method, url, options);
  }

  // Stores each member's `result`, and throws if Gmail throttled one.
  async function sendMembers(members) {
    const responses = await jsonClient.sendRequest('POST', `${origin}/batch${pathname}`, {
      ...createBatchRequest(members.map(({ request }) => request)),
      readBody: readBatchResponse,
    });
    let throttleError;
    for (const [index, member] of members.entries()) {
      const response = responses[index];
      const error = response?.status >= 300 ? createError(response, response.body?.error) : null;
      if (!error) member.result = response?.body ?? undefined;
      else if (error.reason === 'notFound') member.result = null;
      else if (error.reason === 'rateLimited') throttleError = error;
    }
    if (throttleError) throw throttleError;
  }

  /**
   * Calls an idempotent operation for each of `ids`, in batches. Throttled members are sent again
   * with backoff; a member that fails otherwise is sent once more, alone.
   * @param {string} operationName
   * @param {{ids: string[], body?: object, ignoredReasons?: string[]}} parameters
   * @returns {Promise<(object | null)[]>} Null for a message that does not exist, or whose call
   *   failed with one of `ignoredReasons`.
   */
  async function sendBatch(operationName, { ids, body, ignoredReasons = [] }) {
    if (ids.length === 0) return [];
    const members = ids.map((id) => ({ id, request: createRequest(operationName, { id, body }) }));
    const isPending = ({ result }) => result === undefined;
    budget.reserveUnits(OPERATIONS[operationName].unitCount * ids.length, priority);
    for (let offset = 0; offset < members.length; offset += BATCH_SIZE) {
      const batch = members.slice(offset, offset + BATCH_SIZE);
      await retryRateLimited(() => sendMembers(batch.filter(isPending)));
    }
    for (const member of members.filter(isPending)) {
      const call = sendCall(operationName, { id: member.id, body });
      member.result = await ignoreReasons(['notFound', ...ignoredReasons], call);
    }
    return members.map(({ result }) => result);
  }

  return { sendCall, sendBatch };
}
