import * as v from 'valibot';

/** Epoch milliseconds. */
export const timestampSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** A record id that is also a valid Firestore document id and URL path segment. */
export const recordIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/));

/** An upper-case `#RRGGBB` colour. */
export const colourSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));

/**
 * Creates the schema of a text field, with messages for the person typing.
 * @param {{label: string, maxLength: number, isRequired?: boolean}} options
 * @returns {object} A valibot schema.
 */
export function createTextSchema({ label, maxLength, isRequired = false }) {
  const limit = String(maxLength).replace(/\B(?=(\d{3})+$)/g, ',');
  return v.pipe(
    v.string(),
    ...(isRequired ? [v.minLength(1, `Enter a ${label.toLowerCase()}.`)] : []),
    v.maxCodePoints(maxLength, `${label} can have up to ${limit} characters.`),
  );
}

/**
 * @param {number} minimum
 * @param {number} maximum
 * @param {string} [message] For the person typing.
 * @returns {object} The valibot schema of an integer from `minimum` to `maximum`.
 */
export function createIntegerSchema(minimum, maximum, message) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}
