import { DAY_MS } from '@daysheaf/config';
import { decodeField, getField } from '../mail/mime.js';
import { hasFlag } from './flags.js';
import { ImapError, parseSequenceSet } from './syntax.js';

const DATE_TESTS = {
  SINCE: (offsetMs) => offsetMs >= 0,
  BEFORE: (offsetMs) => offsetMs < 0,
  ON: (offsetMs) => offsetMs >= 0 && offsetMs < DAY_MS,
};

function createTextTest(token, readText) {
  const phrase = Buffer.from(token, 'latin1').toString().toLowerCase();
  return ({ content }) => readText(content).toLowerCase().includes(phrase);
}

function parseContentKey(key, tokens) {
  if (key === 'BODY') return createTextTest(tokens.shift(), ({ text }) => text);
  if (key === 'TEXT')
    return createTextTest(tokens.shift(), ({ root, text }) => decodeField(root.header) + text);
  if (/^(SUBJECT|FROM|TO|CC|BCC|HEADER)$/.test(key)) {
    const name = key === 'HEADER' ? tokens.shift() : key;
    return createTextTest(tokens.shift(), ({ root }) => decodeField(getField(root, name)));
  }
  if (DATE_TESTS[key]) {
    const dayMs = Date.parse(`${tokens.shift()} UTC`);
    if (Number.isNaN(dayMs)) throw new ImapError(`BAD Invalid date after ${key}`);
    return ({ message }) => DATE_TESTS[key](message.receivedAt - dayMs);
  }
  const [, negation, flag] = /^(UN)?(SEEN|FLAGGED|DELETED|DRAFT|ANSWERED)$/.exec(key) ?? [];
  if (!flag) throw new ImapError(`BAD Unsupported search key ${key}`);
  return ({ message }) => hasFlag(message, `\\${flag}`) === !negation;
}

function parseKey(tokens, uids) {
  const token = tokens.shift();
  if (Array.isArray(token)) return parseSearch(token, uids);
  const key = token.toUpperCase();
  if (key === 'ALL') return () => true;
  if (key === 'NOT') {
    const test = parseKey(tokens, uids);
    return (entry) => !test(entry);
  }
  if (key === 'OR') {
    const tests = [parseKey(tokens, uids), parseKey(tokens, uids)];
    return (entry) => tests.some((test) => test(entry));
  }
  if (key === 'UID') {
    const includes = parseSequenceSet(tokens.shift(), uids.at(-1));
    return ({ message }) => includes(message.uid);
  }
  if (!/^[\d*]/.test(key)) return parseContentKey(key, tokens);
  const includes = parseSequenceSet(key, uids.length);
  return ({ sequenceNumber }) => includes(sequenceNumber);
}

/**
 * Parses the keys of a SEARCH. Text is compared after decoding, and dates are in UTC.
 * @param {Array} keys
 * @param {number[]} uids Those of the selected folder, in order.
 * @returns {(entry: {message: object, content: object, sequenceNumber: number}) => boolean}
 */
export function parseSearch(keys, uids) {
  const tokens = keys.slice(/^CHARSET$/i.test(keys[0]) ? 2 : 0);
  const tests = [];
  while (tokens.length > 0) tests.push(parseKey(tokens, uids));
  return (entry) => tests.every((test) => test(entry));
}
