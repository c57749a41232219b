import { randomUUID } from 'node:crypto';
import { getDateRange, getLocalDate, shiftDate } from '@daysheaf/core';
import {
  connectPasswordAccount,
  createEvent,
  createStore,
  deleteEvent,
  disconnectAccount,
  loadCalendarRange,
  restoreSession,
  selectCalendars,
  selectOccurrenceReader,
  selectRefusedCommands,
  selectSourceProblems,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
  updateEvent,
} from '@daysheaf/store';
import { callProvider } from '../../../dev/control/requestControl.js';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import { createActivePlan } from '../../../dev/stack/createActivePlan.js';
import {
  createAccount,
  openClient,
  ports,
  registerClientCleanup,
} from './testSupport/emulatorClients.js';
import { waitUntil } from './testSupport/waitUntil.js';

const timeZone = 'Asia/Tokyo';
const getDate = (days) => shiftDate(getLocalDate(Date.now(), timeZone), { days });
const range = getDateRange(getDate(0), { days: 7 }, timeZone);
const createTimes = (days, hour) => ({
  allDay: false,
  start: `${getDate(days)}T${hour}:00:00Z`,
  end: `${getDate(days)}T${hour}:30:00Z`,
  timeZone,
});
const summariseEvents = (events) => events.map(({ title, start }) => `${start} ${title}`);

let store;

afterEach(() => store?.dispatch(stopBackgroundWork()));
registerClientCleanup();

test('what the store predicts for queued changes is what the source holds afterwards', async () => {
  const { uid, email } = await createAccount({ plan: createActivePlan() });
  const password = randomUUID();
  const calendars = [{ name: 'Work', events: [] }];
  const { serverUrl } = await callProvider(ports, 'caldav', 'createAccount', {
    email,
    password,
    calendars,
  });
  const { functionsClient, recordBackend, signIn } = await openClient();
  const services = createMemoryServices({
    auth: { signInWithProvider: () => signIn(uid) },
    functionsClient,
    recordBackend,
    idGenerator: { createId: () => randomUUID() },
  });
  store = createStore(services);
  const { dispatch, getState } = store;
  const listOccurrences = () => selectOccurrenceReader(getState())(range).occurrences;
  await dispatch(restoreSession());
  dispatch(startBackgroundWork());
  await dispatch(signInWithProvider('google'));
  const accountId = await dispatch(
    connectPasswordAccount({ provider: 'caldav', serverUrl, username: email, password }),
  );
  await dispatch(loadCalendarRange(range));
  await waitUntil(() => expect(selectSourceProblems(getState(), range)).toEqual([]));

  services.networkMonitor.setOnline(false);
  const [{ id: calendarId }] = selectCalendars(getState());
  const fields = {
    title: 'Stand-up',
    location: '',
    notes: '',
    times: createTimes(1, 10),
    rule: 'FREQ=DAILY;COUNT=4',
    alerts: [],
    guests: [],
  };
  const reference = await dispatch(createEvent({ calendarId, fields }));
  await dispatch(
    updateEvent({ reference, scope: 'all', changes: { times: createTimes(2, 11) }, base: fields }),
  );
  await dispatch(
    updateEvent({
      reference: listOccurrences()[1],
      scope: 'following',
      changes: { title: 'Check-in' },
      base: fields,
    }),
  );
  await dispatch(deleteEvent({ reference: listOccurrences()[2], scope: 'this' }));
  const expected = [
    `${getDate(2)}T11:00:00Z Stand-up`,
    `${getDate(3)}T11:00:00Z Check-in`,
    `${getDate(5)}T11:00:00Z Check-in`,
  ];
  expect(summariseEvents(listOccurrences())).toEqual(expected);

  services.networkMonitor.setOnline(true);
  await waitUntil(() => expect(listOccurrences().filter(({ isPending }) => isPending)).toEqual([]));
  expect(selectRefusedCommands(getState())).toEqual([]);
  expect(summariseEvents(listOccurrences())).toEqual(expected);
  const query = { email, calendarName: 'Work', from: getDate(0), to: getDate(7) };
  expect(summariseEvents(await callProvider(ports, 'caldav', 'listInstances', query))).toEqual(
    expected,
  );

  await dispatch(disconnectAccount(accountId));
  await waitUntil(() => expect(JSON.stringify(services.storage.dump())).not.toMatch('Stand-up'));
});
