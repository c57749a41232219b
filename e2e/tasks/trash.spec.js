import { DAY_MS } from '@daysheaf/config';
import {
  chooseMenuItem,
  DEVICE_START_MS,
  expect,
  expectAccessible,
  expectLabels,
  expectScreen,
  expectSyncStatus,
  getButton,
  getCheckbox,
  getDialog,
  getHeading,
  openTab,
  test,
} from '../pages/app.js';

const createRecord = (collection, id, fields, ageDays) => ({
  collection,
  id,
  fields,
  deletedAt: ageDays && DEVICE_START_MS - ageDays * DAY_MS,
});
const EVENT_FIELDS = {
  calendarId: 'club',
  start: '2026-10-20T20:00:00Z',
  end: '2026-10-20T21:00:00Z',
};
const RECORDS = [
  createRecord('calendars', 'club', { name: 'Chess club' }),
  createRecord('events', 'match', { ...EVENT_FIELDS, title: 'League match' }),
  createRecord('events', 'lesson', { ...EVENT_FIELDS, title: 'Lesson' }, 29),
  createRecord('taskLists', 'garden', { name: 'Garden' }, 3),
  createRecord('tasks', 'fence', { title: 'Mend fence', listId: 'garden' }, 3),
  createRecord('tasks', 'nails', { title: 'Buy nails', listId: 'garden', parentId: 'fence' }, 3),
  createRecord('tasks', 'leaves', { title: 'Rake leaves', listId: 'garden' }, 10),
];

const getEntries = (page) => page.getByRole('main').getByRole('group');

async function openTrash(page) {
  await chooseMenuItem(page, 'Trash');
  await expectScreen(page, 'Trash');
}

test('Trash lists deletions with their children, and restores them offline', async ({
  page,
  seedAccount,
  signIn,
  setBackendReachable,
  openDevice,
}) => {
  await seedAccount({ records: RECORDS });
  await signIn(page);
  await page.goto('/today/calendar/club');
  await getButton(page, 'Delete calendar').click();
  await getButton(page, 'Delete').click();
  await openTrash(page);
  await expectLabels(getEntries(page), ['Chess club', 'Garden', 'Rake leaves', 'Lesson']);
  await expect(getEntries(page)).toContainText([
    /Calendar with 1 event.*30 days left.*Deleted today, 10:/,
    /List with 2 tasks.*27 days left.*Deleted Sat, Oct 17/,
    /Task.*20 days left/,
    /Event.*1 day left/,
  ]);
  await expectAccessible(page);

  await expectSyncStatus(page, 'Synced');
  await setBackendReachable(page, false);
  await getButton(page, 'Restore Garden').dblclick({ delay: 50 });
  await expect(page.getByText('Restored “Garden”')).toBeVisible();
  await getButton(page, 'Restore Chess club').press('Enter');
  await expect(page.getByText('Restored “Chess club”')).toBeVisible();
  await page.reload();
  await expectLabels(getEntries(page), ['Rake leaves', 'Lesson']);
  await setBackendReachable(page, true);
  await expectSyncStatus(page, 'Synced');

  const otherPage = await signIn(await openDevice());
  await expect(otherPage.getByText('League match')).toBeVisible();
  await openTab(otherPage, 'Tasks');
  await expect(getCheckbox(otherPage, 'Mend fence')).toBeVisible();
  await expect(getCheckbox(otherPage, 'Rake leaves')).toBeHidden();
});

test('a record restored without its parent is reachable', async ({ page, seedAccount, signIn }) => {
  const calendar = createRecord('calendars', 'club', { name: 'Chess club' }, 1);
  await seedAccount({ records: [calendar, ...RECORDS.slice(2)] });
  await signIn(page);
  await openTrash(page);
  await getButton(page, 'Restore Lesson').click();
  await getButton(page, 'Restore Rake leaves').click();
  await expectLabels(getEntries(page), ['Chess club', 'Garden']);
  await openTab(page, 'Today');
  await expect(page.getByRole('main').getByText('Lesson')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(getCheckbox(page, 'Rake leaves')).toBeVisible();
});

test('Empty Trash asks first, needs a connection, and leaves links that say so', async ({
  page,
  seedAccount,
  signIn,
  setBackendReachable,
}) => {
  await seedAccount({ records: RECORDS });
  await signIn(page);
  await openTrash(page);
  await setBackendReachable(page, false);
  await getButton(page, 'Empty Trash').click();
  const dialog = getDialog(page, 'Empty Trash?');
  await expect(dialog).toContainText('1 list, 3 tasks and 1 event');
  await getButton(dialog, 'Empty Trash').click();
  await expect(dialog).toContainText('You’re offline');
  await expectAccessible(page);

  await setBackendReachable(page, true);
  await getButton(dialog, 'Empty Trash').click();
  await expect(dialog).toBeHidden();
  await expect(getHeading(page, 'Trash is empty')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/tasks/task/fence');
  await expect(getHeading(page, 'This task is gone')).toBeVisible();
  await expect(getButton(page, 'Restore')).toBeHidden();
});

test('Trash opens without a plan', async ({ page, seedAccount, submitSignInForm }) => {
  await seedAccount({ records: RECORDS, plan: null });
  await page.goto('/sign-in');
  await submitSignInForm(page);
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await page.goto('/trash');
  await expectLabels(getEntries(page), ['Garden', 'Rake leaves', 'Lesson']);
});
