import { SimulatedPhone } from '../../../testSupport/expoNotifications/index.js';
import {
  createRecord,
  createStore,
  registerNotificationHandlers,
  restoreSession,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
  syncNow,
} from '@daysheaf/store';
import {
  createMemoryBackend,
  createMemoryServices,
  createMemoryStorage,
} from '../../../../../../dev/fakes/memoryServices.js';
import { createBackgroundTask } from '../../createBackgroundTask.js';
import { createNotifier } from '../../createNotifier.js';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-application', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));

export const PLATFORMS = ['ios', 'android'];
export const REFILL_TITLE = 'Open Daysheaf to keep your reminders coming';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns the thunk that adds a reminder whose id and title are `id`, at the ISO time `at`. */
export function createReminder(id, at, repeat) {
  const fields = {
    title: id,
    fireAt: Date.parse(at),
    repeat: repeat ? { weekdays: [], startDate: at.slice(0, 10), ...repeat } : null,
  };
  return createRecord({ collection: 'reminders', id, fields });
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function addLatency(recordBackend, getLatencyMs) {
  const delayCall =
    (call) =>
    async (...parameters) => {
      if (getLatencyMs() > 0) await new Promise((resolve) => setTimeout(resolve, getLatencyMs()));
      return call(...parameters);
    };
  const { readHead, pullPage, push } = recordBackend;
  return {
    ...recordBackend,
    readHead: delayCall(readHead),
    pullPage: delayCall(pullPage),
    push: delayCall(push),
  };
}

/** The real store and phone adapters on a `SimulatedPhone`, started as `createApp` starts them. */
export class PhoneApp {
  /** Changes without an event, as for a suspended process. */
  isOnline = true;
  networkLatencyMs = 0;
  /** Whether the foreground starts the background work, as the first screen does. */
  mountsScreen = true;
  backend = createMemoryBackend();
  account = this.backend.getAccount('user@example.test');
  /** The warnings and errors of all processes, except those of sync. */
  problems = [];
  store = null;
  storage = createMemoryStorage();
  #credentials = { session: null };
  #appLifecycle;
  #restoration;
  #laptop;

  /** Resets the fake timers to `now`, installs the app, signs in and leaves it open. */
  static async install({ now, ...phoneOptions }) {
    jest.useFakeTimers({ now: Date.parse(now) });
    jest.requireMock('react-native').Platform.OS = phoneOptions.platform;
    const app = new PhoneApp();
    app.phone = new SimulatedPhone({
      ...phoneOptions,
      onLaunch: () => app.#launch(),
      onStateChange: (state) => app.#changeState(state),
    });
    await app.phone.open();
    await app.run(signInWithProvider('google'));
    return app;
  }

  select(selector, ...parameters) {
    return selector(this.store.getState(), ...parameters);
  }

  /** Dispatches `thunk` and lets the work finish that needs no timer. */
  async run(thunk) {
    const result = await this.store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  /** Adds an alarm whose id and label are `id`. */
  addAlarm(id, fields) {
    return this.run(createRecord({ collection: 'alarms', id, fields: { label: id, ...fields } }));
  }

  /** Adds a reminder whose id and title are `id`, at the ISO time `at`. */
  addReminder(id, at, repeat) {
    return this.run(createReminder(id, at, repeat));
  }

  /** Moves the clock to an ISO time. */
  advanceTo(time) {
    return this.phone.advanceTo(Date.parse(time));
  }

  /** Presses a button of the latest notification. */
  pressAction(action, options) {
    return this.phone.respond(this.phone.deliveries.at(-1), action, options);
  }

  /** Leaves the app, and ends its process. */
  async close() {
    await this.phone.sendToBackground();
    this.phone.terminate();
  }

  /** Opens the user's browser tab, syncs, dispatches `thunk`, syncs and closes the tab. */
  async runOnLaptop(thunk) {
    if (!this.#laptop) {
      this.#laptop = createStore(createMemoryServices({ backend: this.backend }));
      await this.#laptop.dispatch(restoreSession());
      await this.#laptop.dispatch(signInWithProvider('google'));
    }
    const { dispatch } = this.#laptop;
    dispatch(startBackgroundWork());
    await dispatch(syncNow());
    const result = await dispatch(thunk);
    await dispatch(syncNow());
    await flushPromises();
    dispatch(stopBackgroundWork());
    return result;
  }

  /** Returns the ISO times at which a notification with `title` was shown, without follow-ups. */
  listFiringTimes(title) {
    return this.phone.deliveries
      .filter(({ request }) => request.content.title === title)
      .filter(({ request }) => !request.dataString.includes('followedRingAt'))
      .map(({ at }) => new Date(at).toISOString().replace(/(:00)?\.000/, ''));
  }

  #launch() {
    const { process, centre } = this.phone;
    const addProblem = (eventName, error) =>
      eventName.startsWith('sync.') || this.problems.push({ eventName, error });
    const services = createMemoryServices({
      storage: this.storage,
      credentials: this.#credentials,
      backend: this.backend,
      clock: { now: () => Date.now(), getTimeZone: () => centre.timeZone },
      logger: { info() {}, warn: addProblem, error: addProblem },
      networkMonitor: {
        isOnline: () => this.isOnline && this.phone.process === process,
        subscribe: () => () => {},
      },
    });
    this.#appLifecycle = services.appLifecycle;
    this.store = createStore({
      ...services,
      recordBackend: addLatency(services.recordBackend, () => this.networkLatencyMs),
      notifier: createNotifier(services),
      backgroundTask: createBackgroundTask(services.logger),
    });
    this.#restoration = this.store.dispatch(restoreSession());
    this.store.dispatch(registerNotificationHandlers());
  }

  #changeState(state) {
    const { dispatch } = this.store;
    if (state === 'terminated') {
      dispatch(stopBackgroundWork());
      // This also resets the clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      this.store = null;
      return;
    }
    this.#appLifecycle.emit(state);
    if (state === 'active' && this.mountsScreen) {
      this.#restoration.then(() => dispatch(startBackgroundWork()));
    }
  }
}
