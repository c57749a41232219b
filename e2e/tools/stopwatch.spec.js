import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import {
  expect,
  expectAccessible,
  expectScreen,
  expectSyncStatus,
  getButton,
  openTab,
  openTool,
} from '../pages/app.js';
import { setVisibility } from '../pages/noteEditor.js';
import { getLapRows, getTime, recordLaps, shiftDate, test } from '../pages/stopwatch.js';

const getTile = (page) => page.getByRole('main').getByRole('button', { name: /^Stopwatch/ });

/** Opens the stopwatch in another tab of the same device. */
async function openNewTab(context) {
  const tab = await context.newPage();
  await tab.goto('/stopwatch');
  await expectScreen(tab, 'Stopwatch');
  return tab;
}

async function expectCopiedText(page, buttonName, expected) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, buttonName).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(expected);
}

/** Counts the page's frame requests, timers of up to a second and storage writes in two seconds. */
async function countActivity(page) {
  await page.evaluate(() => {
    const isInstrumented = Boolean(window.activityCounts);
    window.activityCounts = { frames: 0, timers: 0, writes: 0 };
    if (isInstrumented) return;
    function countCalls(owner, methodName, counterName) {
      const method = owner[methodName];
      owner[methodName] = function (...parameters) {
        if (counterName !== 'timers' || !(parameters[1] > 1_000))
          window.activityCounts[counterName] += 1;
        return method.apply(this, parameters);
      };
    }
    countCalls(window, 'requestAnimationFrame', 'frames');
    countCalls(window, 'setTimeout', 'timers');
    countCalls(window, 'setInterval', 'timers');
    countCalls(IDBObjectStore.prototype, 'put', 'writes');
  });
  await page.clock.runFor(2_000);
  return page.evaluate(() => window.activityCounts);
}

