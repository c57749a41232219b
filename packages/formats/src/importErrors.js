import { ServiceError } from '@daysheaf/core';

const MAX_QUOTATION_LENGTH = 60;

/**
 * Creates the error that refuses a whole file.
 * @param {string} message Technical description without user content.
 * @param {string} explanation The cause and the remedy, for the user.
 * @returns {ServiceError}
 */
export function createFileError(message, explanation) {
  return new ServiceError('invalidFile', message, { details: { explanation } });
}

/** Refuses one item of a file. The rest of the file is still imported. */
export class ItemError extends Error {
  /** @param {string} explanation The cause, for the user. */
  constructor(explanation) {
    super('The item cannot be imported');
    this.name = 'ItemError';
    this.explanation = explanation;
  }
}

/**
 * Quotes text from a file in a message for the user.
 * @param {string} text
 * @returns {string}
 */
export function quoteText(text) {
  const isLong = text.length > MAX_QUOTATION_LENGTH;
  return `“${text.slice(0, MAX_QUOTATION_LENGTH)}${isLong ? '…' : ''}”`;
}

/**
 * @template Value
 * @param {() => Value} readValue
 * @returns {Value | undefined} Undefined when the value is damaged.
 */
export function readOptional(readValue) {
  try {
    return readValue();
  } catch (error) {
    if (error instanceof ItemError) return undefined;
    throw error;
  }
}
