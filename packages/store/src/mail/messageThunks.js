import { getOrCompute } from '@daysheaf/core';
import { listEvictedKeys, readBody } from './cache/bodyStorage.js';
import { PRIORITY } from './Mailbox.js';
import { createMailThunk } from './MailSession.js';
import { createMessage, createTarget, getMessageKey } from './messageLists.js';
import { selectKnownCopies } from './selectors/cacheSelectors.js';
import { getThreadKey, selectMessage, selectMessageBody } from './selectors/messageSelectors.js';
import { fetchMessages } from './work/fetchMessages.js';
import { createSortedMessages, setResult, trackResultRequest } from './work/results.js';

/** @typedef {import('./selectors/messageSelectors.js').Link} Link */

const MEMORY_LIMITS = { maxCount: 60, maxLength: 20_000_000 };

const priority = PRIORITY.user;

const getBodyLength = ({ body }) => (body ? body.html.length + body.text.length : 0);

function setBody({ session, isOpen }, link, entry) {
  if (!isOpen) return;
  const bodies = new Map(session.state.bodies);
  bodies.delete(getMessageKey(link));
  bodies.set(getMessageKey(link), entry);
  const lengths = new Map([...bodies].map(([key, value]) => [key, getBodyLength(value)]));
  for (const key of listEvictedKeys(lengths, MEMORY_LIMITS)) bodies.delete(key);
  session.publish({ bodies });
}

// An open message stays selectable after it has left every cached folder.
function retainHeader(mailbox, header) {
  const message = createMessage(mailbox.accountId, header);
  setResult(mailbox, `message/${message.key}`, { messages: [message] });
}

// The server knows nothing of a move that is only predicted.
const findServerLink = (state, link) => selectKnownCopies(state, link)[0] ?? link;

async function showStoredBody(mailbox, link) {
  const { session, scope } = mailbox;
  const stored = await readBody(scope, link).catch((error) => {
    session.logFailure('mail.loadFailed', error);
  });
  if (!stored) return null;
  setBody(mailbox, link, { body: stored.body, failureReason: null });
  stored.recordUse().catch((error) => session.logFailure('mail.saveFailed', error));
  return stored.header;
}

async function loadBody(mailbox, link) {
  const { session } = mailbox;
  const getEntry = () => selectMessageBody(session.getState(), link);
  const findKnownCopy = () => selectKnownCopies(session.getState(), link)[0];
  const showFailure = (failureReason) =>
    getEntry().body || setBody(mailbox, link, { body: null, failureReason });

  let storedHeader;
  if (getEntry().failureReason) showFailure(null);
  if (getEntry().body && findKnownCopy()) setBody(mailbox, link, getEntry());
  else storedHeader = await showStoredBody(mailbox, link);

  if (!findKnownCopy()) await mailbox.loaded;
  const knownCopy = findKnownCopy();
  if (knownCopy ?? storedHeader) retainHeader(mailbox, knownCopy ?? storedHeader);
  // A draft's body can change, and so can the header that was stored with a body.
  if (getEntry().body && knownCopy && knownCopy.folderId !== 'drafts') return;

  function onMessage(unused, { header, body, reason }) {
    if (!body) return showFailure(reason);
    retainHeader(mailbox, header);
    setBody(mailbox, link, { body, failureReason: null });
  }
  const serverLink = findServerLink(session.getState(), link);
  await fetchMessages(mailbox, [serverLink], { priority, onMessage }).catch((error) =>
    showFailure(session.logFailure('mail.readFailed', error)),
  );
}

/**
 * Loads a message's body from memory, storage or the server. `selectMessageBody` has the outcome.
 * @param {Link} link
 * @returns {Function} A thunk that never rejects.
 */
export function loadMessage(link) {
  return createMailThunk((session) =>
    getOrCompute(session.messageLoads, getMessageKey(link), (key) => {
      const mailbox = session.getMailbox(link.accountId);
      return trackResultRequest(mailbox, loadBody(mailbox, link)).finally(() =>
        session.messageLoads.delete(key),
      );
    }),
  );
}

/**
 * Reads a stored body into memory, for a message that is likely to be opened. Makes no request.
 * @param {Link} link
 * @returns {Function} A thunk that never rejects.
 */
export function preloadMessage(link) {
  return createMailThunk(async (session) => {
    const key = getMessageKey(link);
    if (session.state.bodies.has(key) || session.messageLoads.has(key)) return;
    await showStoredBody(session.getMailbox(link.accountId), link);
  });
}

/**
 * Asks the server for the rest of the open message's conversation, once that message has loaded.
 * @param {Link} link
 * @returns {Function} A thunk that never rejects.
 */
export function loadConversation(link) {
  return createMailThunk(async (session) => {
    const mailbox = session.getMailbox(link.accountId);
    session.conversationLink = link;
    await session.dispatch(loadMessage(link));
    const message = selectMessage(session.getState(), link);
    if (!message?.threadId || !mailbox.canRead) return;

    const { threadId, subject } = message;
    const isCancelled = () => session.conversationLink.reference !== link.reference;
    const request = mailbox
      .read({ type: 'thread', threadId, subject }, { priority, isCancelled })
      .then(({ headers }) => createSortedMessages(link.accountId, headers))
      .then((messages) => setResult(mailbox, getThreadKey(message), { messages }))
      .catch((error) => session.logFailure('mail.threadFailed', error));
    await trackResultRequest(mailbox, request);
  });
}

/**
 * @param {Link} link
 * @param {{index: number}} attachment
 * @returns {Function} A thunk that resolves to the attachment's content in Base64.
 */
export function downloadAttachment(link, { index }) {
  return createMailThunk(async (session) => {
    const mailbox = session.getMailbox(link.accountId);
    const target = createTarget(findServerLink(session.getState(), link));
    let content = '';
    for (let offset = 0; offset !== null;) {
      const chunk = await mailbox.read({ type: 'attachment', target, index, offset }, { priority });
      content += chunk.content;
      offset = chunk.nextOffset;
    }
    return content;
  });
}
