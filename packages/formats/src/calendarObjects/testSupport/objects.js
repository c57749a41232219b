import { deleteObjectEvent, listObjectEvents, updateObjectEvent } from '../index.js';

export const USER = 'user@example.test';
export const VIEWER = {
  timeZone: 'Europe/Berlin',
  ownAddresses: ['/123/principal/', `mailto:${USER}`],
};
export const YEAR = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2028-01-01') };

export const listLines = (text) => text.replace(/\r?\n[ \t]/g, '').split(/\r?\n/);

/** Reads resources, whose indexes are their event ids. */
export function readObjects(texts, { range = YEAR, viewer = VIEWER } = {}) {
  const objects = [texts].flat().map((text, index) => [String(index), Buffer.from(text)]);
  return listObjectEvents(new Map(objects), range, viewer);
}

export const listEvents = (texts, options) => readObjects(texts, options).events;

/** Returns the edit target of the instance at `index`. */
export function getTarget(text, { index = 0, scope = 'all', range, viewer = VIEWER } = {}) {
  const { recurrenceId } = listEvents(text, { range, viewer })[index];
  return { bytes: Buffer.from(text), recurrenceId, scope, viewer, nowMs: YEAR.fromMs };
}

/** Returns the resources after an update, or after a deletion when `changes` is null. */
export function editObject(text, changes, options) {
  const target = getTarget(text, options);
  return changes
    ? Object.values(updateObjectEvent(target, { changes, tailUid: 'tail' }))
    : [deleteObjectEvent(target)].filter(Boolean);
}
