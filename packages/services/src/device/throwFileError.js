import { ServiceError } from '@daysheaf/core';

/**
 * Rethrows a failure to open or read a picked file as a `ServiceError`.
 * @param {Error} cause
 * @returns {never}
 */
export function throwFileError(cause) {
  throw new ServiceError('fileUnreadable', 'The picked file could not be read.', { cause });
}
