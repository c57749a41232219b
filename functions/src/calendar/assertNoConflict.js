import { assertFieldsUnchanged, ServiceError } from '@daysheaf/core';
import { shortenEventTexts } from './shortenTexts.js';

/**
 * Refuses a command that would overwrite something that the user has not seen: a value changed at
 * the source (`conflict`), or the end of a shortened text (`textShortened`).
 * @param {object} sourceFields The event's fields at the source.
 * @param {{target: object, base?: object, changes?: object}} command An empty `base` passes.
 */
export function assertNoConflict(sourceFields, { target, base = {}, changes = {} }) {
  const fields = shortenEventTexts(sourceFields);
  // A change to a single event must not reach a series that the event has since become.
  const expectsNoRule = target.recurrenceId === null && Object.keys(base).length > 0;
  assertFieldsUnchanged(fields, { base: expectsNoRule ? { rule: null, ...base } : base, changes });
  const fieldNames = Object.keys(changes).filter(
    (name) => name in base && fields[name] !== sourceFields[name],
  );
  if (fieldNames.length > 0) {
    throw new ServiceError('textShortened', `base has a shortened ${fieldNames.join(', ')}.`, {
      details: { fieldNames },
    });
  }
}
