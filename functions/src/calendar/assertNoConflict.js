import { assertFieldsUnchanged, ServiceError } from '@daysheaf/core';
import { shortenEventTexts } from './shortenTexts.js';

/**
 * Refuses a command that would overwrite something that the user has not seen: a value changed at
 * the source (`conflict`), or the end of a shortened text (`textShortened`).
 * @param {object} sourceFields The event's fields at the source.
 * @param {{base?: object, changes?: object}} command A field that `base` omits is not checked.
 */
export function assertNoConflict(sourceFields, { base = {}, changes = {} }) {
  const fields = shortenEventTexts(sourceFields);
  assertFieldsUnchanged(fields, { base, changes });
  const fieldNames = Object.keys(changes).filter(
    (name) => name in base && fields[name] !== sourceFields[name],
  );
  if (fieldNames.length > 0) {
    throw new ServiceError('textShortened', `base has a shortened ${fieldNames.join(', ')}.`, {
      details: { fieldNames },
    });
  }
}
