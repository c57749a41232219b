import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import * as v from 'valibot';
import { normaliseCharacters } from '../numbers/numberSymbols.js';
import { createTextSchema } from '../records/fieldSchemas.js';
import { TIMER_LIMIT_MESSAGES, TIMER_LIMITS } from './timerLimits.js';

const UNIT_LENGTHS_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS };

const nameSchema = createTextSchema({ label: 'Name', maxLength: TIMER_LIMITS.nameLength });

function parseCount(text, locale) {
  const digits = normaliseCharacters(text, locale).trim();
  return /^\d*$/.test(digits) ? Number(digits) : null;
}

/** @type {(name: string) => string | undefined} The message for a name that is too long. */
export const validateTimerName = (name) => v.safeParse(nameSchema, name).issues?.[0].message;

/**
 * Reads a typed duration. An empty field is 0, and a field can exceed 59, as in 90 minutes.
 * @param {{hours: string, minutes: string, seconds: string}} texts
 * @param {{languageTag: string}} locale
 * @returns {{durationMs: number | null, errors: Record<string, string>}} `errors` has messages by
 *   field name, or under `duration` for the sum. `durationMs` is null if there is one.
 */
export function parseTimerDuration(texts, locale) {
  const errors = {};
  let durationMs = 0;
  for (const [unit, unitMs] of Object.entries(UNIT_LENGTHS_MS)) {
    const count = parseCount(texts[unit], locale);
    if (count === null) errors[unit] = `Enter the ${unit} as a whole number.`;
    else durationMs += count * unitMs;
  }
  if (Object.keys(errors).length > 0) return { durationMs: null, errors };
  if (durationMs > 0 && durationMs <= TIMER_LIMITS.durationMs) return { durationMs, errors };
  const duration = TIMER_LIMIT_MESSAGES[durationMs === 0 ? 'tooShort' : 'tooLong'];
  return { durationMs: null, errors: { duration } };
}
