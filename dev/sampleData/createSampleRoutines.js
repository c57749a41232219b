import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { createRunFields, getInstantMs, getLocalDate } from '@daysheaf/core';

const ROUTINES = [
  {
    id: 'sample-morning',
    name: 'Weekday morning',
    kind: 'morning',
    time: '07:05',
    runDays: [-1, -2, -3, -4, -6, -7],
    steps: [
      ['Drink a glass of water', null],
      ['Stretch', 300],
      ['Shower and dress', 900],
      ['Pack lunch', null],
    ],
  },
  {
    id: 'sample-evening',
    name: 'Lights out',
    kind: 'evening',
    time: '22:20',
    runDays: [-2, -3, -5],
    steps: [
      ['Load the dishwasher', null],
      ['Brush teeth', 120],
      ['Read', 1_200],
    ],
  },
];

/**
 * Creates a morning and an evening routine, with complete runs on earlier days.
 * @param {{nowMs: number, timeZone: string}} clock
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function createSampleRoutines({ nowMs, timeZone }) {
  const noonMs = getInstantMs(getLocalDate(nowMs, timeZone), '12:00', timeZone);

  return ROUTINES.flatMap(({ id, name, kind, time, runDays, steps: stepEntries }) => {
    const steps = stepEntries.map(([title, durationSec], index) => ({
      id: `step-${index}`,
      title,
      durationSec,
    }));
    function buildRun(day) {
      const startedAt = getInstantMs(getLocalDate(noonMs + day * DAY_MS, timeZone), time, timeZone);
      const elapsedMs = (23 - day) * MINUTE_MS;
      const fields = {
        ...createRunFields({ id, name, kind, steps }, { nowMs: startedAt, timeZone }),
        stepIndex: steps.length,
        completedStepIds: steps.slice(day % 3 === 0 ? 1 : 0).map((step) => step.id),
        elapsedMs,
        finishedAt: startedAt + elapsedMs,
      };
      return { collection: 'routineRuns', id: `${id}-run${day}`, fields };
    }
    return [
      { collection: 'routines', id, fields: { name, kind, steps } },
      ...runDays.map(buildRun),
    ];
  });
}
