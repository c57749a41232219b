import { DAY_MS, LIMITS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import {
  createIntegerSchema,
  createTextSchema,
  recordIdSchema,
  timestampSchema,
} from '../records/fieldSchemas.js';
import { pickFields } from '../records/recordContent.js';
import { getWeekIndex } from '../time/getWeekIndex.js';
import { dateSchema, instantSchema } from '../time/timeSchemas.js';

// Covers the length of a routine's day plus the largest difference between a local and a UTC date.
const TODAY_MARGIN_MS = 3 * DAY_MS;
const PROGRESS_FIELD_NAMES = [
  'stepIndex',
  'completedStepIds',
  'stepStartedAt',
  'pausedAt',
  'elapsedMs',
  'finishedAt',
];
const DURATION_MESSAGE = `A timer can be from 1 second to ${LIMITS.routineStepMinutes} minutes.`;

/** The schemas of a step's fields. */
export const ROUTINE_STEP_FIELDS = {
  id: recordIdSchema,
  title: createTextSchema({
    label: 'Step',
    maxLength: LIMITS.routineStepTitleLength,
    isRequired: true,
  }),
  durationSec: v.nullable(createIntegerSchema(1, 60 * LIMITS.routineStepMinutes, DURATION_MESSAGE)),
};

const routineFields = {
  name: createTextSchema({ label: 'Name', maxLength: LIMITS.routineNameLength, isRequired: true }),
  kind: v.picklist(['morning', 'evening']),
  // No minimum, since removals on two devices can merge to an empty list.
  steps: v.pipe(v.array(v.looseObject(ROUTINE_STEP_FIELDS)), v.maxLength(LIMITS.routineStepCount)),
};

export const routineCollection = defineCollection({
  name: 'routines',
  fields: routineFields,
  defaults: { kind: 'morning', steps: [] },
  itemListFields: ['steps'],
  trash: { noun: 'routine', icon: 'list-circle-outline', titleField: 'name' },
});

const pickProgress = (run) => pickFields(run, PROGRESS_FIELD_NAMES);
const getProgressRank = ({ stepIndex, finishedAt }) => 2 * stepIndex + Number(finishedAt !== null);

// Of two concurrent changes the further one wins, so that a device that is behind reverts no step.
function resolveRunConflict({ base, edited, stored }, changes) {
  if (!('stepIndex' in changes) || isEqual(pickProgress(stored), pickProgress(base))) return {};
  const lead = getProgressRank(edited) - getProgressRank(stored);
  return lead === 0 ? {} : pickProgress(lead > 0 ? edited : stored);
}

const isPastPartition = (partition, nowMs) =>
  Number(partition) < getWeekIndex(nowMs - TODAY_MARGIN_MS);

/**
 * A run copies its routine's `name`, `kind` and `steps`, and counts for the local `date`. Steps
 * before `stepIndex` are done or skipped, and took `elapsedMs`. Resuming moves `stepStartedAt`
 * forward by the length of the pause.
 */
export const routineRunCollection = defineCollection({
  name: 'routineRuns',
  fields: {
    routineId: recordIdSchema,
    ...routineFields,
    date: dateSchema,
    startedAt: instantSchema,
    stepIndex: createIntegerSchema(0, LIMITS.routineStepCount),
    completedStepIds: v.pipe(v.array(recordIdSchema), v.maxLength(LIMITS.routineStepCount)),
    stepStartedAt: instantSchema,
    pausedAt: v.nullable(instantSchema),
    elapsedMs: timestampSchema,
    finishedAt: v.nullable(instantSchema),
  },
  defaults: { stepIndex: 0, completedStepIds: [], pausedAt: null, elapsedMs: 0, finishedAt: null },
  mergeGroups: [PROGRESS_FIELD_NAMES],
  resolveConflict: resolveRunConflict,
  getPartition: ({ date }) => String(getWeekIndex(Date.parse(date))),
  isStartupPartition: (partition, nowMs) => !isPastPartition(partition, nowMs),
  isPastPartition,
  trash: {
    noun: 'run',
    icon: 'play-circle-outline',
    titleField: 'name',
    parentFields: { routineId: 'routines' },
  },
});
