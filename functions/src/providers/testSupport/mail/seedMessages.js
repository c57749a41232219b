import { HOUR_MS } from '@daysheaf/config';

const FIRST_ARRIVAL_MS = Date.parse('2025-03-03T00:00:00Z');

/** Returns a driver's message that arrived `hourOffset` hours after a fixed midnight. */
export const createSeed = (subject, hourOffset = 0, fields = {}) => ({
  from: 'Ana Ruiz <ana@example.org>',
  subject,
  text: 'Hello',
  receivedAt: FIRST_ARRIVAL_MS + hourOffset * HOUR_MS,
  ...fields,
});

/** Returns a message "M<offset>" for each offset. A server stores them in the given order. */
export const createSeeds = (hourOffsets, fields) =>
  hourOffsets.map((hourOffset) => createSeed(`M${hourOffset}`, hourOffset, fields));

/** Returns a driver's message with exactly these lines, one byte per character. */
export const createRawSeed = (lines, hourOffset = 0) => ({
  raw: Buffer.from(lines.join('\r\n'), 'latin1').toString('base64'),
  receivedAt: createSeed('', hourOffset).receivedAt,
});
