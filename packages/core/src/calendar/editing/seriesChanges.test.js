import { expandFields, getSeriesChanges, shiftRecurrenceId, splitSeries } from '../index.js';
import { createTimes } from '../testSupport/createEvent.js';

const TUESDAY = createTimes('2027-02-09T10:00');
const RANGE = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2028-01-01') };

const listStarts = (fields) => expandFields(fields, RANGE).map(({ start }) => start);

function moveSeries(series, from, times) {
  const occurrence = { times: from, recurrenceId: from.start };
  return getSeriesChanges({ series, occurrence, changes: { times } });
}

describe('getSeriesChanges', () => {
  test('applies the wall-clock shift and the length of a summer occurrence to a winter start', () => {
    const series = { times: TUESDAY, rule: 'FREQ=WEEKLY;BYDAY=TU' };
    const times = createTimes('2027-07-06T11:00', { hours: 2 });
    expect(moveSeries(series, createTimes('2027-07-06T10:00'), times)).toEqual({
      times: createTimes('2027-02-09T11:00', { hours: 2 }),
    });
  });

  test.each([
    ['WEEKLY;BYDAY=TU;UNTIL=20271005T080000Z', 'WEEKLY;BYDAY=WE;UNTIL=20271006T215959Z', '10'],
    ['WEEKLY;INTERVAL=2;BYDAY=TU,SU', 'WEEKLY;INTERVAL=2;BYDAY=WE,MO;WKST=TU', '10'],
    ['MONTHLY;BYDAY=2TU', 'MONTHLY;BYDAY=3WE', '17'],
    ['MONTHLY;BYDAY=TU;BYSETPOS=2', 'MONTHLY;BYDAY=3WE', '17'],
  ])('moving 14 September to the 15th turns %s into %s', (pattern, expectedPattern, day) => {
    const series = { times: TUESDAY, rule: `FREQ=${pattern}` };
    expect(
      moveSeries(series, createTimes('2027-09-14T10:00'), createTimes('2027-09-15T10:00')),
    ).toEqual({
      rule: `FREQ=${expectedPattern}`,
      times: createTimes(`2027-02-${day}T10:00`),
    });
  });

  test('a monthly date that moves past the end of a month starts on its new day', () => {
    const series = { times: createTimes('2027-01-30'), rule: 'FREQ=MONTHLY;BYMONTHDAY=30' };
    expect(moveSeries(series, createTimes('2027-04-30'), createTimes('2027-05-02'))).toEqual({
      rule: 'FREQ=MONTHLY;BYMONTHDAY=2',
      times: createTimes('2027-02-02'),
    });
  });

  test('UNTIL takes the form of the start when a series becomes all-day, and back', () => {
    const timed = { times: TUESDAY, rule: 'FREQ=DAILY;UNTIL=20270212T225959Z' };
    const allDay = { times: createTimes('2027-02-09'), rule: 'FREQ=DAILY;UNTIL=20270212' };
    expect(moveSeries(timed, TUESDAY, allDay.times)).toEqual(allDay);
    expect(moveSeries(allDay, allDay.times, TUESDAY)).toEqual(timed);
  });

  test('hours that a rule names follow, and such a series cannot become all-day', () => {
    const series = { times: TUESDAY, rule: 'FREQ=DAILY;BYHOUR=10,16' };
    expect(moveSeries(series, TUESDAY, createTimes('2027-02-09T11:00')).rule).toBe(
      'FREQ=DAILY;BYHOUR=11,17',
    );
    expect(() => moveSeries(series, TUESDAY, createTimes('2027-02-09'))).toThrow(
      expect.objectContaining({ reason: 'unsupportedRule' }),
    );
  });

  test('without a rule, the edited occurrence remains', () => {
    const times = createTimes('2027-02-16T10:00');
    const edit = { series: { times: TUESDAY, rule: 'FREQ=WEEKLY' }, occurrence: { times } };
    expect(getSeriesChanges({ ...edit, changes: { rule: null } })).toEqual({ rule: null, times });
  });
});

describe('splitSeries', () => {
  // In Berlin, 02:30 does not exist on 28 March.
  test.each(['DAILY;COUNT=6', 'DAILY;UNTIL=20270401T000000Z', 'WEEKLY;BYDAY=SU;COUNT=3'])(
    'the head of %s holds exactly the earlier occurrences',
    (pattern) => {
      const series = { times: createTimes('2027-03-26T02:30'), rule: `FREQ=${pattern}` };
      const starts = listStarts(series);
      for (const [index, recurrenceId] of starts.entries()) {
        const { headRule, tail } = splitSeries({ series, recurrenceId });
        expect(headRule ? listStarts({ ...series, rule: headRule }) : []).toEqual(
          starts.slice(0, index),
        );
        expect(tail.times.start).toBe(recurrenceId);
        expect(listStarts(tail)).toHaveLength(starts.length - index);
      }
    },
  );
});

test.each([
  ['2027-02-09T12:00', null, '2027-09-14T12:00'],
  ['2027-02-10', null, '2027-09-15'],
  ['2027-02-10T10:00', 'FREQ=MONTHLY;BYDAY=2WE', '2027-09-08T10:00'],
])(
  'a recurrence id follows a series that moves to %s with the rule %s',
  (start, rule, expected) => {
    const move = { oldTimes: TUESDAY, newTimes: createTimes(start), rule };
    expect(shiftRecurrenceId({ ...move, recurrenceId: '2027-09-14T08:00:00Z' })).toBe(
      createTimes(expected).start,
    );
  },
);
