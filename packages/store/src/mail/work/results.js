import { applyEffect } from '../commandEffects.js';
import { compareMessages, createMessage } from '../messageLists.js';
import { selectIsGmail } from '../selectors/cacheSelectors.js';

const MAX_RESULT_COUNT = 60;

const getKind = (key) => key.slice(0, key.indexOf('/'));

/** @type {(accountId: string, headers: object[]) => object[]} */
export const createSortedMessages = (accountId, headers) =>
  headers.map((header) => createMessage(accountId, header)).sort(compareMessages);

/**
 * Publishes a result, and drops the oldest one of its kind beyond the limit.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {string} key Starts with the kind and a slash.
 * @param {{messages: object[]}} result
 */
export function setResult({ session, accountId, isOpen }, key, result) {
  if (!isOpen) return;
  const results = new Map(session.state.results);
  results.delete(key);
  results.set(key, { ...result, accountId });
  const keys = [...results.keys()].filter((other) => getKind(other) === getKind(key));
  if (keys.length > MAX_RESULT_COUNT) results.delete(keys[0]);
  session.publish({ results });
}

/**
 * Keeps the effects of commands predicted until `request` has published its result, which can
 * predate them.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {Promise<unknown>} request
 * @returns {Promise<unknown>}
 */
export function trackResultRequest(mailbox, request) {
  mailbox.resultRequests.add(request);
  return request.finally(() => mailbox.resultRequests.delete(request));
}

/**
 * @param {object} state
 * @param {object} command One that the server has applied.
 * @returns {Map<string, object>} The results with its effect.
 */
export function applyCommandToResults(state, { accountId, summary: { messages, changes } }) {
  const messagesByKey = new Map(messages.map((message) => [message.key, message]));
  const isGmail = selectIsGmail(state, accountId);
  function changeCopy(copy) {
    const message = messagesByKey.get(copy.key);
    return message ? applyEffect([copy], { message, changes, isGmail })[0] : copy;
  }

  const results = new Map(state.mail.results);
  for (const [key, result] of results) {
    if (!result.messages.some((copy) => messagesByKey.has(copy.key))) continue;
    results.set(key, { ...result, messages: result.messages.map(changeCopy) });
  }
  return results;
}
