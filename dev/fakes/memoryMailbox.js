import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import { createBody, createHeader, createStoredMessage } from './memoryMailMessages.js';

const ATTACHMENT_CHUNK_LENGTH = 4_000;

const isDiscardFolder = (folderId) => folderId === 'junk' || folderId === 'trash';
const compareMessages = (left, right) =>
  right.receivedAt - left.receivedAt || right.sequence - left.sequence;

function listPage(messages, { folderId, pageToken, limit = MAIL.pageSize }) {
  const position = pageToken && JSON.parse(pageToken);
  const remaining = messages.filter(
    (message) => !position || compareMessages(message, position) > 0,
  );
  const { receivedAt, sequence } = remaining[limit - 1] ?? {};
  return {
    headers: remaining.slice(0, limit).map((message) => createHeader(message, folderId)),
    nextPageToken: remaining.length > limit ? JSON.stringify({ receivedAt, sequence }) : null,
  };
}

function moveLabels(message, sourceId, folderId) {
  const isFixed = (id) => id === 'sent' || id === 'drafts';
  const removedIds = [sourceId, 'archive', 'junk', 'trash', folderId === 'archive' && 'inbox'];
  const labelIds = (message.labelIds ?? message.folderIds)
    .filter((id) => isFixed(id) || !removedIds.includes(id))
    .concat(folderId === 'archive' ? [] : folderId);
  const mainId = labelIds.find((id) => id === 'inbox') ?? labelIds.find(isFixed) ?? 'archive';
  message.labelIds = labelIds;
  message.folderIds = isDiscardFolder(folderId) ? [folderId] : [...new Set([mainId, ...labelIds])];
}

/**
 * One account's mail on the in-memory server. With `hasLabels` it behaves as Gmail: a message can
 * be in several folders and keeps its id. Otherwise a move changes the id, as in IMAP.
 */
export class MemoryMailbox {
  #options;
  #messages = [];
  #sequence = 0;
  #history = [];
  #minCursor = 0;
  #commandIds = new Set();

  /** The `MailFolder`s. */
  folders = [];
  /** Every `OutgoingMessage` that was accepted. */
  sentMessages = [];

  /** @param {{address: string, hasLabels: boolean, getNowMs: () => number}} options */
  constructor(options) {
    this.#options = options;
    this.address = options.address;
  }

