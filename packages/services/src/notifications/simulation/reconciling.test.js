import { createReminder, EVERY_DAY, PhoneApp, PLATFORMS } from './testSupport/PhoneApp.js';
import { MINUTE_MS } from '@daysheaf/config';
import { createRecord, selectIsOnPhone, selectRecord, signOut } from '@daysheaf/store';

let app;
afterEach(() => app.phone.terminate());

const isReminderOnPhone = (id) =>
  app.runOnLaptop((dispatch, getState) =>
    selectIsOnPhone(getState(), 'reminders', selectRecord(getState(), 'reminders', id)),
  );

async function installWithRecords(platform) {
  app = await PhoneApp.install({ platform, now: '2027-02-01T05:00Z', timeZone: 'UTC' });
  await app.addAlarm('wake', { time: '07:00', weekdays: [1, 2, 3, 4, 5] });
  await app.addReminder('pills', '2027-02-01T09:00Z', { freq: 'daily', time: '09:00' });
  await app.advanceTo('2027-02-01T05:00:01Z');
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => installWithRecords(platform));

  test.each([0, 120])(
    'one background run plans and acknowledges a reminder from the laptop (latency %i ms)',
    async (latencyMs) => {
      await app.close();
      await app.runOnLaptop(createReminder('call', '2027-02-01T06:00Z'));
      expect(await isReminderOnPhone('call')).toBe(false);
      app.networkLatencyMs = latencyMs;
      await app.phone.runBackgroundTasks();
      app.phone.terminate();

      expect(await isReminderOnPhone('call')).toBe(true);
      await app.advanceTo('2027-02-01T06:30Z');
      expect(app.listFiringTimes('call')).toEqual(['2027-02-01T06:00Z']);
    },
  );

  test('the background task plans within its time although the server never answers', async () => {
    await app.close();
    app.phone.centre.setTimeZone('Europe/Berlin');
    app.networkLatencyMs = 10 * MINUTE_MS;
    await app.phone.runBackgroundTasks();
    await app.advanceTo('2027-02-01T12:00Z');

    expect(app.listFiringTimes('wake')).toEqual(['2027-02-01T06:00Z']);
    expect(app.listFiringTimes('pills')).toEqual(['2027-02-01T08:00Z']);
  });

  test('a pull that ends in the background is planned without a timer', async () => {
    await app.phone.sendToBackground();
    const fields = { title: 'call', fireAt: Date.parse('2027-02-01T06:00Z') };
    app.account.writeRecords([{ collection: 'reminders', id: 'call', fields }], Date.now());
    await jest.advanceTimersByTimeAsync(0);
    expect(app.select(selectRecord, 'reminders', 'call')).toMatchObject(fields);
    await app.advanceTo('2027-02-01T06:30Z');

    expect(app.listFiringTimes('call')).toEqual(['2027-02-01T06:00Z']);
  });

  test('signing out cancels and dismisses everything', async () => {
    await app.close();
    await app.advanceTo('2027-02-01T07:00:10Z');
    await app.phone.open();
    expect(app.phone.presented.size).toBe(1);
    await app.run(signOut());
    await app.close();

    expect(app.phone.centre.requests.size).toBe(0);
    expect(app.phone.presented.size).toBe(0);
  });

  test('ticks, the foreground, the background task and unrelated edits make no call', async () => {
    app.phone.calls.length = 0;
    await app.run(createRecord({ collection: 'tasks', fields: { title: 'No due date' } }));
    await app.advanceTo('2027-02-01T05:05Z');
    await app.phone.sendToBackground();
    await app.advanceTo('2027-02-01T06:00Z');
    await app.phone.runBackgroundTasks();
    await app.phone.open();
    await app.advanceTo('2027-02-01T06:01Z');

    expect(app.phone.calls).toEqual([]);
  });

  test('a restart schedules everything again on Android, and nothing on iOS', async () => {
    await app.close();
    app.phone.calls.length = 0;
    await app.phone.open();
    await app.advanceTo('2027-02-01T05:02Z');

    const identifiers = platform === 'android' ? [...app.phone.centre.requests.keys()] : [];
    expect(app.phone.calls).toEqual(
      identifiers.map((identifier) => ({ method: 'schedule', identifier })),
    );
  });

  test('the acknowledgement is written once, not in a loop', async () => {
    expect(app.account.listRecords('phones')).toHaveLength(1);
    const { revision } = app.account.head;
    await app.advanceTo('2027-02-01T05:10Z');
    await app.close();
    await app.phone.runBackgroundTasks();

    expect(app.account.head.revision).toBe(revision);
  });
});

describe('on Android', () => {
  beforeEach(() => installWithRecords('android'));

  test('a late reminder and one-off alarm survive a new plan', async () => {
    await app.addAlarm('nap', { time: '09:00', ringAt: Date.parse('2027-02-01T09:00Z') });
    await app.close();
    await app.advanceTo('2027-02-01T08:59Z');
    app.phone.deliveryDelayMs = 20 * MINUTE_MS;
    await app.advanceTo('2027-02-01T09:10Z');
    await app.phone.runBackgroundTasks();
    await app.advanceTo('2027-02-01T10:00Z');

    expect(app.listFiringTimes('pills')).toEqual(['2027-02-01T09:20Z']);
    expect(app.listFiringTimes('nap')).toEqual(['2027-02-01T09:20Z']);
  });

  test('a request that is listed although its call failed is scheduled again', async () => {
    const { centre } = app.phone;
    const addRequest = centre.add.bind(centre);
    // The library stores a request before AlarmManager can refuse it.
    const spy = jest.spyOn(centre, 'add').mockImplementation((request) => {
      addRequest(request);
      centre.requests.get(request.identifier).nextAt = null;
      throw new Error('AlarmManager refused the alarm.');
    });
    await app.addAlarm('early', { time: '06:00', weekdays: EVERY_DAY });
    await app.phone.sendToBackground();
    spy.mockRestore();
    await app.phone.runBackgroundTasks();
    await app.advanceTo('2027-02-01T06:30Z');

    expect(app.listFiringTimes('early')).toEqual(['2027-02-01T06:00Z']);
  });
});
