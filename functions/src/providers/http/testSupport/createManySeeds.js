import { createRawSeed } from '../../testSupport/mail/seedMessages.js';

/** Returns `count` minimal messages "M0", "M1" and so on, an hour apart. */
export const createManySeeds = (count, fields) =>
  Array.from({ length: count }, (item, index) => ({
    ...createRawSeed([`Subject: M${index}`, '', 'Hello'], index),
    ...fields,
  }));
