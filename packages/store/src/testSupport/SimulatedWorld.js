import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { COLLECTIONS, omitDetachedField } from '@daysheaf/core';
import fc from 'fast-check';
import {
  selectRecord,
  selectRecords,
  selectSession,
  selectSyncStatus,
  stopBackgroundWork,
} from '../../index.js';
import { SimulatedTab } from './SimulatedTab.js';
import { advanceTime, signInDevice } from './testDevices.js';

const DEVICE_INDEX_BY_TAB = [0, 0, 1, 2];
const SETTLE_DURATION_MS = 45_000;

/** Returns an entry for `fc.oneof`: a step that one tab performs after a delay. */
export const createStepArbitrary = (type, properties, weight = 1) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    tabIndex: fc.nat(DEVICE_INDEX_BY_TAB.length - 1),
    delayMs: fc.oneof(fc.nat(10), fc.nat(100), fc.nat(1_000)),
    ...properties,
  }),
});

/** The steps that `SimulatedWorld` performs itself. */
export const FAULT_ARBITRARIES = [
  createStepArbitrary('setOnline', { isOnline: fc.boolean() }, 2),
  createStepArbitrary('breakPush', { fault: fc.constantFrom('droppedResponse', 'lateCommit') }, 2),
  createStepArbitrary('restart', { afterWriteCount: fc.nat(5) }, 2),
  createStepArbitrary('freezeOtherTab', { tabIndex: fc.nat(1) }),
  createStepArbitrary('resumeTab', { tabIndex: fc.nat(1) }),
];

const deviceArbitrary = fc.record({
  skewMs: fc.constantFrom(0, 300, -HOUR_MS, HOUR_MS, DAY_MS),
  networkLatencyMs: fc.integer({ min: 1, max: 80 }),
});
export const devicesArbitrary = fc.tuple(deviceArbitrary, deviceArbitrary, deviceArbitrary);

/** Returns the parameters of `fc.assert`, which two environment variables can override. */
export const getRunParameters = (runCount) => ({
  seed: Number(process.env.SYNC_TEST_SEED ?? 1),
  numRuns: Number(process.env.SYNC_TEST_RUN_COUNT ?? runCount),
  unbiased: true,
});

/** Three devices of one account. The first two of the four `tabs` share a device. */
export class SimulatedWorld {
  devices = [];
  tabs = [];
  logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };

  /**
   * @param {{backend: object, account: object}} server
   * @param {object[]} deviceSettings From `devicesArbitrary`.
   * @param {object} [tabOptions] Further options of each `SimulatedTab`.
   */
  static async start({ backend, account }, deviceSettings, tabOptions) {
    jest.clearAllTimers();
    const world = Object.assign(new SimulatedWorld(), { account });
    for (const { skewMs, networkLatencyMs } of deviceSettings) {
      const clock = { now: () => Date.now() + skewMs, getTimeZone: () => 'UTC' };
      const { dispatch, persistentOptions } = await signInDevice({ backend, clock });
      dispatch(stopBackgroundWork());
      world.devices.push({
        ...tabOptions,
        persistentOptions: { ...persistentOptions, logger: world.logger },
        networkLatencyMs,
      });
    }
    for (const tabIndex of DEVICE_INDEX_BY_TAB.keys()) world.#openTab(tabIndex);
    return world;
  }

  /** Runs the steps. One that is no fault goes to `makeEdit(tab, step)`, if its tab is usable. */
  async runSteps(steps, makeEdit) {
    for (const step of steps) {
      await advanceTime(step.delayMs);
      const tab = this.tabs[step.tabIndex];
      const { networkMonitor } = this.getDevice(step.tabIndex).persistentOptions;
      if (step.type === 'setOnline') networkMonitor.setOnline(step.isOnline);
      else if (step.type === 'breakPush') tab.nextPushFault = step.fault;
      else if (step.type === 'restart' && step.afterWriteCount === 0) tab.crash();
      else if (step.type === 'restart') tab.remainingWriteCount = step.afterWriteCount;
      else if (step.type === 'resumeTab') tab.resume();
      else if (step.type === 'freezeOtherTab') {
        this.tabs[1 - step.tabIndex].freeze();
        tab.resume();
        tab.focus();
      } else if (!tab.isFrozen && selectSession(tab.store.getState()).status === 'signedIn') {
        makeEdit(tab, step);
      }
    }
  }

  /** Ends every fault, connects or disconnects the devices, and lets their work finish. */
  async settle({ isOnline = true } = {}) {
    for (const tab of this.tabs) {
      tab.remainingWriteCount = Infinity;
      tab.resume();
    }
    for (const device of this.devices) device.persistentOptions.networkMonitor.setOnline(isOnline);
    await advanceTime(SETTLE_DURATION_MS);
  }

  async restartTabs() {
    this.tabs.forEach((tab) => tab.crash());
    await advanceTime(1_000);
  }

  /** Expects every tab to be synced and to hold the server's records of the collections. */
  expectConvergence(collectionNames) {
    for (const { store } of this.tabs) {
      const state = store.getState();
      expect(selectSyncStatus(state)).toMatchObject({ state: 'synced', pendingCount: 0 });
      for (const name of collectionNames) {
        const records = this.account
          .listRecords(name)
          .map((record) => omitDetachedField(COLLECTIONS[name], record));
        const liveRecordCount = records.filter(({ deleted }) => !deleted).length;
        expect(records.map(({ id }) => selectRecord(state, name, id))).toEqual(records);
        expect(selectRecords(state, name)).toHaveLength(liveRecordCount);
      }
    }
    expect(this.logger.error).not.toHaveBeenCalled();
  }

  getDevice(tabIndex) {
    return this.devices[DEVICE_INDEX_BY_TAB[tabIndex]];
  }

  #openTab(tabIndex) {
    const onCrash = () => this.#openTab(tabIndex);
    this.tabs[tabIndex] = new SimulatedTab({ ...this.getDevice(tabIndex), onCrash });
  }
}