  /** Adds a message, and returns its header. `createStoredMessage` describes `fields`. */
  addMessage(fields) {
    const { address, getNowMs } = this.#options;
    const defaults = { to: [{ name: '', address }], receivedAt: getNowMs() };
    this.#messages.push(createStoredMessage(++this.#sequence, { ...defaults, ...fields }));
    this.#history.push({ id: this.#messages.at(-1).id, isMove: true });
    return createHeader(this.#messages.at(-1));
  }

  /** Applies `{unread, flagged, folderId}` to the messages with `subject`, as another client. */
  changeMessage(subject, changes) {
    for (const message of this.#messages) {
      if (message.subject === subject) this.#change(message, message.folderIds[0], changes);
    }
  }

  removeMessage(subject) {
    const removed = this.#messages.filter((message) => message.subject === subject);
    this.#history.push(...removed.map(({ id }) => ({ id, isMove: true })));
    this.#messages = this.#messages.filter((message) => !removed.includes(message));
  }

  /** Returns a folder's headers, newest first. */
  listMessages(folderId) {
    return this.#list(folderId).map((message) => createHeader(message, folderId));
  }

  expireCursors() {
    this.#minCursor = this.#history.push({});
  }

  /** Answers `readMail`. */
  read(request) {
    const readers = {
      folders: () => ({ folders: [...this.folders] }),
      page: () => this.#readPage(request),
      changes: () => this.#readChanges(request),
      search: () => this.#search(request),
      thread: () => this.#readThread(request),
      messages: () => ({ messages: request.targets.map((target) => this.#readMessage(target)) }),
      attachment: () => this.#readAttachment(request),
    };
    return readers[request.type]();
  }

  /** Answers `runMailCommand`. */
  runCommand({ commandId, targets, unread, flagged, folderId }) {
    if (folderId) this.#assertFolder(folderId);
    if (this.#commandIds.has(commandId)) return;
    this.#commandIds.add(commandId);
    for (const target of targets) {
      const message = this.#find(target);
      if (message) this.#change(message, target.folderId, { unread, flagged, folderId });
    }
  }

  /** Files the Sent copy, and returns the fields to deliver; null for a repeated `commandId`. */
  send({ commandId, message }) {
    if (this.#commandIds.has(commandId)) return null;
    this.#commandIds.add(commandId);
    this.sentMessages.push(message);
    const { senderName, to, cc, subject, text, attachments, thread } = message;
    const from = { name: senderName, address: this.address };
    const fields = { from, to, cc, subject, text, attachments };
    const threadFields = thread?.threadId && { threadId: thread.threadId };
    this.addMessage({ ...fields, ...threadFields, folderId: 'sent', unread: false });
    return fields;
  }

  #assertFolder(folderId) {
    if (STANDARD_FOLDER_IDS.includes(folderId)) return;
    if (this.folders.some(({ id }) => id === folderId)) return;
    throw new ServiceError('folderNotFound', 'folderId names no folder.');
  }

  #list(folderId) {
    if (folderId) this.#assertFolder(folderId);
    const isListed = ({ folderIds }) =>
      folderId ? folderIds.includes(folderId) : !isDiscardFolder(folderIds[0]);
    return this.#messages.filter(isListed).sort(compareMessages);
  }

  #find({ reference, folderId }) {
    const copies = this.#messages.filter((message) => message.reference === reference);
    return copies.find(({ folderIds }) => folderIds.includes(folderId)) ?? copies[0];
  }

  #change(message, sourceId, { unread = message.unread, flagged = message.flagged, folderId }) {
    Object.assign(message, { unread, flagged });
    this.#history.push({ id: message.id, isMove: Boolean(folderId) });
    if (!folderId) return;
    if (this.#options.hasLabels) {
      moveLabels(message, sourceId, folderId);
    } else if (message.folderIds[0] !== folderId) {
      Object.assign(message, { id: `id-${++this.#sequence}`, folderIds: [folderId] });
      this.#history.push({ id: message.id, isMove: true });
    }
  }

  #createCursor(folderId) {
    const unreadCount = this.#list(folderId).filter(({ unread }) => unread).length;
    return { cursor: String(this.#history.length), unreadCount };
  }

  #readPage(request) {
    const page = listPage(this.#list(request.folderId), request);
    return request.pageToken ? page : { ...page, ...this.#createCursor(request.folderId) };
  }

  #readChanges({ folderId, cursor, since }) {
    if (cursor < this.#minCursor) throw new ServiceError('cursorExpired', 'cursor has expired.');
    const history = this.#history.slice(Number(cursor));
    const changedIds = new Set(history.map(({ id }) => id));
    const movedIds = new Set(history.filter(({ isMove }) => isMove).map(({ id }) => id));
    const messages = this.#list(folderId).filter(({ id }) => changedIds.delete(id));
    return {
      ...this.#createCursor(folderId),
      hasMore: false,
      headers: messages
        .filter(({ id, receivedAt }) => movedIds.has(id) && receivedAt >= since)
        .map((message) => createHeader(message, folderId)),
      updates: messages.map(({ id, unread, flagged }) => ({ id, unread, flagged })),
      removedIds: [...changedIds],
      presentIds: null,
    };
  }

  #search(request) {
    const words = request.query.toLowerCase().split(/\s+/);
    const matches = this.#list(request.folderId).filter(({ subject, from, to, text, unread }) => {
      const content = [subject, text, ...[from, ...to].flatMap(Object.values)].join(' ');
      const hasWords = words.every((word) => content.toLowerCase().includes(word));
      return hasWords && (unread || !request.isUnreadOnly);
    });
    return listPage(matches, request);
  }

  #readThread({ threadId }) {
    const messages = this.#list(null).filter(
      (message) => message.threadId === threadId && message.folderIds[0] !== 'drafts',
    );
    return { headers: messages.map((message) => createHeader(message)) };
  }

  #readMessage(target) {
    const message = this.#find(target);
    if (!message) return { reason: 'notFound' };
    return { header: createHeader(message, target.folderId), body: createBody(message) };
  }

  #readAttachment({ target, index, offset }) {
    const attachment = this.#find(target)?.attachments[index];
    if (!attachment) throw new ServiceError('notFound', 'target has no attachment at index.');
    const end = offset + ATTACHMENT_CHUNK_LENGTH;
    const { content } = attachment;
    return { content: content.slice(offset, end), nextOffset: end < content.length ? end : null };
  }
}
