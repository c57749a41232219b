import { createHash } from 'node:crypto';

/**
 * Creates the store behind sync and page tokens: a token is the hash of a JSON snapshot. Snapshots
 * are kept in memory, so a restart expires the tokens.
 */
export function createSnapshotStore() {
  const snapshotsByToken = new Map();
  return {
    save(snapshot) {
      const json = JSON.stringify(snapshot);
      const token = createHash('sha1').update(json).digest('base64');
      snapshotsByToken.set(token, json);
      return token;
    },
    find: (token) => JSON.parse(snapshotsByToken.get(token) ?? 'null'),
  };
}

/** Pairs each new or changed event with its old state. A deleted event keeps its index. */
export const listChangedEvents = (oldEvents, events) =>
  events
    .map((event, index) => ({ event, oldEvent: oldEvents[index] }))
    .filter(({ event, oldEvent }) => JSON.stringify(event) !== JSON.stringify(oldEvent));
