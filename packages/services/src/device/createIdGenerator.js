import { randomUUID } from 'expo-crypto';

/** @typedef {{createId: () => string}} IdGenerator */

/**
 * Creates a generator of random version 4 UUIDs.
 * @returns {IdGenerator}
 */
export function createIdGenerator() {
  return { createId: () => randomUUID() };
}
