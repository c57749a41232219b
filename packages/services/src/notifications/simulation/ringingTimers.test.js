import { EVERY_DAY, PhoneApp, PLATFORMS } from './testSupport/PhoneApp.js';
import { replaceTimerNotifications, selectTimerNotifications } from '@daysheaf/store';

const END_MS = Date.parse('2027-02-01T05:10Z');

let app;
afterEach(() => {
  app.phone.terminate();
  expect(app.problems).toEqual([]);
});

const createTimer = (title, fireAt = END_MS) => ({
  id: `tool/${title}`,
  fireAt,
  title,
  body: '',
  link: { toolId: 'tool' },
  ringSound: 'beeps',
});

const setTimers = (...timers) => app.run(replaceTimerNotifications('tool/', timers));
const listDeliveries = (title) =>
  app.phone.deliveries.filter(({ request }) => request.content.title === title);
const listDelays = (title) => listDeliveries(title).map(({ at }) => (at - END_MS) / 1_000);

describe.each(PLATFORMS)('a ringing timer on %s', (platform) => {
  beforeEach(async () => {
    app = await PhoneApp.install({ platform, now: '2027-02-01T05:00Z', timeZone: 'UTC' });
  });

  test('repeats an alarm sound for 5 minutes with the app closed', async () => {
    await setTimers(createTimer('tea'));
    await app.close();
    await app.advanceTo('2027-02-01T06:00Z');

    expect(listDelays('tea')).toEqual([0, 30, 60, 90, 120, 150, 180, 210, 240, 270]);
    for (const { request, actions } of listDeliveries('tea')) {
      expect(request.content.sound).toBe('beeps.wav');
      expect(actions.map(({ identifier }) => identifier)).toEqual(['stop']);
      if (platform === 'android') expect(request.trigger.channelId).toBe('alarm-beeps-v1');
    }
  });

  test('stays stopped after Stop on a follow-up, and leaves another timer ringing', async () => {
    const timers = [createTimer('tea'), createTimer('rice', END_MS + 60_500)];
    await setTimers(...timers);
    await app.close();
    app.mountsScreen = false;
    await app.advanceTo('2027-02-01T05:10:40Z');
    await app.pressAction('stop');
    expect(app.phone.presented.size).toBe(0);
    await setTimers(...timers);
    expect(app.select(selectTimerNotifications).map(({ isStopped }) => isStopped)).toEqual([
      true,
      undefined,
    ]);
    app.phone.terminate();
    await app.advanceTo('2027-02-01T06:00Z');

    expect(listDelays('tea')).toEqual([0, 30]);
    expect(listDelays('rice')).toHaveLength(10);
  });

  test('goes on after a press on its body, and is silenced by its removal', async () => {
    await setTimers(createTimer('tea'));
    await app.close();
    await app.advanceTo('2027-02-01T05:10:10Z');
    await app.pressAction();
    await app.advanceTo('2027-02-01T05:10:59.900Z');
    await setTimers();
    expect(app.phone.presented.size).toBe(0);
    await app.advanceTo('2027-02-01T06:00Z');

    expect(listDelays('tea')).toEqual([0, 30]);
  });

  test('is added after its end only while it would still ring', async () => {
    await app.advanceTo('2027-02-01T05:14:10Z');
    await setTimers(createTimer('tea'), createTimer('rice', END_MS - 60_000));
    await app.close();
    await app.advanceTo('2027-02-01T06:00Z');

    expect(listDelays('tea')).toEqual([270]);
    expect(listDelays('rice')).toEqual([]);
  });

  test.each([
    [3, 10],
    [10, 3],
  ])('%i of them leave the requests of an alarm and a reminder', async (timerCount, iosCount) => {
    await app.addAlarm('wake', { time: '07:00', weekdays: EVERY_DAY });
    await app.addReminder('call', '2027-02-01T08:00Z');
    const titles = Array.from({ length: timerCount }, (unused, index) => `timer ${index}`);
    await setTimers(...titles.map((title, index) => createTimer(title, END_MS + index * 60_000)));
    await app.close();
    await app.advanceTo('2027-02-01T09:00Z');

    expect(listDeliveries('wake')).toHaveLength(10);
    expect(listDeliveries('call')).toHaveLength(1);
    const counts = titles.map((title) => listDeliveries(title).length);
    expect(Math.min(...counts)).toBe(platform === 'ios' ? iosCount : 10);
  });
});
