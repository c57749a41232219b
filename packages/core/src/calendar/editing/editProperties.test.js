import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { validateFields } from '../../records/validateFields.js';
import { eventCollection } from '../calendarCollections.js';
import { formatEventTime, formatUtcTime } from '../eventTimes.js';
import { findOccurrence } from '../findOccurrence.js';
import { createDayFilter } from '../rules/createDayFilter.js';
import { parseRule } from '../rules/parseRule.js';
import { createSeriesArbitrary, listAll, VIEWER_ZONE } from '../testSupport/seriesArbitrary.js';
import { planEventDeletion, planEventUpdate } from './planEventEdits.js';

const SINGLE_RULES = [
  'FREQ=DAILY;INTERVAL=3;COUNT=12',
  'FREQ=WEEKLY;UNTIL=20270510T000000Z',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SA,SU;COUNT=9',
  'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270429',
  'FREQ=MONTHLY;BYDAY=2TU;UNTIL=20271011T000000Z',
  'FREQ=MONTHLY;BYMONTHDAY=15;COUNT=5',
  'FREQ=MONTHLY;COUNT=5',
  'FREQ=YEARLY;COUNT=3',
].map((rule) => [rule]);
const OTHER_RULES = [
  [],
  ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1;COUNT=5'],
  ['FREQ=MONTHLY;BYMONTHDAY=30;COUNT=5'],
  ['FREQ=WEEKLY;INTERVAL=2;COUNT=5', 'FREQ=MONTHLY;UNTIL=20270801'],
];
const ANY_SERIES = createSeriesArbitrary(
  [...SINGLE_RULES, ...OTHER_RULES],
  ['exclusion', 'extraDate', 'override', 'future'],
);
const MOVES = fc.record({
  dayCount: fc.integer({ min: -3, max: 3 }),
  timeZone: fc.constantFrom(null, VIEWER_ZONE, 'America/New_York', 'Asia/Kolkata'),
});

const describeAll = (occurrences) =>
  occurrences
    .map(({ start, end, title, location }) => `${start} ${end} ${title} ${location}`)
    .sort();
const addLocation = (occurrence) => ({ ...occurrence, location: 'Room 2' });

function createTimes({ start }, { dayCount, timeZone }) {
  const dayMs = Date.parse(start.slice(0, 10)) + dayCount * DAY_MS;
  const [newStart, end] = timeZone
    ? [13, 16].map((hour) => formatUtcTime(dayMs + hour * HOUR_MS))
    : [dayMs, dayMs + DAY_MS].map((timeMs) => formatEventTime(timeMs, true));
  return { allDay: !timeZone, start: newStart, end, timeZone };
}

function checkEdits(seriesArbitrary, checkEdit) {
  const property = fc.property(seriesArbitrary, fc.nat(30), MOVES, (event, position, move) => {
    const occurrences = listAll(event);
    const target = occurrences[position % occurrences.length];
    const edit = { recurrenceId: target.recurrenceId, timeZone: VIEWER_ZONE };
    checkEdit({
      target,
      earlier: occurrences.filter(({ recurrenceId }) => recurrenceId < target.recurrenceId),
      later: occurrences.filter(({ recurrenceId }) => recurrenceId > target.recurrenceId),
      times: createTimes(target, move),
      planDeletion: (scope) => planEventDeletion(event, { ...edit, scope }),
      planUpdate(scope, changes) {
        const plan = planEventUpdate(event, { ...edit, scope, changes });
        expect(validateFields(eventCollection, plan.event)).toEqual({});
        // Firestore refuses undefined values.
        expect(JSON.parse(JSON.stringify(plan.event))).toStrictEqual(plan.event);
        return plan;
      },
    });
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
}

test('a split keeps the set of occurrences and changes only the following ones', () => {
  checkEdits(ANY_SERIES, ({ earlier, target, later, planUpdate }) => {
    const { remainder, event } = planUpdate('following', { location: 'Room 2' });
    expect(describeAll(listAll(remainder))).toEqual(describeAll(earlier));
    expect(describeAll(listAll(event))).toEqual(describeAll([target, ...later].map(addLocation)));
  });
});

test('an edit of one occurrence changes no other', () => {
  checkEdits(ANY_SERIES, ({ earlier, target, later, times, planUpdate }) => {
    for (const changes of [{}, { times }]) {
      const { event } = planUpdate('this', { ...changes, location: 'Room 2' });
      const edited = addLocation({ ...target, ...changes.times });
      expect(describeAll(listAll(event))).toEqual(describeAll([...earlier, edited, ...later]));
    }
  });
});

test('a deletion removes exactly the occurrences of its scope', () => {
  checkEdits(ANY_SERIES, ({ earlier, later, planDeletion }) => {
    expect(describeAll(listAll(planDeletion('this')))).toEqual(describeAll([...earlier, ...later]));
    expect(describeAll(listAll(planDeletion('following')))).toEqual(describeAll(earlier));
    expect(planDeletion('following') === null).toBe(earlier.length === 0);
  });
});

test.each(['following', 'all'])(
  'a move of %s puts the edited occurrence where it was moved',
  (scope) => {
    checkEdits(ANY_SERIES, ({ times, planUpdate }) => {
      const { event, recurrenceId } = planUpdate(scope, { times });
      const { timeZone, ...period } = times;
      expect(findOccurrence(event, recurrenceId, VIEWER_ZONE)).toMatchObject(period);
    });
  },
);

test('exclusions and overrides keep their positions in a moved series', () => {
  const listTitles = (occurrences) =>
    occurrences
      .toSorted((left, right) => left.recurrenceId.localeCompare(right.recurrenceId))
      .map(({ title }) => title);
  const series = createSeriesArbitrary(SINGLE_RULES, ['exclusion', 'override']).filter(
    ({ start, recurrence: { rules } }) => {
      const dayMs = Date.parse(start.slice(0, 10));
      // Some months lack the days after the 28th.
      return (
        Math.abs(start.slice(8, 10) - 14) < 10 && createDayFilter(parseRule(rules[0]), dayMs)(dayMs)
      );
    },
  );
  checkEdits(series, ({ earlier, target, later, times, planUpdate }) => {
    const { event } = planUpdate('all', { times });
    expect(listTitles(listAll(event))).toEqual(listTitles([...earlier, target, ...later]));
  });
});