test('laps add up, are ranked and copied, and Reset can be undone', async ({
  page,
  openStopwatch,
}) => {
  await openStopwatch();
  await expect(getTime(page)).toHaveText('00:00.00');
  await expect(getButton(page, 'Lap')).toBeDisabled();
  await expectAccessible(page);

  await recordLaps(page, [12_345, 9_996, 61_009]);
  await shiftDate(page, 1_500);
  await expect(page.getByRole('group', { name: '1 second', exact: true })).toHaveText('00:01.50');
  await getButton(page, 'Stop').click();
  await shiftDate(page, 5_000);
  await expect(getTime(page)).toHaveText('01:24.85');
  await expect(getTime(page)).toHaveAccessibleName('1 minute 24.85 seconds');
  await expect(getLapRows(page)).toHaveText([
    /Lap 3\s*Slowest\s*01:01.01\s*01:23.35/,
    /Lap 2\s*Fastest\s*00:10.00\s*00:22.34/,
    /Lap 1\s*00:12.34\s*00:12.34/,
  ]);
  await expectAccessible(page);

  await expectCopiedText(page, 'Copy time', '01:24.85');
  const lines = [
    'Lap\tLap time\tTotal',
    '1\t0:00:12.34\t0:00:12.34',
    '2\t0:00:10.00\t0:00:22.34',
    '3\t0:01:01.01\t0:01:23.35',
    '4\t0:00:01.50\t0:01:24.85',
  ];
  await expectCopiedText(page, 'Copy laps', lines.join('\n'));

  await getButton(page, 'Reset').press('Enter');
  await expect(page.getByText('No laps yet')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeFocused();
  await getButton(page, 'Undo').click();
  await expect(getLapRows(page)).toHaveCount(3);
  await openTab(page, 'Today');
  await expect(getTile(page)).toContainText('Stopped at 01:24.85');
});

test('a double press is two laps, and a long list mounts few rows', async ({
  page,
  openStopwatch,
}) => {
  await openStopwatch();
  await getButton(page, 'Start').click();
  await getButton(page, 'Lap').dblclick();
  await expect(getLapRows(page)).toHaveCount(2);
  await getButton(page, 'Lap').evaluate((button) => {
    for (let count = 0; count < 198; count += 1) button.click();
  });
  await expect(getLapRows(page).first()).toContainText('Lap 200');
  expect(await getLapRows(page).count()).toBeLessThan(40);
  await getButton(page, 'Stop').click();
  await expectAccessible(page);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin', locale: 'de-DE' });

  test('U4: it keeps running while closed', async ({ page, context, openStopwatch }) => {
    // The clocks advance in this night. A past year keeps the seeded plan valid.
    const startMs = Date.parse('2026-03-28T23:00:00+01:00');
    await openStopwatch({ deviceTimeMs: startMs - HOUR_MS });
    await page.clock.setFixedTime(startMs);
    await getButton(page, 'Start').click();
    // Another tab sees only what has been stored.
    const witnessTab = await openNewTab(context);
    await expect(getButton(witnessTab, 'Stop')).toBeVisible();
    await Promise.all([page.close(), witnessTab.close()]);

    await context.clock.setFixedTime(Date.parse('2026-03-29T07:00:00+02:00'));
    const reopenedPage = await openNewTab(context);
    await expect(getTime(reopenedPage)).toHaveText('7:00:00,00');
    await expect(getButton(reopenedPage, 'Stop')).toBeVisible();
    await shiftDate(reopenedPage, DAY_MS);
    await expect(getTime(reopenedPage)).toHaveText('31:00:00,00');
  });
});

test('a clock that is set backwards loses no time', async ({ page, openStopwatch }) => {
  await openStopwatch();
  await recordLaps(page, [2_000]);
  await shiftDate(page, 3_000);
  await expect(getTime(page)).toHaveText('00:05.00');
  await shiftDate(page, -HOUR_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await shiftDate(page, 1_000);
  await expect(getTime(page)).toHaveText('00:06.00');
});

test('two tabs share it, and another device does not', async ({
  page,
  context,
  openStopwatch,
  openDevice,
  signIn,
}) => {
  await openStopwatch();
  const otherTab = await openNewTab(context);
  await recordLaps(page, [4_000]);
  await expect(getLapRows(otherTab)).toHaveCount(1);
  await shiftDate(page, 1_000);
  await getButton(otherTab, 'Lap').click();
  await getButton(otherTab, 'Stop').click();
  await expect(page.getByText('Stopped · 2 laps')).toBeVisible();
  await expect(getTime(page)).toHaveText('00:05.00');

  await expectSyncStatus(page, 'Synced');
  const otherDevice = await signIn(await openDevice());
  await openTool(otherDevice, 'Stopwatch');
  await expect(getTime(otherDevice)).toHaveText('00:00.00');
  await expect(getButton(otherDevice, 'Lap')).toBeDisabled();
});

test('only its digits change while it runs', async ({ page, openStopwatch }) => {
  await openStopwatch();
  await recordLaps(page, [1_000, 2_000]);
  await expect(getLapRows(page)).toHaveCount(2);
  const changedTexts = await page.getByRole('main').evaluateHandle((main) => {
    const texts = new Set();
    new MutationObserver((records) =>
      records.forEach(({ target }) => texts.add(target.textContent)),
    ).observe(main, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: ['style'],
    });
    return texts;
  });
  await shiftDate(page, 4_560);
  await expect(getTime(page)).toHaveText('00:07.56');
  expect(await changedTexts.evaluate((texts) => [...texts].sort())).toEqual([
    '00:04.56',
    '00:07.56',
  ]);
});

test('it does no work in a hidden tab or behind another screen', async ({
  page,
  openStopwatch,
}) => {
  const expectNoActivity = () =>
    expect.poll(() => countActivity(page)).toEqual({ frames: 0, timers: 0, writes: 0 });
  const expectFrames = () =>
    expect.poll(async () => (await countActivity(page)).frames).toBeGreaterThan(0);
  await openStopwatch();
  await getButton(page, 'Start').click();
  await expectFrames();

  await setVisibility(page, 'hidden');
  await expectNoActivity();
  await setVisibility(page, 'visible');
  await expectFrames();

  await openTab(page, 'Today');
  await expect(getTile(page)).toContainText('Running');
  await expectNoActivity();
});
