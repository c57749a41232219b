import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';

/** An e-mail address. Parsing trims it and converts it to lower case. */
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(LIMITS.emailLength),
  v.rfcEmail(),
  v.regex(/\.[^.@]+$/),
);

/**
 * Normalises a typed e-mail address.
 * @param {string} text
 * @returns {string | null} The address, or null when `text` is not one.
 */
export function parseEmailAddress(text) {
  const result = v.safeParse(emailSchema, text, { abortEarly: true });
  return result.success ? result.output : null;
}
