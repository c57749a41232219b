import * as v from 'valibot';
import { canAppend, findExceededLimit, isNumber, isSingleNumber } from './tokens.js';

const TOKEN_PATTERN = /^([-+*/()%]|\d{1,400}(\.\d{0,400}|\/[1-9]\d{0,400})?)$/;
const MAX_INSTANT_MS = Date.UTC(9999, 0);

const followsGrammar = (tokens) =>
  !findExceededLimit(tokens) &&
  tokens.every((token, index) => canAppend(tokens.slice(0, index), token));

const TOKENS_SCHEMA = v.pipe(
  v.array(v.pipe(v.string(), v.regex(TOKEN_PATTERN))),
  v.check(followsGrammar),
);
const EXPRESSION_SCHEMA = v.pipe(TOKENS_SCHEMA, v.someItem(isNumber));
const RESULT_SCHEMA = v.pipe(TOKENS_SCHEMA, v.check(isSingleNumber));

const ENTRY_SCHEMA = v.object({
  id: v.string(),
  at: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_INSTANT_MS)),
  expression: EXPRESSION_SCHEMA,
  result: RESULT_SCHEMA,
});

// Every change validates the whole history, so each entry object is checked only once.
const validEntries = new WeakSet();

function isValidEntry(entry) {
  if (!validEntries.has(entry) && v.is(ENTRY_SCHEMA, entry)) validEntries.add(entry);
  return validEntries.has(entry);
}

/** The stored `HistoryEntry` list, newest first. An invalid entry is left out. */
export const HISTORY_SCHEMA = v.pipe(v.array(v.unknown()), v.filterItems(isValidEntry));

/** A stored `Calculation`, without its `error`. */
export const CALCULATION_SCHEMA = v.union([
  v.object({ tokens: TOKENS_SCHEMA, source: v.null() }),
  v.object({ tokens: RESULT_SCHEMA, source: EXPRESSION_SCHEMA }),
]);
