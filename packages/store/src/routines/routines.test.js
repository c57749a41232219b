import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { createRunFields } from '@daysheaf/core';
import {
  createRecord,
  deleteRecords,
  selectLiveRecord,
  selectRoutineRuns,
  selectRoutineStatus,
  selectSyncStatus,
  setTimerNotification,
  startRoutine,
  stopBackgroundWork,
  updateRecord,
  updateStepTimers,
} from '../../index.js';
import { timers } from '../notifications/storedValues.js';
import {
  createServer,
  restoreDevice,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { changeRun, deleteRoutine, markRunShown } from './routineThunks.js';

const STEPS = ['Stretch', 'Shower', 'Eat'].map((title) => ({ id: title, title, durationSec: 300 }));
const ROUTINE = { id: 'early', name: 'Early', kind: 'morning', steps: STEPS };

const skipTime = (durationMs) => jest.setSystemTime(Date.now() + durationMs);
const changeSteps = (steps) =>
  updateRecord({ collection: 'routines', id: ROUTINE.id, changes: { steps } });

async function createDevices() {
  const { backend } = createServer();
  const devices = {
    phone: await signInDevice({ backend }),
    laptop: await signInDevice({ backend }),
  };
  const { phone, laptop } = devices;
  await phone.run(createRecord({ collection: 'routines', id: ROUTINE.id, fields: ROUTINE }));
  return {
    ...devices,
    runId: await phone.run(startRoutine(ROUTINE)),
    /** Runs `[device name, thunk]` pairs offline, a minute apart, then syncs both devices. */
    async runOffline(entries, firstName) {
      for (const device of [phone, laptop]) await device.setOnline(false);
      for (const [name, thunk] of entries) {
        skipTime(MINUTE_MS);
        await devices[name].run(thunk);
      }
      for (const device of [devices[firstName], phone, laptop]) await device.setOnline(true);
      for (const device of [phone, laptop]) {
        expect(device.select(selectSyncStatus)).toMatchObject({
          pendingCount: 0,
          errorReason: null,
        });
      }
      const status = phone.select(selectRoutineStatus, ROUTINE.id);
      expect(laptop.select(selectRoutineStatus, ROUTINE.id)).toEqual(status);
      return status;
    },
  };
}

useFakeTime();

describe.each(['phone', 'laptop'])('two offline devices, when the %s syncs first', (firstName) => {
  const renamedStep = { ...STEPS[1], title: 'Bathe' };
  const edits = [
    ['phone', changeSteps(STEPS.toReversed())],
    ['laptop', changeSteps([STEPS[0], renamedStep, STEPS[2]])],
  ];

  test.each([[edits], [edits.toReversed()]])('keep a reorder and an edit (%#)', async (entries) => {
    const { runOffline } = await createDevices();
    const { routine, openRun } = await runOffline(entries, firstName);
    expect(routine.steps).toEqual([STEPS[2], renamedStep, STEPS[0]]);
    expect(openRun.steps).toEqual(STEPS);
  });

  test.each([
    ['phone.next phone.next phone.next laptop.skip', 3, ['Stretch', 'Shower', 'Eat'], true],
    ['phone.skip phone.next laptop.pause', 2, ['Shower'], false],
    ['phone.next laptop.skip', 1, [], false],
    ['phone.next phone.stop laptop.next', 1, ['Stretch'], true],
    ['phone.next laptop.stop', 1, ['Stretch'], false],
  ])(
    'keep the further progress of %s',
    async (actions, stepIndex, completedStepIds, isFinished) => {
      const { runOffline, runId } = await createDevices();
      const entries = [...actions.matchAll(/(\w+)\.(\w+)/g)].map(([, name, action]) => [
        name,
        changeRun(runId, action),
      ]);
      const [run] = (await runOffline(entries, firstName)).runs;
      expect(run).toMatchObject({ stepIndex, completedStepIds });
      expect(run.finishedAt !== null).toBe(isFinished);
    },
  );
});

test('going back and undoing a stop reach the other device', async () => {
  const { phone, laptop, runId } = await createDevices();
  await phone.run(changeRun(runId, 'next'));
  await laptop.run(changeRun(runId, 'back'));
  await laptop.run(await laptop.run(changeRun(runId, 'stop')));
  expect(phone.select(selectRoutineStatus, ROUTINE.id).openRun).toMatchObject({ stepIndex: 0 });
});

test('starting again resumes the open run, until it is abandoned', async () => {
  const { phone, runId } = await createDevices();
  expect(await phone.run(startRoutine(ROUTINE))).toBe(runId);
  skipTime(DAY_MS);
  const restarted = await phone.restart();
  expect(await restarted.run(startRoutine(ROUTINE))).not.toBe(runId);
});

test('old runs do not load before Today, but are deleted with their routine', async () => {
  const { phone, runId } = await createDevices();
  const fields = createRunFields(ROUTINE, { nowMs: START_MS - 30 * DAY_MS, timeZone: 'UTC' });
  await phone.run(createRecord({ collection: 'routineRuns', id: 'old', fields }));
  phone.dispatch(stopBackgroundWork());
  const restored = await restoreDevice(phone.persistentOptions);
  const listRunIds = () => restored.select(selectRoutineRuns).map(({ id }) => id);
  expect(listRunIds()).toEqual([runId]);

  const undoThunk = await restored.run(deleteRoutine(ROUTINE.id));
  expect(listRunIds()).toEqual([]);
  expect(restored.select(selectLiveRecord, 'routines', ROUTINE.id)).toBeUndefined();
  await restored.run(undoThunk);
  expect(listRunIds()).toEqual([runId, 'old']);
});

describe('step timers', () => {
  async function listTimers(device) {
    await device.run(updateStepTimers());
    return device.select(timers.select);
  }

  async function showRun() {
    const devices = await createDevices();
    await devices.phone.run(markRunShown({ id: devices.runId, routineId: ROUTINE.id }));
    expect(await listTimers(devices.phone)).toMatchObject([
      { fireAt: START_MS + 5 * MINUTE_MS, title: 'Time’s up: Stretch', body: 'Next: Shower' },
    ]);
    return devices;
  }

  test('follow the run, only on a device that has shown it', async () => {
    const { phone, laptop, runId } = await showRun();
    await laptop.run(changeRun(runId, 'next'));
    expect(await listTimers(phone)).toMatchObject([{ title: 'Time’s up: Shower' }]);
    expect(await listTimers(laptop)).toEqual([]);
  });

  test.each([
    ['pauses the run', (id) => changeRun(id, 'pause')],
    ['stops the run', (id) => changeRun(id, 'stop')],
    ['deletes the run', (id) => deleteRecords([{ collection: 'routineRuns', id }])],
    ['deletes the routine', () => deleteRecords([{ collection: 'routines', id: ROUTINE.id }])],
  ])('alone are cleared when another device %s', async (title, createThunk) => {
    const { phone, laptop, runId } = await showRun();
    const link = { toolId: 'today' };
    await phone.run(setTimerNotification({ id: 'tea', fireAt: START_MS + DAY_MS, title, link }));
    await laptop.run(createThunk(runId));
    expect(await listTimers(phone)).toMatchObject([{ id: 'tea' }]);
  });

  test('do not notify again after a pause in overtime', async () => {
    const { phone, runId } = await showRun();
    for (const action of ['pause', 'resume']) {
      skipTime(6 * MINUTE_MS);
      await phone.run(changeRun(runId, action));
    }
    expect(await listTimers(phone)).toEqual([]);
  });
});
