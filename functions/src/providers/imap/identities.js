import { hashValue } from './hashValue.js';

// A Message-ID can be missing or reused. Return-Path tells a delivered copy from the sent one.
const REFERENCE_FIELD_NAMES = ['message-id', 'return-path', 'date', 'from', 'to', 'subject'];
const FIELD_PATTERN = /^([\w-]+)[ \t]*:([^\n]*)/gm;
const MESSAGE_ID_PATTERN = /<[^<>]+>/;

/** The FETCH items that `identifyMessage` needs. */
export const IDENTITY_QUERY = Object.freeze({
  flags: true,
  size: true,
  headers: [...REFERENCE_FIELD_NAMES, 'cc', 'references', 'in-reply-to'],
});

/** Returns the first value of each field, unfolded, with one character per byte. */
function splitFields(headerBytes) {
  const text = headerBytes?.toString('latin1').replace(/\r?\n[ \t]+/g, ' ') ?? '';
  const fields = {};
  for (const [, name, value] of text.matchAll(FIELD_PATTERN)) {
    // `trim` would also remove 0xA0, which ends some UTF-8 characters.
    fields[name.toLowerCase()] ??= value.replace(/^[ \t]+|\r$/g, '');
  }
  return fields;
}

const findMessageId = (text) => MESSAGE_ID_PATTERN.exec(text ?? '')?.[0];

/** Adds `fields`, `messageId`, `reference` and `threadId` to a fetched message. */
export function identifyMessage(message) {
  const fields = splitFields(message.headers || undefined);
  const messageId = findMessageId(fields['message-id']);
  const values = [...REFERENCE_FIELD_NAMES.map((name) => fields[name]), messageId ?? message.size];
  const reference = `${message.receivedAt.toString(36)}-${hashValue(values.join('\n'))}`;
  const rootId =
    findMessageId(fields.references) ?? findMessageId(fields['in-reply-to']) ?? messageId;
  return { ...message, fields, messageId, reference, threadId: hashValue(rootId ?? reference) };
}

/** Returns whether a message is not flagged \Deleted. */
export function isVisible({ flags }) {
  return !flags?.has('\\Deleted');
}

/** Fetches and identifies the visible messages among `uids`. */
export async function fetchIdentities(session, uids) {
  return (await session.fetch(uids, IDENTITY_QUERY)).filter(isVisible).map(identifyMessage);
}

/** Returns the `receivedAt` of a reference, or NaN if it is malformed. */
export function parseReferenceTime(reference) {
  return parseInt(/^([\da-z]{1,10})-/.exec(reference)?.[1] ?? '', 36);
}

/** Returns the `id` of a header. */
export function formatId({ uidValidity }, uid) {
  return `${uidValidity}-${uid}`;
}

/** Returns the UID in `id`, or null if `id` is not one of the folder's UIDVALIDITY. */
export function parseUid(folder, id) {
  const uid = Number(id?.split('-')[1]) >>> 0;
  return uid > 0 && formatId(folder, uid) === id ? uid : null;
}
