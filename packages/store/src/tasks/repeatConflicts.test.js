import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import { getDueParts } from '@daysheaf/core';
import fc from 'fast-check';
import {
  completeTasks,
  deleteTasks,
  reopenTasks,
  rescheduleTasks,
  restoreRecords,
  selectSyncStatus,
  skipTaskOccurrence,
} from '../../index.js';
import { createServer, signInDevice, START_MS, useFakeTime } from '../testSupport/testDevices.js';
import {
  BERLIN,
  createClock,
  createDailyFields,
  listCompletions,
  listTasks,
} from './testSupport/taskDevices.js';

const ACTIONS = {
  complete: (device, id) => device.run(completeTasks([id])),
  completeAndUndo: async (device, id) => device.run(await device.run(completeTasks([id]))),
  skip: (device, id) => device.run(skipTaskOccurrence(id)),
  untick: (device) => device.run(reopenTasks([listCompletions(device).at(-1)?.id])),
  postpone: (device, id) => device.run(rescheduleTasks([id], '2027-02-10')),
  changeRule: (device, id) =>
    device.updateTask(id, { repeat: { ...device.getTask(id).repeat, rule: 'FREQ=WEEKLY' } }),
  rename: (device, id) => device.updateTask(id, { title: 'Water the ferns' }),
  delete: (device, id) => device.run(deleteTasks([id])),
};

async function createDevices({ fields = createDailyFields(), laptopClock } = {}) {
  const { backend, account } = createServer();
  const phone = await signInDevice({ backend });
  const laptop = await signInDevice({ backend, clock: laptopClock ?? createClock(BERLIN) });
  const devices = { phone, laptop };
  const id = await phone.addTask(fields);
  return {
    ...devices,
    account,
    id,
    /** Runs steps such as `phone.complete laptop.skip`, a minute apart. */
    async runSteps(steps) {
      for (const [, deviceName, actionName] of steps.matchAll(/(\w+)\.(\w+)/g)) {
        jest.setSystemTime(Date.now() + MINUTE_MS);
        await ACTIONS[actionName](devices[deviceName], id);
      }
    },
    async disconnect() {
      for (const device of [phone, laptop]) await device.setOnline(false);
    },
    async reconnect(firstName) {
      for (const device of [devices[firstName], phone, laptop]) await device.setOnline(true);
      expect(new Set(listTasks(laptop))).toEqual(new Set(listTasks(phone)));
      for (const device of [phone, laptop]) {
        expect(device.select(selectSyncStatus)).toMatchObject({
          pendingCount: 0,
          errorReason: null,
        });
      }
    },
  };
}

function listDueDays(device, done) {
  return listTasks(device)
    .filter((task) => task.done === done)
    .map((task) => Number(getDueParts(task, BERLIN).date.slice(-2)))
    .sort((left, right) => left - right);
}

useFakeTime();

