import { planCalendars } from '../../icalendar/planCalendars.js';

/**
 * Plans the calendars and events of all files. Unlike a task or a note, a stored event follows its
 * file, since a calendar's later export corrects the earlier one.
 * @param {object[]} files Of an `ImportContent`.
 * @param {import('./createPlanner.js').Planner} planner
 */
export async function planEvents(files, planner) {
  const { plan, listRecords, pause } = planner;
  const contents = files.flatMap(({ calendars }) => calendars);
  if (contents.length === 0) return;
  const result = await planCalendars(contents, {
    existingCalendars: listRecords('calendars'),
    existingEvents: listRecords('events'),
    pause,
  });
  for (const record of result.records) {
    await pause();
    const isStored = planner.getLiveRecord(record.collection, record.id);
    planner.addRecord(record, isStored ? plan.updatedCounts : plan.counts);
  }
  plan.existingCounts.events = result.unchangedEventCount;
  plan.deletions = result.deletions;
  plan.eventDates = result.eventDates;
  for (const { title, explanation } of result.skipped) planner.skip(title, explanation);
  for (const { title, explanation } of result.omissions) planner.omit(title, explanation);
}
