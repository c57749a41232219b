import isEqual from 'fast-deep-equal';
import { ServiceError } from '../ServiceError.js';

function normaliseField(name, value) {
  if (name === 'times') return [value?.start, value?.end];
  if (typeof value !== 'string') return value;
  return name === 'rule' ? value.split(';').sort() : value.trim();
}

/**
 * Refuses a write that would overwrite a value which the user has not seen.
 * @param {import('./eventFields.js').EventFields} fields The current values at the source.
 * @param {{base?: object, changes?: object}} write A field that `base` omits is not checked.
 * @throws {ServiceError} `conflict`, with the differing values in `details.current`.
 */
export function assertFieldsUnchanged(fields, { base = {}, changes = {} }) {
  const isCurrent = (name, value) =>
    isEqual(normaliseField(name, value), normaliseField(name, fields[name]));
  const names = Object.keys(base).filter(
    (name) => !isCurrent(name, base[name]) && !isCurrent(name, changes[name]),
  );
  if (names.length === 0) return;
  throw new ServiceError('conflict', `The source changed ${names.join(', ')}.`, {
    details: { current: Object.fromEntries(names.map((name) => [name, fields[name]])) },
  });
}
