import { ServiceError } from '@daysheaf/core';
import * as v from 'valibot';

// Excludes "." and "..", which stay path segments of their own after percent-encoding.
const ID_PATTERN = /^[\w+/=-]+$/;
const MAX_TIME_MS = Date.UTC(9999, 11, 31);
// Quotation marks, the escape character and the wildcard have a meaning inside a quoted phrase.
const PHRASE_SYNTAX_PATTERN = /["“”„\\*]/g;

/** Validates a provider's id in a token. */
export const idSchema = v.pipe(v.string(), v.regex(ID_PATTERN));

/** Validates a time in a token. */
export const timeSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_TIME_MS));

/** Validates a page token that names the last message of the previous page. */
export const positionSchema = v.object({ receivedAt: timeSchema, id: idSchema });

/** Parses the JSON of a page token or a cursor. Throws `cursorExpired` unless it fits `schema`. */
export function parseToken(schema, token) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), token);
  if (result.success) return result.output;
  throw new ServiceError('cursorExpired', 'The page token or cursor is malformed.');
}

/** Encodes `id` as one segment of a URL's path. Throws `notFound` if no provider issues such ids. */
export function encodeId(id) {
  if (v.is(idSchema, id)) return encodeURIComponent(id);
  throw new ServiceError('notFound', 'The id is malformed.');
}

/** Returns the distinct, well-formed message ids of `targets`. */
export const listTargetIds = (targets) =>
  [...new Set(targets.map(({ reference }) => reference))].filter((id) => v.is(idSchema, id));

/**
 * Quotes each word of `query`, so that neither Gmail nor Exchange reads it as an operator.
 * @returns {string[] | null} Null if `query` has words, but none that can match.
 */
export function quoteSearchWords(query) {
  const words = query.split(/\s+/).map((word) => word.replace(PHRASE_SYNTAX_PATTERN, ' ').trim());
  const phrases = words.filter(Boolean).map((word) => `"${word}"`);
  return phrases.length === 0 && query.trim() ? null : phrases;
}
