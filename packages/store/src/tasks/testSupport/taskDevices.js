import { createRepeat } from '@daysheaf/core';
import { selectRecords } from '../../../index.js';

export const BERLIN = 'Europe/Berlin';

/** Returns a `clock` service for a device in `timeZone`. */
export const createClock = (timeZone, skewMs = 0) => ({
  now: () => Date.now() + skewMs,
  getTimeZone: () => timeZone,
});

/** Returns the fields of a task that repeats every day from 1 February 2027. */
export const createDailyFields = (repeatFields) => ({
  title: 'Water the plants',
  dueAt: '2027-02-01',
  repeat: createRepeat({
    rule: 'FREQ=DAILY',
    startDate: '2027-02-01',
    timeZone: BERLIN,
    ...repeatFields,
  }),
});

/** Returns the tasks of a device that are not deleted. */
export const listTasks = (device) => device.select(selectRecords, 'tasks');

/** Returns the completions of a device that are not deleted, oldest occurrence first. */
export const listCompletions = (device) =>
  listTasks(device)
    .filter(({ completionOf }) => completionOf)
    .sort((left, right) => left.completionOf.occurrenceIndex - right.completionOf.occurrenceIndex);
