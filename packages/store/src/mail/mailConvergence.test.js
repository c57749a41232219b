import { MINUTE_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { selectMailSummary, stopBackgroundWork } from '../../index.js';
import { selectCommands } from '../commands/commandSelectors.js';
import { throwReason } from '../testSupport/connectedCalendars.js';
import { createMailDevice, createMessages, createView } from '../testSupport/mailDevices.js';
import { SimulatedTab } from '../testSupport/SimulatedTab.js';
import { advanceTime, START_MS } from '../testSupport/testDevices.js';
import {
  loadMoreMail,
  markMessages,
  moveMessages,
  refreshMail,
  selectMailList,
  startMailWork,
} from './index.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 8);
const TIMEOUT_MS = 5_000 * RUN_COUNT;
const STARTUP_MS = 100;
const PAGE_SIZE = 3;
const FOLDER_IDS = ['inbox', 'archive', 'trash', 'work'];
const VIEWS = FOLDER_IDS.map((folderId) => createView({ folderId, accountId: 'account-1' }));
const OWN_STEP_TYPES = ['move', 'move', 'mark', 'refresh', 'loseResponse', 'focus', 'restart'];
const OTHER_STEP_TYPES = ['undo', 'page', 'freeze', 'receive', 'change', 'remove', 'expire'];

const createStepsArbitrary = (types) =>
  fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      tabIndex: fc.nat(1),
      index: fc.nat(100),
      view: fc.constantFrom(...VIEWS),
      delayMs: fc.constantFrom(0, 5, 40, 70, 150, 6_000),
    }),
    { minLength: 15, maxLength: 30 },
  );

const describeMessages = (messages) =>
  messages.map(({ subject, folderId, unread }) => `${folderId} ${subject} ${unread}`).sort();

async function openTab(persistentOptions) {
  const tab = new SimulatedTab({
    persistentOptions,
    networkLatencyMs: 30,
    onCrash: () => tab.stopWork(),
  });
  await advanceTime(STARTUP_MS);
  const { dispatch, getState } = tab.store;
  tab.stopWork = dispatch(startMailWork());
  await advanceTime(STARTUP_MS);
  const listRows = () => VIEWS.flatMap((view) => selectMailList(getState(), view).messages);
  return Object.assign(tab, { dispatch, getState, listRows });
}

async function waitForResult(promise) {
  let isSettled = false;
  promise.finally(() => (isSettled = true));
  while (!isSettled) await advanceTime(10);
  return promise;
}

async function listEverything(tab) {
  for (const view of VIEWS) {
    await waitForResult(tab.dispatch(refreshMail(view)));
    while (selectMailList(tab.getState(), view).hasMore) {
      await waitForResult(tab.dispatch(loadMoreMail(view)));
    }
  }
  await advanceTime(1_000);
}

