import { MINUTE_MS } from '@daysheaf/config';
import { screen } from '@testing-library/react-native';
import { createSampleReminders } from '../../../dev/sampleData/index.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const DUE_TITLE = 'Confirm the table for Saturday';

async function renderAccount() {
  const { backend, clock, notifier } = await renderSubscriberApp();
  const account = backend.getAccount(EMAIL);
  account.writeRecords(
    createSampleReminders({ nowMs: clock.now(), timeZone: clock.getTimeZone() }),
  );
  await advanceTime();
  const findRecord = (collection, title) =>
    account.listRecords(collection).find((record) => record.title === title);
  async function listFireTimes(title) {
    await advanceTime();
    const requests = (await notifier.listPending()).filter((request) => request.title === title);
    return requests.map(({ trigger }) => trigger.fireAt);
  }
  return { clock, findRecord, listFireTimes };
}

test('a weekly reminder is saved and scheduled, and pausing cancels it', async () => {
  const { findRecord, listFireTimes } = await renderAccount();
  await pressControl('button', /^Reminders, /);
  await pressControl('button', 'New reminder');
  await enterText('Title', 'Stretch');
  await enterText('Time', '11pm');
  await pressControl('button', /^Repeat: /);
  await pressControl('radio', 'Weekly');
  await pressControl('checkbox', 'Thursday');
  await pressControl('button', 'Save');
  const { repeat, fireAt } = findRecord('reminders', 'Stretch');
  expect(repeat).toEqual({
    freq: 'weekly',
    weekdays: [1, 4],
    startDate: '2027-02-01',
    time: '23:00',
  });
  expect(await listFireTimes('Stretch')).toContain(fireAt);

  await pressControl('button', 'Pause Stretch');
  expect(await listFireTimes('Stretch')).toEqual([]);
});

test('a due reminder is snoozed on Today, and ticking it cancels the snooze', async () => {
  const { clock, findRecord, listFireTimes } = await renderAccount();
  await pressControl('button', `Snooze ${DUE_TITLE}`);
  expect(screen.getByText(/^Snoozed until /)).toBeOnTheScreen();
  const [fireAt] = await listFireTimes(DUE_TITLE);
  expect(Math.round((fireAt - clock.now()) / MINUTE_MS)).toBe(10);

  await pressControl('checkbox', DUE_TITLE);
  expect(await listFireTimes(DUE_TITLE)).toEqual([]);
  const reminder = findRecord('reminders', DUE_TITLE);
  expect(reminder.doneUntil).toBe(reminder.fireAt);
});

test('a task is scheduled for the lead time that its editor sets', async () => {
  const { findRecord, listFireTimes } = await renderAccount();
  await pressControl('tab', 'Tasks');
  await pressControl('button', 'New task');
  await enterText('Title', 'Call the vet');
  await pressControl('radio', 'Tomorrow');
  await enterText('Time', '9am');
  await pressControl('button', 'Reminder: At the due time');
  await pressControl('radio', '15 min before');
  await pressControl('button', 'Save');
  const dueMs = Date.parse(findRecord('tasks', 'Call the vet').dueAt);
  expect(await listFireTimes('Call the vet')).toEqual([dueMs - 15 * MINUTE_MS]);
});
