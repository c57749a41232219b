import { isDeepStrictEqual } from 'node:util';
import { ServiceError } from '@daysheaf/core';
import { shortenEventTexts } from './shortenTexts.js';

/** Providers trim texts, reorder a rule's parts and rename time zones when they store them. */
function normaliseField(name, value) {
  if (name === 'times') return [value?.start, value?.end];
  if (typeof value !== 'string') return value;
  return name === 'rule' ? value.split(';').sort() : value.trim();
}

/**
 * Refuses a command that would overwrite something that the user has not seen: a value changed at
 * the source (`conflict`), or the end of a shortened text (`textShortened`).
 * @param {object} sourceFields The event's fields at the source.
 * @param {{base?: object, changes?: object}} command A field that `base` omits is not checked.
 */
export function assertNoConflict(sourceFields, { base = {}, changes = {} }) {
  const fields = shortenEventTexts(sourceFields);
  const isCurrent = (name, value) =>
    isDeepStrictEqual(normaliseField(name, value), normaliseField(name, fields[name]));

  const conflictNames = Object.keys(base).filter(
    (name) => !isCurrent(name, base[name]) && !isCurrent(name, changes[name]),
  );
  if (conflictNames.length > 0) {
    const current = Object.fromEntries(conflictNames.map((name) => [name, fields[name]]));
    throw new ServiceError('conflict', `The source changed ${conflictNames.join(', ')}.`, {
      details: { current },
    });
  }
  const fieldNames = Object.keys(changes).filter(
    (name) => name in base && fields[name] !== sourceFields[name],
  );
  if (fieldNames.length > 0) {
    throw new ServiceError('textShortened', `base has a shortened ${fieldNames.join(', ')}.`, {
      details: { fieldNames },
    });
  }
}