async function createSimulation(provider) {
  jest.useFakeTimers({ now: START_MS });
  const { device, server, mailbox } = await createMailDevice({
    provider,
    folders: [{ id: 'work', name: 'Work' }],
    messages: [...createMessages(5), ...createMessages(7, { prefix: 'Old', folderId: 'archive' })],
  });
  device.stop();
  device.dispatch(stopBackgroundWork());

  const { callables } = server.backend;
  let isNextResponseLost = false;
  for (const name of ['readMail', 'runMailCommand']) {
    const call = callables[name];
    callables[name] = (request, getCaller) => {
      const response = call({ ...request, limit: PAGE_SIZE }, getCaller);
      if (!isNextResponseLost) return response;
      isNextResponseLost = false;
      return throwReason('providerUnavailable')();
    };
  }

  const tabs = [await openTab(device.persistentOptions), await openTab(device.persistentOptions)];
  const listServerRows = () => FOLDER_IDS.flatMap((folderId) => mailbox.listMessages(folderId));
  const pick = (items, index) => items[index % items.length];
  async function act(tab, index, createThunk) {
    const message = pick(tab.listRows(), index);
    if (message)
      tab.undoThunk = (await waitForResult(tab.dispatch(createThunk(message)))).undoThunk;
  }

  const runners = {
    move: (tab, { index, view }) => act(tab, index, (row) => moveMessages([row], view.folderId)),
    mark: (tab, { index }) =>
      act(tab, index, (row) => markMessages([row], { unread: !row.unread })),
    async undo(tab) {
      if (tab.undoThunk) await waitForResult(tab.dispatch(tab.undoThunk));
      tab.undoThunk = null;
    },
    refresh: (tab, { view }) => void tab.dispatch(refreshMail(view)),
    page: (tab, { view }) => void tab.dispatch(loadMoreMail(view)),
    loseResponse: () => (isNextResponseLost = true),
    focus: (tab) => tab.focus(),
    freeze: (tab) => tab.freeze(),
    async restart(tab, { tabIndex }) {
      tab.crash();
      tabs[tabIndex] = await openTab(device.persistentOptions);
    },
    receive: (tab, { index }) => mailbox.addMessage({ receivedAt: START_MS - index * 5_000 }),
    change: (tab, { index, view: { folderId } }) =>
      mailbox.changeMessage(pick(listServerRows(), index)?.subject, {
        folderId,
        unread: index > 50,
      }),
    remove: (tab, { index }) => mailbox.removeMessage(pick(listServerRows(), index)?.subject),
    expire: () => mailbox.expireCursors(),
  };

  function runStep(step) {
    tabs[step.tabIndex].resume();
    return runners[step.type](tabs[step.tabIndex], step);
  }

  async function expectConvergence() {
    isNextResponseLost = false;
    tabs.forEach((tab) => tab.resume());
    await advanceTime(MINUTE_MS / 2);
    const unreadCount = mailbox.listMessages('inbox').filter(({ unread }) => unread).length;
    for (const tab of tabs) {
      await listEverything(tab);
      expect(selectCommands(tab.getState())).toEqual([]);
      expect(describeMessages(tab.listRows())).toEqual(describeMessages(listServerRows()));
      expect(selectMailSummary(tab.getState()).unreadCount).toBe(unreadCount);
    }
    const [index] = Object.values(device.getStoredValues('/index'));
    const chunkIds = JSON.parse(index).flatMap((entry) => entry.chunkIds);
    const storedIds = Object.keys(device.getStoredValues('/headers/')).map(
      (key) => key.split('/')[3],
    );
    expect(storedIds.sort()).toEqual(chunkIds.sort());
  }
  return { tabs, runStep, expectConvergence };
}

function checkProperty(providers, stepTypes, check) {
  const property = fc.asyncProperty(
    fc.constantFrom(...providers),
    createStepsArbitrary(stepTypes),
    async (provider, steps) => check(await createSimulation(provider), steps),
  );
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
}

test(
  'two tabs converge with the server under actions, other clients, faults and restarts',
  () =>
    checkProperty(
      ['imap', 'google'],
      [...OWN_STEP_TYPES, ...OTHER_STEP_TYPES],
      async ({ runStep, expectConvergence }, steps) => {
        for (const step of steps) {
          await runStep(step);
          await advanceTime(step.delayMs);
        }
        await expectConvergence();
      },
    ),
  TIMEOUT_MS,
);

test(
  'without other clients, the rows of the acting tab change only at its actions',
  () =>
    checkProperty(['imap'], OWN_STEP_TYPES, async ({ tabs, runStep, expectConvergence }, steps) => {
      await listEverything(tabs[0]);
      const describeRows = () => String(describeMessages(tabs[0].listRows()));
      async function expectStableRows(run) {
        const states = new Set([describeRows()]);
        const unsubscribe = tabs[0].store.subscribe(() => states.add(describeRows()));
        await run();
        unsubscribe();
        expect([...states]).toEqual([describeRows()]);
      }

      for (const step of steps) {
        if (['move', 'mark'].includes(step.type)) await runStep({ ...step, tabIndex: 0 });
        else await expectStableRows(() => runStep(step));
        await expectStableRows(() => advanceTime(step.delayMs));
      }
      await expectStableRows(expectConvergence);
    }),
  TIMEOUT_MS,
);
