import {
  createEvent,
  deleteEvent,
  loadCalendarRange,
  replyToEvent,
  selectRefusedCommands,
  selectTodayOccurrences,
  updateEvent,
} from '../../../index.js';
import {
  createConnectedDevice,
  createFields,
  createTimes,
  getDetails,
  getMonthRange,
  listAgenda,
  listOccurrences,
  listProblems,
  recordChanges,
  updateOccurrence,
} from '../../testSupport/connectedCalendars.js';
import { restoreDevice, useFakeTime } from '../../testSupport/testDevices.js';

useFakeTime();

const SERIES = createFields('Review', '02-02T09', 'FREQ=WEEKLY;BYDAY=TU;COUNT=3');
const [FIRST, SECOND, THIRD] = ['02-02T09 Review', '02-09T09 Review', '02-16T09 Review'];
const CHANGES = {
  renaming: { title: 'Demo' },
  moving: { times: createTimes('02-10T11') },
  'making all-day': {
    times: { allDay: true, start: '2027-02-09', end: '2027-02-10', timeZone: null },
  },
  'changing the rule of': { rule: 'FREQ=DAILY;COUNT=2' },
  'removing the rule of': { rule: null },
};

test.each([
  ['renaming', 'this', [FIRST, '02-09T09 Demo', THIRD]],
  ['renaming', 'following', [FIRST, '02-09T09 Demo', '02-16T09 Demo']],
  ['renaming', 'all', ['02-02T09 Demo', '02-09T09 Demo', '02-16T09 Demo']],
  ['moving', 'this', [FIRST, '02-10T11 Review', THIRD]],
  ['moving', 'following', [FIRST, '02-10T11 Review', '02-17T11 Review']],
  ['moving', 'all', ['02-03T11 Review', '02-10T11 Review', '02-17T11 Review']],
  ['making all-day', 'all', ['02-02 Review', '02-09 Review', '02-16 Review']],
  ['changing the rule of', 'following', [FIRST, SECOND, '02-10T09 Review']],
  ['changing the rule of', 'all', [FIRST, '02-03T09 Review']],
  ['removing the rule of', 'following', [FIRST, SECOND]],
  ['removing the rule of', 'all', [SECOND]],
  ['deleting', 'this', [FIRST, THIRD]],
  ['deleting', 'following', [FIRST]],
  ['deleting', 'all', []],
])(
  '%s %s shows the final result at once in every tab, and nothing else',
  async (action, scope, expected) => {
    const { device } = await createConnectedDevice([SERIES]);
    const otherTab = await device.openTab();
    const agendas = [recordChanges(device), recordChanges(otherTab)];
    const problems = recordChanges(otherTab, listProblems);
    await device.setOnline(false);

    if (CHANGES[action]) await updateOccurrence(device, 1, CHANGES[action], { scope });
    else await device.run(deleteEvent({ reference: listOccurrences(device)[1], scope }));
    expect(listAgenda(device)).toEqual(expected);

    await device.setOnline(true);
    expect(agendas).toEqual([[expected], [expected]]);
    expect(problems).toEqual([]);
    expect(listOccurrences(device).filter(({ isPending }) => isPending)).toEqual([]);
    expect(device.select(selectRefusedCommands)).toEqual([]);
  },
);

test('a new series shows before it is stored, shows once, and its reference stays valid', async () => {
  const { device, provider, calendarId } = await createConnectedDevice();
  const agendas = recordChanges(device);
  const fields = { ...SERIES, guests: ['designer@example.test'] };

  const creation = device.run(createEvent({ calendarId, fields }));
  expect(listOccurrences(device)[0]).toMatchObject({ isPending: true, hasGuests: true });
  const reference = await creation;

  expect(agendas).toEqual([[FIRST, SECOND, THIRD]]);
  const details = getDetails(await device.restart(), reference);
  expect(details.fields).toEqual(fields);
  expect(details.occurrence.eventId).toBe(provider.events.find('Review').eventId);
  expect(details.recurrenceText).toBe('Every week on Tuesday, 3 times');
});

test('an occurrence of a series that was moved offline can be edited before the move is sent', async () => {
  const { device } = await createConnectedDevice([SERIES]);
  await device.setOnline(false);
  const { reference } = await updateOccurrence(device, 1, CHANGES.moving, { scope: 'all' });
  await device.run(deleteEvent({ reference, scope: 'this' }));
  await device.setOnline(true);
  expect(listAgenda(device)).toEqual(['02-03T11 Review', '02-17T11 Review']);
  expect(device.select(selectRefusedCommands)).toEqual([]);
});

test('an event moved to today from a distant month is there at the first paint', async () => {
  const { device } = await createConnectedDevice([createFields('Audit', '06-15T09')]);
  await device.run(loadCalendarRange(getMonthRange('2027-06')));
  await device.setOnline(false);
  const [reference] = listOccurrences(device, getMonthRange('2027-06'));
  const base = getDetails(device, reference).fields;
  await device.run(updateEvent({ reference, changes: { times: createTimes('02-01T15') }, base }));

  const restarted = await restoreDevice(device.persistentOptions);
  expect(restarted.select(selectTodayOccurrences).occurrences).toMatchObject([{ title: 'Audit' }]);
});

test('a series in a zone that the device does not know opens, and moves only when answered', async () => {
  const { device, account, provider } = await createConnectedDevice();
  await device.setOnline(false);
  provider.events.add({ ...SERIES, calendarId: provider.calendarIds[0] });
  provider.sync();
  for (const chunk of account.cacheDocuments.values()) {
    chunk.eventsJson &&= chunk.eventsJson.replaceAll('Europe/Berlin', 'Europe/Unknown');
  }
  await device.setOnline(true);
  await device.setOnline(false);

  await updateOccurrence(device, 1, CHANGES.moving, { scope: 'all' });
  expect(listAgenda(device)).toEqual([FIRST, SECOND, THIRD]);
  expect(listOccurrences(device)[0].isPending).toBe(true);
});

test.each([
  ['this', ['needsAction', 'accepted', 'needsAction']],
  ['all', ['accepted', 'accepted', 'accepted']],
])('an invitation cannot be edited, and a reply to %s shows at once', async (scope, expected) => {
  const attendees = [
    { email: 'organiser@example.test', response: 'accepted', isOrganiser: true, isSelf: false },
    { email: 'user@example.test', response: 'needsAction', isOrganiser: false, isSelf: true },
  ];
  const { device } = await createConnectedDevice([{ ...SERIES, attendees, canEdit: false }]);
  const responses = recordChanges(device, () =>
    listOccurrences(device).map(({ response }) => response),
  );

  await expect(updateOccurrence(device, 1, CHANGES.renaming)).rejects.toMatchObject({
    reason: 'readOnly',
  });
  await device.run(
    replyToEvent({ reference: listOccurrences(device)[1], scope, response: 'accepted' }),
  );
  expect(responses).toEqual([expected]);
  expect(listOccurrences(device)[1].isPending).toBeUndefined();
});
