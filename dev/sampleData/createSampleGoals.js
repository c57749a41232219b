import { getInstantMs, getLocalDate, shiftDate } from '@daysheaf/core';

// Days count from today. Each entry is `[day, value]`.
const GOALS = [
  {
    id: 'sample-running',
    fields: { title: 'Run 300 km before the half marathon', target: 300, unit: 'km' },
    days: [-42, 48],
    entries: [
      [-41, 5],
      [-38, 6.5],
      [-35, 10],
      [-31, 6.5],
      [-28, 12],
      [-26, 5],
      [-17, 8],
      [-14, 14],
      [-11, 6.5],
      [-7, 15.2],
      [-4, 8],
      [-1, 16],
    ],
  },
  {
    id: 'sample-savings',
    fields: { title: 'Save for the summer holiday', target: 2_400, unit: '£' },
    days: [-95, 150],
    entries: [
      [-95, 400],
      [-64, 300],
      [-50, -85.5],
      [-33, 300],
      [-3, 350],
    ],
  },
  {
    id: 'sample-reading',
    fields: { title: 'Read the books on my shelf', target: 12, unit: 'books' },
    days: [-120, null],
    entries: [
      [-104, 1],
      [-81, 1],
      [-66, 1],
      [-30, 1],
      [-9, 1],
    ],
  },
  {
    id: 'sample-swimming',
    fields: { title: 'Swimming lessons', target: 4, unit: 'lessons' },
    days: [-40, 10],
    entries: [
      [-33, 1],
      [-26, 1],
      [-12, 1],
      [-5, 1],
    ],
  },
];

/**
 * Creates goals that are behind, ahead, without a deadline and achieved.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleGoals({ nowMs, timeZone }) {
  const getDate = (days) =>
    days === null ? null : shiftDate(getLocalDate(nowMs, timeZone), { days });
  return GOALS.flatMap(({ id, fields, days, entries }) => {
    const [startDate, deadline] = days.map(getDate);
    return [
      { collection: 'goals', id, fields: { ...fields, startDate, deadline, archived: false } },
      ...entries.map(([day, value]) => ({
        collection: 'goalEntries',
        id: `${id}-entry${day}`,
        fields: { goalId: id, at: getInstantMs(getDate(day), '12:00', timeZone), value },
      })),
    ];
  });
}
