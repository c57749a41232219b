import { MINUTE_MS } from '@daysheaf/config';
import { shiftDate } from '@daysheaf/core';
import fc from 'fast-check';
import {
  createEvent,
  selectRefusedCommands,
  stopBackgroundWork,
  updateEvent,
} from '../../index.js';
import {
  createConnectedDevice,
  createFields,
  createTimes,
  getDetails,
  listAgenda,
  listOccurrences,
  listProblems,
  recordChanges,
  throwReason,
} from '../testSupport/connectedCalendars.js';
import { SimulatedTab } from '../testSupport/SimulatedTab.js';
import { advanceTime, signInDevice, START_MS } from '../testSupport/testDevices.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 15);
const SERIES = createFields('Stand-up', '02-02T09', 'FREQ=DAILY;COUNT=2');
const STARTUP_MS = 50;

const stepArbitrary = fc.record({
  type: fc.constantFrom('move', 'move', 'create', 'loseResponse', 'focus', 'freeze', 'restart'),
  delayMs: fc.integer({ min: 0, max: 300 }),
});

const getDay = (dayCount) => shiftDate('2027-02-02', { days: dayCount }).slice(5);

function openTab(persistentOptions) {
  const tab = new SimulatedTab({ persistentOptions, networkLatencyMs: 30, onCrash() {} });
  const select = (selector, ...parameters) => selector(tab.store.getState(), ...parameters);
  return Object.assign(tab, { select, subscribe: tab.store.subscribe });
}

// The user edits in one tab, while another takes the lead, freezes and crashes.
async function assertSteadyAgenda(steps) {
  jest.useFakeTimers({ now: START_MS });
  const { device, backend, provider, calendarId } = await createConnectedDevice([SERIES]);
  device.dispatch(stopBackgroundWork());
  const spy = jest.spyOn(backend.callables, 'runCalendarCommand');
  const tab = openTab(device.persistentOptions);
  let otherTab = openTab(device.persistentOptions);
  await advanceTime(STARTUP_MS);

  const agendas = recordChanges(tab);
  const expectedAgendas = [];
  let moveCount = 0;
  let createdCount = 0;
  const addExpectedAgenda = () =>
    expectedAgendas.push([
      ...[moveCount, moveCount + 1].map((dayCount) => `${getDay(dayCount)}T09 Stand-up`),
      ...Array(createdCount).fill('02-27T11 Lunch'),
    ]);
  const actions = {
    move() {
      const [reference] = listOccurrences(tab);
      const changes = { times: createTimes(`${getDay(++moveCount)}T09`) };
      const base = getDetails(tab, reference).fields;
      tab.store.dispatch(updateEvent({ reference, scope: 'all', changes, base }));
      addExpectedAgenda();
    },
    create() {
      createdCount += 1;
      tab.store.dispatch(createEvent({ calendarId, fields: createFields('Lunch', '02-27T11') }));
      addExpectedAgenda();
    },
    loseResponse: () =>
      spy.mockImplementationOnce((command) => {
        provider.runCommand(command);
        throwReason('offline')();
      }),
    focus: () => tab.focus(),
    freeze: () => (otherTab.isFrozen ? otherTab.resume() : otherTab.freeze()),
    restart() {
      otherTab.crash();
      otherTab = openTab(device.persistentOptions);
    },
  };
  for (const { type, delayMs } of steps) {
    actions[type]();
    await advanceTime(delayMs);
  }
  otherTab.resume();
  await advanceTime(4 * MINUTE_MS);

  expect(agendas).toEqual(expectedAgendas);
  expect(listAgenda(otherTab)).toEqual(listAgenda(tab));
  expect(listOccurrences(tab)).toEqual(listOccurrences(await signInDevice({ backend })));
  expect([...tab.select(selectRefusedCommands), ...listProblems(tab)]).toEqual([]);
}

test('each edit changes the agenda exactly once, whatever happens to tabs and responses', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, assertSteadyAgenda), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
