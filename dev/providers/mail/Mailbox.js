import { createHash, randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

const MAX_HISTORY_LENGTH = 2_000;
// Gmail's history ids are not contiguous.
const REVISION_STEP = 7;

/**
 * @typedef {object} Message
 * @property {string} id
 * @property {string} threadId
 * @property {string} hash The key of its source in the content store.
 * @property {number} receivedAt
 * @property {string[]} folders Standard ids or names. Only Gmail's messages have several.
 * @property {boolean} unread
 * @property {boolean} flagged
 * @property {string[]} [otherFlags] IMAP's other flags.
 * @property {number} uid IMAP's UID, which changes with the folder.
 * @property {number} revision The mailbox's revision at the last change.
 */

/** Creates an id for a message or a thread. */
export const createId = () => randomBytes(8).toString('hex');

/** Orders messages newest first. */
export const compareMessages = (first, second) =>
  second.receivedAt - first.receivedAt || second.id.localeCompare(first.id);

const getBaseSubject = ({ subject }) => subject.replace(/^((re|fwd?):\s*)+/i, '');
const getStatus = ({ folders, unread, flagged, uid }) => ({ folders, unread, flagged, uid });

/** The mail of one account at any stand-in. Its state is the JSON object `account.mailbox`. */
export class Mailbox {
  constructor(account, contents) {
    account.mailbox ??= {
      // As on many IMAP servers, the archive exists only once it has been used.
      folders: ['inbox', 'sent', 'drafts', 'junk', 'trash'],
      messages: [],
      history: [],
      revision: 1_000,
      oldestRevision: 1_000,
      uidValidity: Math.floor(Date.now() / 1_000),
      lastUids: {},
    };
    this.state = account.mailbox;
    this.contents = contents;
  }

  readContent(message) {
    return this.contents.read(message);
  }

  findMessage(id) {
    return this.state.messages.find((message) => message.id === id);
  }

  /** Returns the messages of `folder`, or of all folders, newest first. */
  listMessages(folder) {
    return this.state.messages
      .filter(({ folders }) => !folder || folders.includes(folder))
      .sort(compareMessages);
  }

  /** Returns the `{revision, id, threadId, before, after}` since `revision`, or null if it expired. */
  listChanges(revision) {
    const { history, oldestRevision } = this.state;
    if (!(revision >= oldestRevision && revision <= this.state.revision)) return null;
    return history.filter((change) => change.revision > revision);
  }

  /** A message joins a thread only if it refers to one of its messages and has its subject. */
  getThreadId(content) {
    const { references, messageId } = content;
    const isParent = (other) =>
      references.includes(other.messageId) && getBaseSubject(other) === getBaseSubject(content);
    const parent =
      references.length > 0 &&
      this.state.messages.find((message) => isParent(this.readContent(message)));
    if (parent) return parent.threadId;
    const key = `${references[0] || messageId || createId()} ${getBaseSubject(content)}`;
    return createHash('sha256').update(key).digest('hex').slice(0, 16);
  }

  /** Adds `folder`, and the parents that its slashes name, unless they exist. */
  addFolder(folder) {
    if (folder.includes('/')) this.addFolder(folder.slice(0, folder.lastIndexOf('/')));
    if (!this.state.folders.includes(folder)) this.state.folders.push(folder);
  }

  addMessage({ raw, folder, receivedAt = Date.now(), unread = false, flagged = false, ...fields }) {
    const message = {
      id: createId(),
      hash: this.contents.write(raw),
      receivedAt,
      unread,
      flagged,
      ...fields,
    };
    message.threadId ??= this.getThreadId(this.readContent(message));
    Object.assign(message, { folders: [folder], uid: this.#allocateUid(folder) });
    this.state.messages.push(message);
    this.#recordChange(message, null, getStatus(message));
    return message;
  }

  updateMessage(message, { folder, ...changes }) {
    const before = getStatus(message);
    Object.assign(
      message,
      changes,
      folder && { folders: [folder], uid: this.#allocateUid(folder) },
    );
    const after = getStatus(message);
    if (!isDeepStrictEqual(before, after)) this.#recordChange(message, before, after);
  }

  replaceContent(message, raw) {
    message.hash = this.contents.write(raw);
  }

  removeMessage(message) {
    this.state.messages = this.state.messages.filter((other) => other !== message);
    this.#recordChange(message, getStatus(message), null);
  }

  /** Expires every history id and delta token, and gives each message its neighbour's UID. */
  expireCursors() {
    const { state } = this;
    state.revision += REVISION_STEP;
    Object.assign(state, {
      history: [],
      oldestRevision: state.revision,
      uidValidity: state.uidValidity + 1,
    });
    for (const message of state.messages) message.uid += 1;
    for (const folder of Object.keys(state.lastUids)) state.lastUids[folder] += 1;
  }

  #allocateUid(folder) {
    this.addFolder(folder);
    this.state.lastUids[folder] = (this.state.lastUids[folder] ?? 0) + 1;
    return this.state.lastUids[folder];
  }

  #recordChange(message, before, after) {
    const { state } = this;
    state.revision += REVISION_STEP;
    message.revision = state.revision;
    const { revision, id, threadId } = message;
    state.history.push({ revision, id, threadId, before, after });
    if (state.history.length > MAX_HISTORY_LENGTH)
      state.oldestRevision = state.history.shift().revision;
  }
}
