import { CALENDAR_COLOURS, LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { isValidRule } from '../calendar/eventFieldSchemas.js';
import { MAX_PERIOD_MS } from '../calendar/rules/ruleParts.js';
import { defineCollection } from '../records/defineCollection.js';
import {
  colourSchema,
  createIntegerSchema,
  createTextSchema,
  recordIdSchema,
  timestampSchema,
} from '../records/fieldSchemas.js';
import { DATE_PATTERN, dateSchema, TIME_PATTERN, timeOfDaySchema } from '../time/timeSchemas.js';
import { resolveTaskConflict } from './resolveTaskConflict.js';
import { getTaskPartition, isPastTaskPartition, isStartupTaskPartition } from './taskPartitions.js';

// Firestore rules check only this pattern, since they cannot run `isValidRule`.
const RULE_PATTERN = new RegExp(`^(.+;)?FREQ=(${Object.keys(MAX_PERIOD_MS).join('|')})(;.+)?$`);
const RULE_MESSAGE = 'Choose how it repeats.';
const DATE_MESSAGE = 'Choose a valid due date.';
const DURATION_MESSAGE = 'A duration can be from 1 minute to 24 hours.';

const dueAtSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DATE_PATTERN}(T${TIME_PATTERN}:[0-5][0-9]Z)?$`), DATE_MESSAGE),
);
const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const timeZoneSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(100));

const repeatSchema = v.object({
  rule: v.pipe(
    v.string(),
    v.maxLength(2_000),
    v.regex(RULE_PATTERN, RULE_MESSAGE),
    v.check(isValidRule, RULE_MESSAGE),
  ),
  startDate: dateSchema,
  time: v.nullable(timeOfDaySchema),
  timeZone: timeZoneSchema,
  isAfterCompletion: v.boolean(),
  occurrenceIndex: indexSchema,
});

const completionSchema = v.object({
  taskId: recordIdSchema,
  occurrenceIndex: indexSchema,
  timeZone: timeZoneSchema,
  doneSubtasks: v.optional(
    v.array(v.object({ id: recordIdSchema, doneAt: v.nullable(timestampSchema) })),
  ),
});

/** The lists into which tasks are sorted. A task without one is in the inbox. */
export const taskListCollection = defineCollection({
  name: 'taskLists',
  fields: {
    name: createTextSchema({
      label: 'Name',
      maxLength: LIMITS.taskListNameLength,
      isRequired: true,
    }),
    colour: colourSchema,
  },
  defaults: { colour: CALENDAR_COLOURS[0].hex },
  trash: { noun: 'list', icon: 'list-outline', titleField: 'name' },
});

/**
 * Tasks, subtasks (with `parentId`) and completions of repeating tasks (with `completionOf`).
 * `dueAt` is a date (`2027-03-10`), a UTC instant (`2027-03-10T14:00:00Z`) or null. A tag's `id` is
 * its name. docs/task-records.md has the format.
 */
export const taskCollection = defineCollection({
  name: 'tasks',
  fields: {
    title: createTextSchema({
      label: 'Title',
      maxLength: LIMITS.taskTitleLength,
      isRequired: true,
    }),
    notes: createTextSchema({ label: 'Notes', maxLength: LIMITS.taskNotesLength }),
    priority: v.picklist([0, 1, 2, 3]),
    dueAt: v.nullable(dueAtSchema),
    repeat: v.nullable(repeatSchema),
    done: v.boolean(),
    doneAt: v.nullable(timestampSchema),
    completionOf: v.nullable(completionSchema),
    listId: v.nullable(recordIdSchema),
    parentId: v.nullable(recordIdSchema),
    tags: v.pipe(
      v.array(
        v.object({
          id: createTextSchema({ label: 'Tag', maxLength: LIMITS.taskTagLength, isRequired: true }),
        }),
      ),
      v.maxLength(LIMITS.taskTagCount, `A task can have up to ${LIMITS.taskTagCount} tags.`),
    ),
    durationMinutes: v.nullable(
      v.pipe(
        v.number(),
        v.integer(),
        v.minValue(1, DURATION_MESSAGE),
        v.maxValue(LIMITS.taskDurationMinutes, DURATION_MESSAGE),
      ),
    ),
    reminderMinutes: v.nullable(createIntegerSchema(0, LIMITS.taskReminderMinutes)),
    reminderTime: v.nullable(timeOfDaySchema),
    position: v.nullable(v.pipe(v.number(), v.finite())),
  },
  defaults: {
    notes: '',
    priority: 0,
    dueAt: null,
    repeat: null,
    done: false,
    doneAt: null,
    completionOf: null,
    listId: null,
    parentId: null,
    tags: [],
    durationMinutes: null,
    reminderMinutes: 0,
    reminderTime: null,
    position: null,
  },
  mergeGroups: [
    ['done', 'doneAt'],
    ['dueAt', 'repeat'],
  ],
  itemListFields: ['tags'],
  conflictCopy: { field: 'notes', titleField: 'title' },
  resolveConflict: resolveTaskConflict,
  trash: {
    noun: 'task',
    icon: 'checkmark-circle-outline',
    titleField: 'title',
    parentFields: { parentId: 'tasks', listId: 'taskLists' },
    isHidden: ({ completionOf, done }) => completionOf !== null && !done,
  },
  getPartition: getTaskPartition,
  isStartupPartition: isStartupTaskPartition,
  isPastPartition: isPastTaskPartition,
});
