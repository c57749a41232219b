import { createSampleReminders } from '../../dev/sampleData/index.js';
import {
  DEVICE_START_MS,
  expect,
  getButton,
  getDialog,
  getTextbox,
  openTool,
  test as appTest,
} from './app.js';

export const SAMPLE_REMINDERS = createSampleReminders({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});

export const test = appTest.extend({
  /** Opens the Reminders screen of a new account, with a clock that `advanceClockTo` can move. */
  openReminders: ({ page, seedAccount, signIn }, use) =>
    use(async (records = [], { deviceTimeMs = DEVICE_START_MS, ...account } = {}) => {
      await page.setViewportSize({ ...page.viewportSize(), height: 1400 });
      await page.clock.install({ time: deviceTimeMs });
      await seedAccount({ records, ...account });
      await signIn(page, { deviceTimeMs });
      await openTool(page, 'Reminders');
    }),
});

/** Asserts that a row has exactly this title and these details, separated by commas. */
export const expectReminderRow = (scope, description) =>
  expect(getButton(scope, `Open ${description}`)).toBeVisible();

export async function openNewReminder(page, title) {
  await getButton(page, 'New reminder').click();
  const editor = getDialog(page, 'New reminder');
  await getTextbox(editor, 'Title').fill(title);
  return editor;
}

export async function openReminderEditor(page, title) {
  await page
    .getByRole('main')
    .getByRole('button', { name: `Open ${title}` })
    .click();
  return getDialog(page, 'Edit reminder');
}

/** Asserts the lines of the editor's preview: the rule, then the occurrences. */
export const expectPreview = (editor, lines) =>
  expect(editor.getByRole('group', { name: 'Next reminders' })).toContainText(lines.join(' '), {
    useInnerText: true,
  });
