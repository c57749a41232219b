import { coalesceEdits, getRecordKey } from '@daysheaf/core';
import { getSegmentKey, getStoredLength, MAX_VALUE_LENGTH } from './storageFormat.js';

/**
 * Gives edits their sequence numbers and appends them to the outbox. An edit is coalesced with the
 * record's previous one in the tail unless that is sealed, since a sealed edit may have reached
 * the server. A full tail becomes a segment, which only `rewriteEdits` changes.
 * @param {object} outbox
 * @param {object[]} edits
 * @returns {{outbox: object, segments: Map<number, object[]>}} New segments by last sequence.
 */
export function appendEdits(outbox, edits) {
  const segments = new Map();
  let { nextSequence } = outbox;
  let tail = [...outbox.tail];
  let tailLength = JSON.stringify(tail).length;
  const tailIndexes = new Map(tail.map((edit, index) => [getRecordKey(edit), index]));

  function coalesceIntoTail(edit) {
    const index = tailIndexes.get(getRecordKey(edit));
    if (index === undefined || tail[index].sequence <= outbox.sealedSequence) return false;
    const coalescedEdit = coalesceEdits(tail[index], edit);
    if (!coalescedEdit) return false;
    const newLength = tailLength + getStoredLength(coalescedEdit) - getStoredLength(tail[index]);
    if (tail.length > 1 && newLength > MAX_VALUE_LENGTH) return false;
    tail[index] = coalescedEdit;
    tailLength = newLength;
    return true;
  }

  for (const edit of edits) {
    if (coalesceIntoTail(edit)) continue;
    const sequencedEdit = { sequence: nextSequence++, ...edit };
    const editLength = getStoredLength(sequencedEdit);
    if (tail.length > 0 && tailLength + editLength > MAX_VALUE_LENGTH) {
      segments.set(tail.at(-1).sequence, tail);
      tail = [];
      tailLength = '[]'.length;
      tailIndexes.clear();
    }
    tailIndexes.set(getRecordKey(edit), tail.length);
    tail.push(sequencedEdit);
    tailLength += editLength;
  }

  const segmentEnds = [...outbox.segmentEnds, ...segments.keys()];
  return { outbox: { ...outbox, nextSequence, segmentEnds, tail }, segments };
}

/**
 * Drops the edits that the server has acknowledged or rejected.
 * @param {object} outbox
 * @param {number} settledSequence
 * @returns {{outbox: object, removedSegmentEnds: number[]}}
 */
export function removeSettledEdits(outbox, settledSequence) {
  return {
    outbox: {
      ...outbox,
      segmentEnds: outbox.segmentEnds.filter((sequence) => sequence > settledSequence),
      tail: outbox.tail.filter(({ sequence }) => sequence > settledSequence),
    },
    removedSegmentEnds: outbox.segmentEnds.filter((sequence) => sequence <= settledSequence),
  };
}

/**
 * Replaces sealed edits with versions of the same `sequence`. The changed `rewriteCount` makes
 * every tab read the segments again.
 * @param {object} outbox
 * @param {Map<number, object[]>} segments The stored segments that hold any of `edits`, by end.
 * @param {object[]} edits
 * @returns {{outbox: object, segmentValues: Record<string, string>}}
 */
export function rewriteEdits(outbox, segments, edits) {
  const editsBySequence = new Map(edits.map((edit) => [edit.sequence, edit]));
  const rewrite = (entries) => entries.map((edit) => editsBySequence.get(edit.sequence) ?? edit);
  return {
    outbox: { ...outbox, tail: rewrite(outbox.tail), rewriteCount: (outbox.rewriteCount ?? 0) + 1 },
    segmentValues: Object.fromEntries(
      [...segments].map(([end, segment]) => [getSegmentKey(end), JSON.stringify(rewrite(segment))]),
    ),
  };
}
