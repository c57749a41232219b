import { buildCreateCommand, buildUpdateCommand, createTimes } from './commands.js';
import { expectEvents } from './openTestCalendar.js';
import { createSeedEvent, WEEKLY_SERIES } from './seedEvents.js';

const createOverride = (title, originalDate, date) => ({
  ...createSeedEvent(title, date),
  originalStart: `${originalDate}T10:00:00`,
});

export function describeSeriesSchedules(openCalendar) {
  async function moveSeries(exceptions, firstStart) {
    const calendar = await openCalendar([{ ...WEEKLY_SERIES, ...exceptions }]);
    const [event] = await calendar.listEvents();
    await calendar.runCommand(buildUpdateCommand(event, { times: createTimes(firstStart) }, 'all'));
    return calendar;
  }

  test('leaves no exception on another occurrence when a series moves by its interval', async () => {
    const exceptions = {
      excludedStarts: ['2027-02-09T10:00:00'],
      overrides: [createOverride('Own title', '2027-02-23', '2027-02-25')],
    };
    await expectEvents(await moveSeries(exceptions, '2027-02-09T09:00'), [
      '02-09T09:00 Weekly',
      '02-23T09:00 Weekly',
      '02-25T09:00 Own title',
    ]);
  });

  test("keeps an occurrence that was moved past the next one's original day", async () => {
    const overrides = [
      createOverride('Second', '2027-02-09', '2027-02-17'),
      createOverride('Third', '2027-02-16', '2027-02-19'),
    ];
    await expectEvents(await moveSeries({ overrides }, '2027-02-02T11:00'), [
      '02-02T11:00 Weekly',
      '02-17T09:00 Second',
      '02-19T09:00 Third',
      '02-23T11:00 Weekly',
    ]);
  });

  test.each([
    [{ rule: 'FREQ=WEEKLY;BYDAY=WE;COUNT=2' }, ['02-03T09:00', '02-10T09:00']],
    [{ rule: 'FREQ=WEEKLY;BYDAY=TH;COUNT=3' }, ['02-04T09:00', '02-18T09:00']],
    [{ rule: 'FREQ=MONTHLY;COUNT=2' }, ['02-04T09:00', '03-04T09:00']],
    [
      { rule: 'FREQ=WEEKLY;COUNT=3', times: createTimes('2027-02-05T11:00') },
      ['02-05T11:00', '02-19T11:00'],
    ],
  ])('starts a series on the first day of its new rule: %j', async (changes, expectedStarts) => {
    const rule = 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6';
    const excludedStarts = ['2027-02-11T10:00:00'];
    const calendar = await openCalendar([{ ...WEEKLY_SERIES, rule, excludedStarts }]);
    await calendar.runCommand(buildUpdateCommand((await calendar.listEvents())[1], changes, 'all'));
    await expectEvents(
      calendar,
      expectedStarts.map((start) => `${start} Weekly`),
    );
  });

  test.each([
    ['FREQ=MONTHLY;COUNT=3', '01-31', ['01-31', '03-31', '05-31'], ['01-31', '02-28', '03-31']],
    ['FREQ=MONTHLY;COUNT=3', '01-30', ['01-30', '03-30', '04-30'], ['01-30', '02-28', '03-30']],
    [
      'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;UNTIL=20270302T000000Z',
      '02-02',
      ['02-02', '02-15', '03-01'],
      ['02-15', '03-01'],
    ],
  ])("repeats %s from %s as the source's own app does", async (rule, date, dates, outlookDates) => {
    const { provider, runCommand, listEvents } = await openCalendar();
    await runCommand(buildCreateCommand({ rule, times: createTimes(`2027-${date}T09:00`) }));
    expect((await listEvents()).map(({ start }) => start.slice(5, 10))).toEqual(
      provider === 'microsoft' ? outlookDates : dates,
    );
  });
}