describe.each(['phone', 'laptop'])('two offline devices, when the %s syncs first', (firstName) => {
  async function runOffline(steps, { onlineSteps = '', ...options } = {}) {
    const devices = await createDevices(options);
    await devices.runSteps(onlineSteps);
    await devices.disconnect();
    await devices.runSteps(steps);
    await devices.reconnect(firstName);
    return devices;
  }

  test('completing the same occurrence leaves one completion and one open task', async () => {
    const { phone, id } = await runOffline('phone.complete laptop.complete');
    expect(listTasks(phone)).toHaveLength(2);
    expect(listCompletions(phone)).toMatchObject([{ done: true, dueAt: '2027-02-01' }]);
    expect(phone.getTask(id)).toMatchObject({ done: false, dueAt: '2027-02-02' });
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'completing it in Berlin and in %s keeps its wall-clock time',
    async (timeZone) => {
      const { phone, id } = await runOffline('phone.complete laptop.complete', {
        fields: { ...createDailyFields({ time: '00:30' }), dueAt: '2027-01-31T23:30:00Z' },
        laptopClock: createClock(timeZone),
      });
      expect(listTasks(phone)).toHaveLength(2);
      for (const zone of [BERLIN, timeZone]) {
        expect(getDueParts(phone.getTask(id), zone)).toEqual({ date: '2027-02-02', time: '00:30' });
      }
    },
  );

  test('completing the same occurrence counts once towards the end', async () => {
    const fields = createDailyFields({ rule: 'FREQ=DAILY;COUNT=3' });
    const { phone, id } = await runOffline('phone.complete laptop.complete', { fields });
    expect(phone.getTask(id).repeat.rule).toBe('FREQ=DAILY;COUNT=2');
  });

  test.each([
    ['phone.complete phone.complete laptop.complete', [1, 2], 3],
    ['phone.complete laptop.skip', [1], 2],
    ['laptop.skip phone.complete', [1], 2],
    ['laptop.skip laptop.skip phone.complete', [1], 3],
    ['phone.complete laptop.postpone', [1], 2],
    ['laptop.postpone phone.complete', [1], 2],
    ['phone.complete laptop.postpone laptop.complete', [10], 11],
    ['phone.complete laptop.complete laptop.untick', [1], 2],
    ['phone.complete laptop.completeAndUndo', [1], 2],
    ['laptop.completeAndUndo phone.complete', [1], 2],
  ])('%s leaves February %j done and %i open', async (steps, doneDays, openDay) => {
    const { phone } = await runOffline(steps);
    expect([listDueDays(phone, true), listDueDays(phone, false)]).toEqual([doneDays, [openDay]]);
  });

  test.each([
    ['phone.untick laptop.untick', [1], 2],
    ['phone.untick phone.untick laptop.untick', [], 1],
    ['phone.untick laptop.postpone', [1], 2],
    ['phone.untick laptop.complete', [1, 3], 4],
    ['laptop.complete phone.untick', [1, 3], 4],
  ])(
    'after two completions, %s leaves February %j done and %i open',
    async (steps, doneDays, openDay) => {
      const { phone } = await runOffline(steps, { onlineSteps: 'phone.complete phone.complete' });
      expect([listDueDays(phone, true), listDueDays(phone, false)]).toEqual([doneDays, [openDay]]);
    },
  );

  test.each([
    'phone.complete laptop.rename laptop.changeRule',
    'laptop.rename laptop.changeRule phone.complete',
  ])('%s keeps the completion, the title and the rule', async (steps) => {
    const { phone, id } = await runOffline(steps);
    expect(listDueDays(phone, true)).toEqual([1]);
    expect(phone.getTask(id)).toMatchObject({
      title: 'Water the ferns',
      dueAt: '2027-02-02',
      repeat: { rule: 'FREQ=WEEKLY', occurrenceIndex: 1 },
    });
  });

  test.each(['phone.complete laptop.delete', 'laptop.delete phone.complete'])(
    '%s keeps the completion, and the task is restored at its next occurrence',
    async (steps) => {
      const { phone, id } = await runOffline(steps);
      expect([listDueDays(phone, true), listDueDays(phone, false)]).toEqual([[1], []]);
      await phone.run(restoreRecords([{ collection: 'tasks', id }]));
      expect(listDueDays(phone, false)).toEqual([2]);
    },
  );
});

test('Undo does not move a task back past a completion made elsewhere since', async () => {
  const { phone, laptop, id } = await createDevices();
  const undo = await phone.run(completeTasks([id]));
  await laptop.run(completeTasks([id]));
  await phone.run(undo);
  expect([listDueDays(laptop, true), listDueDays(laptop, false)]).toEqual([[2], [3]]);
});

describe('an occurrence can be completed again', () => {
  async function withdrawCompletion(options) {
    const devices = await createDevices(options);
    await devices.runSteps('laptop.complete');
    const [{ id: completionId }] = listCompletions(devices.laptop);
    await devices.runSteps('laptop.untick');
    expect(devices.phone.getTask(completionId)).toMatchObject({ deleted: true, done: false });
    return { ...devices, completionId };
  }

  test('after a device with a fast clock unticked it', async () => {
    const laptopClock = createClock(BERLIN, HOUR_MS);
    const { laptop, runSteps, completionId } = await withdrawCompletion({ laptopClock });
    await runSteps('phone.complete');
    expect(listCompletions(laptop)).toMatchObject([{ id: completionId, doneAt: Date.now() }]);
    expect(listDueDays(laptop, false)).toEqual([2]);
  });

  test.each([true, false])('after a purge (pulled by the device: %s)', async (isOnline) => {
    const { phone, laptop, account, runSteps, reconnect, completionId } =
      await withdrawCompletion();
    await phone.setOnline(false);
    account.purgeRecord('tasks', completionId);
    await phone.setOnline(isOnline);
    expect('title' in phone.getTask(completionId)).toBe(!isOnline);

    await runSteps('phone.completeAndUndo phone.complete');
    await reconnect('phone');
    expect(listCompletions(laptop)).toMatchObject([{ title: 'Water the plants', done: true }]);
    expect(listDueDays(laptop, false)).toEqual([2]);
  });
});

test('whatever two devices do, the open occurrence follows every completion', async () => {
  const deviceName = fc.constantFrom('phone', 'laptop');
  const actionName = fc.constantFrom(
    ...['complete', 'complete', 'completeAndUndo', 'skip', 'untick', 'untick'],
    ...['postpone', 'changeRule'],
  );
  const step = fc.tuple(deviceName, actionName).map((names) => names.join('.'));
  const round = fc.tuple(fc.array(step, { minLength: 2, maxLength: 6 }), deviceName);
  const skewMs = fc.constantFrom(0, DAY_MS, -DAY_MS);
  await fc.assert(
    fc.asyncProperty(
      fc.array(round, { minLength: 3, maxLength: 3 }),
      skewMs,
      async (rounds, skew) => {
        jest.useFakeTimers({ now: START_MS });
        const devices = await createDevices({ laptopClock: createClock('America/New_York', skew) });
        for (const [steps, firstName] of rounds) {
          await devices.disconnect();
          await devices.runSteps(steps.join(' '));
          await devices.reconnect(firstName);
          const { repeat } = devices.phone.getTask(devices.id);
          const completions = listCompletions(devices.phone);
          const indexes = completions.map(({ completionOf }) => completionOf.occurrenceIndex);
          expect(Math.max(-1, ...indexes)).toBeLessThan(repeat.occurrenceIndex);
          expect(new Set(indexes).size).toBe(indexes.length);
          expect(completions.filter(({ done }) => !done)).toEqual([]);
        }
      },
    ),
    {
      seed: Number(process.env.SYNC_TEST_SEED ?? 1),
      numRuns: Number(process.env.SYNC_TEST_RUN_COUNT ?? 20),
    },
  );
});
