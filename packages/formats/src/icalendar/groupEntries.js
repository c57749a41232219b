import { LIMITS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { deriveId } from '../deriveId.js';
import { mapInSteps } from '../steps.js';

/**
 * The entries that make up one event record.
 * @typedef {object} EntryGroup
 * @property {string} externalId Identifies the event across imports.
 * @property {import('./readEntry.js').Entry} [master] Absent when the file has only exceptions.
 * @property {import('./readEntry.js').Entry[]} exceptions In ascending order of SEQUENCE.
 */

const compareSequences = (left, right) => left.sequence - right.sequence;

// Identifies entries by title and start. Only exact copies collapse into one.
function* groupByContent(uid, entries) {
  const countsByKey = new Map();
  const distinctEntries = new Map(
    yield* mapInSteps(entries, (entry) => [JSON.stringify(entry), entry]),
  );
  return yield* mapInSteps(distinctEntries.values(), (master) => {
    const key = `${master.start?.localMs} ${master.title}`;
    const index = countsByKey.get(key) ?? 0;
    countsByKey.set(key, index + 1);
    return { externalId: deriveId(uid, key, index), master, exceptions: [] };
  });
}

function* groupVersions(uid, entries, report) {
  const externalId = uid.length > LIMITS.externalIdLength ? deriveId(uid) : uid;
  entries.sort(compareSequences);
  const exceptions = entries.filter((entry) => entry.recurrenceId);
  const masters = entries.filter((entry) => !entry.recurrenceId);
  const master = masters.at(-1);
  if (masters.length < 2) return [{ externalId, master, exceptions }];

  const latestMasters = masters.filter(({ sequence }) => sequence === master.sequence);
  if (latestMasters.length < masters.length) {
    report.addWarning(
      'Events with several versions, of which the latest is imported',
      master.title,
    );
  }
  // Some generators give unrelated events the same UID.
  const groups = yield* groupByContent(uid, latestMasters);
  if (groups.length === 1) return [{ externalId, master, exceptions }];
  report.addWarning('Different events with the same identifier, imported separately', master.title);
  const series = groups.find((group) => group.master.rules?.length > 0) ?? groups[0];
  series.exceptions = exceptions;
  return groups;
}

/**
 * Joins each series with its changed occurrences, and drops superseded versions.
 * @param {import('./readEntry.js').Entry[]} entries
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {import('../steps.js').Steps<EntryGroup[]>}
 */
export function* groupEntries(entries, report) {
  const entriesByUid = new Map();
  for (const entry of entries) {
    getOrCompute(entriesByUid, entry.uid, () => []).push(entry);
    yield;
  }
  const groups = [];
  for (const [uid, uidEntries] of entriesByUid) {
    const steps = uid ? groupVersions(uid, uidEntries, report) : groupByContent(uid, uidEntries);
    for (const group of yield* steps) groups.push(group);
    yield;
  }
  return groups;
}
