import { createSampleGoals } from '../../dev/sampleData/index.js';
import { DEVICE_START_MS, expect, getButton, getDialog, openTool, test as appTest } from './app.js';
import { saveEditor } from './tasks.js';

export const SAMPLE_GOALS = createSampleGoals({
  nowMs: DEVICE_START_MS,
  timeZone: 'America/New_York',
});

/** Returns the record of a goal whose id is its title in lower case. */
export const buildGoal = (title, fields) => ({
  collection: 'goals',
  id: title.toLowerCase(),
  fields: {
    title,
    target: 10,
    unit: 'km',
    startDate: '2026-10-01',
    deadline: null,
    archived: false,
    ...fields,
  },
});

/** Returns the records of `values`, newest first and `intervalMs` apart. */
export const buildGoalEntries = ({ id: goalId }, values, intervalMs = 3_600_000) =>
  values.map((value, index) => ({
    collection: 'goalEntries',
    id: `${goalId}-${index}`,
    fields: { goalId, at: DEVICE_START_MS - (index + 1) * intervalMs, value },
  }));

export const test = appTest.extend({
  /** Opens the Goals screen of a new account. */
  openGoals: ({ page, seedAccount, signIn }, use) =>
    use(async (records = SAMPLE_GOALS) => {
      await seedAccount({ records });
      await signIn(page);
      await openTool(page, 'Goals');
    }),
});

export const getGoalCard = (page, name) => page.getByRole('group', { name, exact: true });
export const getAmountField = (scope) => scope.getByRole('textbox', { name: /^Amount/ });
export const getEntryRows = (scope) => scope.getByRole('button', { name: /^Edit entry: / });

/** Opens a goal from its card, and returns its page. */
export async function openGoal(page, title) {
  await getButton(page, `Open ${title}`).click();
  await expect(page).toHaveURL(/\/goal\//);
  return getDialog(page, 'Goal');
}

/** Logs `amountText` from the card of `title`, or without one, from the open goal's page. */
export async function logProgress(page, amountText, title) {
  await getButton(page, title ? `Log progress for ${title}` : 'Log progress').click();
  const dialog = getDialog(page, 'Log progress');
  await getAmountField(dialog).fill(amountText);
  await saveEditor(dialog);
}

/** Asserts the value and the text of the only progress bar in `scope`. */
export async function expectPercent(scope, percent) {
  await expect(scope.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(percent));
  await expect(scope.getByRole('progressbar')).toHaveText(`${percent}%`);
}
