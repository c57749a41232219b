import {
  compareCreationTimes,
  compareIds,
  getGoalProgress,
  getOrCompute,
  sumEntries,
} from '@daysheaf/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectRecords } from '../records/recordSelectors.js';
import { diffShards, EMPTY_SHARDS } from '../records/recordShards.js';
import { updateSortedRecords } from '../records/updateSortedRecords.js';

const EMPTY_LOG = { total: 0n, entries: [] };

const compareEntries = (left, right) =>
  right.at - left.at || right.createdAt - left.createdAt || compareIds(left, right);
const getDeadlineMs = ({ deadline }) => (deadline ? Date.parse(deadline) : Number.MAX_SAFE_INTEGER);
const compareGoals = (left, right) =>
  getDeadlineMs(left) - getDeadlineMs(right) || compareCreationTimes(left, right);

function updateLogs(logsByGoalId, difference) {
  const differencesByGoalId = new Map();
  const createDifference = () => ({ removedRecords: [], addedRecords: [] });
  for (const [listName, entries] of Object.entries(difference)) {
    for (const entry of entries) {
      getOrCompute(differencesByGoalId, entry.goalId, createDifference)[listName].push(entry);
    }
  }
  const nextLogs = new Map(logsByGoalId);
  for (const [goalId, changes] of differencesByGoalId) {
    const { total, entries } = logsByGoalId.get(goalId) ?? EMPTY_LOG;
    nextLogs.set(goalId, {
      total: total + sumEntries(changes.addedRecords) - sumEntries(changes.removedRecords),
      entries: updateSortedRecords(entries, changes, compareEntries),
    });
  }
  return nextLogs;
}

let last = { shards: EMPTY_SHARDS, logsByGoalId: new Map() };

// Applies only the entries that changed since the last call.
function selectLogsByGoalId(state) {
  const shards = state.replica.shardsByCollection.goalEntries;
  if (shards !== last.shards) {
    last = { shards, logsByGoalId: updateLogs(last.logsByGoalId, diffShards(last.shards, shards)) };
  }
  return last.logsByGoalId;
}

/**
 * @typedef {object} GoalSummary It keeps its identity until the goal or one of its entries changes.
 * @property {object} goal
 * @property {object[]} entries The loaded ones, newest first.
 * @property {bigint} total Their sum in thousandths.
 * @property {number} percent
 * @property {'active' | 'achieved' | 'archived'} status
 */
const summariseGoal = weakMapMemoize((goal, log) => ({
  goal,
  ...log,
  ...getGoalProgress(goal, log.total),
}));

/** @type {(state: object, goal: object) => GoalSummary} */
export const selectGoalSummary = (state, goal) =>
  summariseGoal(goal, selectLogsByGoalId(state).get(goal.id) ?? EMPTY_LOG);

/** @type {(state: object) => Record<string, GoalSummary[]>} By status, nearest deadline first. */
export const selectGoalSummaries = createSelector(
  [(state) => selectRecords(state, 'goals'), selectLogsByGoalId],
  (goals, logsByGoalId) => {
    const summariesByStatus = { active: [], achieved: [], archived: [] };
    for (const goal of [...goals].sort(compareGoals)) {
      const summary = summariseGoal(goal, logsByGoalId.get(goal.id) ?? EMPTY_LOG);
      summariesByStatus[summary.status].push(summary);
    }
    return summariesByStatus;
  },
);
