import { SimulatedPhone } from '../testSupport/expoNotifications/index.js';
import { ALARM_SOUNDS, DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { BackgroundTaskResult } from 'expo-background-task';
import { startActivityAsync } from 'expo-intent-launcher';
import { AndroidAudioUsage, AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage.js';
import {
  ALARM_FIELDS,
  createDateTrigger,
  createTestRequest,
} from '../testSupport/createTestRequest.js';
import { createBackgroundTask } from './createBackgroundTask.js';
import { createNotifier } from './createNotifier.js';
import { createSettingsLinks } from './createSettingsLinks.js';
import { getPermissionState } from './permissions.js';

jest.mock('expo-application', () => ({ applicationId: 'com.example.app' }));

// A Monday, 11:00 in Berlin.
const START_MS = Date.parse('2027-02-01T10:00:00Z');
const SOON = createDateTrigger(START_MS + MINUTE_MS);
const DAILY = { type: 'daily', hour: 7, minute: 30, timeZone: 'Europe/Berlin' };
const isAndroid = Platform.OS === 'android';

let phone;
let notifier;
let storage;
let logger;
let handleResponse;
let handleBackgroundRun;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  storage = createMemoryStorage();
  logger = { warn: jest.fn() };
  handleResponse = jest.fn(async () => {});
  handleBackgroundRun = jest.fn(async () => {});
  phone = new SimulatedPhone({
    platform: Platform.OS,
    onLaunch() {
      notifier = createNotifier({ storage, clock: { now: () => Date.now() }, logger });
      notifier.setResponseHandler(handleResponse);
      createBackgroundTask(logger).setHandler(handleBackgroundRun);
    },
  });
  await phone.open();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const listDeliveredIds = () => phone.deliveries.map(({ request }) => request.identifier);

async function deliverWhileTerminated(request, untilMs = SOON.fireAt) {
  await notifier.schedule(request);
  phone.terminate();
  await phone.advanceTo(untilMs);
  return phone.deliveries[0];
}

describe('scheduling', () => {
  test('lists the requests as given, without replaced, cancelled or foreign ones', async () => {
    const requests = [createTestRequest('a', SOON), createTestRequest('b', DAILY, ALARM_FIELDS)];
    await notifier.schedule(createTestRequest('a', DAILY));
    for (const request of [...requests, createTestRequest('c', SOON)])
      await notifier.schedule(request);
    await notifier.cancel('c');
    [{}, { request: '{' }, { request: 'null' }, { request: '{"id":"x3"}' }].forEach((data, index) =>
      phone.centre.add({
        identifier: `x${index}`,
        content: { data },
        trigger: { type: 'date', date: SOON.fireAt },
      }),
    );
    expect(await notifier.listPending()).toStrictEqual(requests);
  });

  test.each([
    [1, '2027-02-08T06:30:00Z'],
    [6, '2027-02-06T06:30:00Z'],
    [7, '2027-02-07T06:30:00Z'],
  ])('ISO weekday %i first fires at %s', async (weekday, time) => {
    await notifier.schedule(createTestRequest('a', { ...DAILY, type: 'weekly', weekday }));
    expect(phone.getNextDeliveryTime()).toBe(Date.parse(time));
  });

  test.each([null, createDateTrigger(START_MS - 1000), createDateTrigger(START_MS + 999)])(
    'the trigger %j replaces a pending request and shows at once',
    async (trigger) => {
      await notifier.schedule(createTestRequest('a', SOON));
      await notifier.schedule(createTestRequest('a', trigger));
      expect(listDeliveredIds()).toEqual(['a']);
      expect(phone.deliveries[0].channel?.name).toBe(isAndroid ? 'Reminders' : undefined);
      expect(await notifier.listPending()).toEqual([]);
    },
  );

  test('a date that passes during the native call is shown', async () => {
    const addRequest = phone.centre.add.bind(phone.centre);
    jest.spyOn(phone.centre, 'add').mockImplementationOnce((input) => {
      jest.setSystemTime(START_MS + 3000);
      return addRequest(input);
    });
    await notifier.schedule(createTestRequest('a', createDateTrigger(START_MS + 2000)));
    expect(listDeliveredIds()).toEqual(['a']);
  });

  test('an unknown trigger type is rejected and not shown', async () => {
    await expect(notifier.schedule(createTestRequest('a', { type: 'monthly' }))).rejects.toThrow(
      RangeError,
    );
    expect(phone.deliveries).toEqual([]);
  });

  test('an alarm sounds in the foreground, with its buttons, and is reported', async () => {
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToDeliveries(listener);
    const request = createTestRequest('a', SOON, ALARM_FIELDS);
    await notifier.schedule(request);
    await phone.advanceTo(SOON.fireAt);
    unsubscribe();
    await notifier.schedule(createTestRequest('b', null, { kind: 'mail' }));

    const [alarm, mail] = phone.deliveries;
    const options = { opensAppToForeground: !isAndroid };
    expect(alarm).toMatchObject({
      isSilent: false,
      request: { content: { sound: 'bells.wav', interruptionLevel: 'timeSensitive' } },
      actions: [
        { identifier: 'snooze', buttonTitle: 'Snooze', options },
        { identifier: 'stop', buttonTitle: 'Stop', options },
      ],
    });
    expect(mail).toMatchObject({
      request: { content: { interruptionLevel: 'active' } },
      actions: [],
    });
    expect(listener.mock.calls).toEqual([[request]]);
  });

  test('dismiss removes the notifications of one schedule, or all', async () => {
    for (const id of ['a@1', 'a@2', 'b@1']) await notifier.schedule(createTestRequest(id, null));
    await notifier.dismiss('a');
    expect([...phone.presented.keys()]).toEqual(['b@1']);
    await notifier.dismiss();
    expect(phone.presented.size).toBe(0);
  });
});

describe('responses', () => {
  test.each([
    ['open', undefined, true],
    ['open', undefined, false],
    ['done', 'done', true],
    ['snooze', 'snooze', false],
  ])('%s starts the app and is handled once', async (action, identifier, reachesListeners) => {
    const request = createTestRequest('private-id', SOON);
    await phone.respond(await deliverWhileTerminated(request), identifier, { reachesListeners });
    expect(phone.presented.size).toBe(0);
    phone.terminate();
    await phone.open({ replaysResponse: true });
    expect(handleResponse.mock.calls).toEqual([[{ action, request }]]);
    const [storedKeys] = await storage.openScope('notifier').getMany(['handledResponses']);
    expect(storedKeys).toMatch(/^\d+\/\w{1,7}$/);
  });

  test('each firing of a repeating request has its own response, and 200 are remembered', async () => {
    await deliverWhileTerminated(createTestRequest('a', DAILY), START_MS + 205 * DAY_MS);
    for (const delivery of phone.deliveries) await phone.respond(delivery, 'snooze');
    expect(handleResponse).toHaveBeenCalledTimes(205);
    const [storedKeys] = await storage.openScope('notifier').getMany(['handledResponses']);
    expect(storedKeys.split(' ')).toHaveLength(200);
  });

  test('a response whose handler failed is handled when it comes again', async () => {
    const delivery = await deliverWhileTerminated(createTestRequest('a', SOON));
    handleResponse.mockRejectedValue(new Error('The handler failed.'));
    await phone.respond(delivery, 'done');
    expect(phone.presented.has('a')).toBe(isAndroid);
    expect(logger.warn).toHaveBeenCalledWith('notifications.responseFailed', expect.any(Error));

    handleResponse.mockReset();
    await phone.respond(delivery, 'done');
    expect(handleResponse).toHaveBeenCalledTimes(1);
    expect(phone.presented.size).toBe(0);
  });

  test('a response is handled once while the storage fails', async () => {
    const delivery = await deliverWhileTerminated(createTestRequest('a', SOON));
    const rejectCall = () => Promise.reject(new Error('The storage failed.'));
    storage = { openScope: () => ({ getMany: rejectCall, update: rejectCall }) };
    await phone.respond(delivery, 'done');
    expect(handleResponse).toHaveBeenCalledTimes(1);
  });
});

test.each(['granted', 'denied'])('a prompt that the user answers with %s', async (answer) => {
  Object.assign(phone, { permission: 'undetermined', promptAnswer: answer });
  expect(await notifier.permissionState()).toBe('undetermined');
  expect(await notifier.requestPermission()).toBe(answer);
  expect(await notifier.permissionState()).toBe(answer);
});

test('the background task starts the app, and reports success and failure', async () => {
  phone.terminate();
  expect(await phone.runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  handleBackgroundRun.mockRejectedValue(new Error('The handler failed.'));
  expect(await phone.runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
  expect([...phone.registeredTasks.values()]).toContainEqual({
    type: 'background',
    options: { minimumInterval: 15 },
  });
});

if (isAndroid) {
  test.each(ALARM_SOUNDS)('the alarm sound $id has its own channel', async ({ id }) => {
    await notifier.schedule(createTestRequest('a', null, { ...ALARM_FIELDS, sound: id }));
    expect(phone.deliveries[0].channel).toMatchObject({
      sound: `${id}.wav`,
      importance: AndroidImportance.MAX,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  test.each([
    ['alarm-bells-v1', 'NONE', 'denied'],
    ['alarm-bells-v1', 'LOW', 'denied'],
    ['reminder-v1', 'NONE', 'denied'],
    ['reminder-v1', 'LOW', 'granted'],
    ['mail-v1', 'NONE', 'granted'],
  ])('channel %s at importance %s gives %s', async (channelId, importance, state) => {
    await notifier.permissionState();
    phone.channels.get(channelId).importance = AndroidImportance[importance];
    expect(await notifier.permissionState()).toBe(state);
  });

  test('disabled notifications are denied, although the runtime permission is granted', async () => {
    const permission = { status: 'denied', granted: true, canAskAgain: true };
    expect(await getPermissionState(permission)).toBe('denied');
  });

  test('a failed channel does not stop a request, and is created at the next call', async () => {
    jest.spyOn(phone.channels, 'set').mockImplementationOnce(() => {
      throw new Error('The call failed.');
    });
    await notifier.schedule(createTestRequest('a', SOON));
    expect(await notifier.listPending()).toHaveLength(1);
    await notifier.permissionState();
    expect(phone.channels.size).toBe(ALARM_SOUNDS.length + 4);
  });

  test('the task waits for the handler that the listener started', async () => {
    const delivery = await deliverWhileTerminated(createTestRequest('a', SOON));
    handleResponse.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000)));
    await phone.respond(delivery, 'done');
    expect(Date.now()).toBeGreaterThanOrEqual(SOON.fireAt + 5000);
    expect(handleResponse).toHaveBeenCalledTimes(1);
    expect(phone.isInForeground).toBe(false);
  });

  test.each([
    [30, false],
    [31, true],
    [33, false],
  ])('the settings links at API level %i', async (apiLevel, hasExactAlarmSettings) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    startActivityAsync.mockClear();
    const { openSettings, openExactAlarmSettings } = createSettingsLinks();
    await openSettings();
    await openExactAlarmSettings?.();
    expect(startActivityAsync.mock.calls.map(([, options]) => options)).toEqual([
      { extra: { 'android.provider.extra.APP_PACKAGE': 'com.example.app' } },
      ...(hasExactAlarmSettings ? [{ data: 'package:com.example.app' }] : []),
    ]);
  });
} else {
  test('a permission without sounds is denied', async () => {
    const permission = { status: 'granted', granted: true, ios: { allowsSound: false } };
    expect(await getPermissionState(permission)).toBe('denied');
  });

  test("openSettings opens the app's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await notifier.openSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(notifier.openExactAlarmSettings).toBeUndefined();
  });
}
