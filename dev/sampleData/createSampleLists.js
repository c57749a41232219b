import { CALENDAR_COLOURS, HOUR_MS } from '@daysheaf/config';
import { createRepeat, createTags, getDueParts } from '@daysheaf/core';
import { createRecordBuilder } from './createRecordBuilder.js';

const listSampleLists = (nowMs) => ({
  Office: [
    {
      title: 'Prepare the workshop',
      day: 2,
      priority: 3,
      durationMinutes: 90,
      subtasks: [
        { title: 'Reserve a room', doneAt: nowMs - HOUR_MS },
        { title: 'Write the agenda' },
        { title: 'Order lunch', tags: ['calls'] },
      ],
    },
    { title: 'Submit the timesheet', day: 0, time: '16:00', rule: 'FREQ=WEEKLY' },
  ],
  Household: [
    { title: 'Pay the rent', day: 11, priority: 3, tags: ['money'], rule: 'FREQ=MONTHLY' },
    { title: 'Ring the plumber', priority: 2, tags: ['calls'], notes: 'The café has the number.' },
  ],
});

/**
 * Creates two task lists whose tasks have repeats, tags and subtasks.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleLists(clock) {
  const { nowMs, timeZone } = clock;
  const { buildTask } = createRecordBuilder(clock);

  function buildTasks(id, { rule, tags = [], subtasks = [], ...fields }) {
    const task = buildTask(id, { ...fields, tags: createTags(tags) });
    const { date: startDate, time } = getDueParts(task.fields, timeZone);
    if (rule) task.fields.repeat = createRepeat({ rule, startDate, time, timeZone });
    return [task].concat(
      ...subtasks.map((subtask, position) =>
        buildTasks(`${id}-${position}`, {
          ...subtask,
          position,
          parentId: id,
          listId: fields.listId,
        }),
      ),
    );
  }

  return Object.entries(listSampleLists(nowMs)).flatMap(([name, tasks], listIndex) => {
    const listId = `sample-${name.toLowerCase()}`;
    const colour = CALENDAR_COLOURS[listIndex + 3].hex;
    return [
      { collection: 'taskLists', id: listId, fields: { name, colour } },
      ...tasks.flatMap((task, index) => buildTasks(`${listId}-${index}`, { ...task, listId })),
    ];
  });
}
