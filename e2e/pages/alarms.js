import { expect, getButton, getDialog, openTool, test as appTest } from './app.js';

/** @type {(time: string, day?: number) => number} A time in October 2026, in the browsers' zone. */
export const getDeviceTime = (time, day = 20) => Date.parse(`2026-10-${day}T${time}-04:00`);

export const createAlarm = (id, fields) => ({
  collection: 'alarms',
  id,
  fields: { time: '07:00', weekdays: [1, 2, 3, 4, 5], ...fields },
});

export const getAlarmCard = (page, name) =>
  page.getByRole('main').getByRole('group', { name, exact: true });
export const getRingingView = (page) => page.getByRole('alertdialog');

export async function openAlarmEditor(page, name) {
  await getButton(getAlarmCard(page, name), /^Edit /).click();
  return getDialog(page, 'Edit alarm');
}

export async function answerRing(page, name) {
  await getButton(getRingingView(page), name).click();
  await expect(getRingingView(page)).toBeHidden();
}

/** Asserts which of the page's real audio elements are advancing: `'loop'` or `'once'` for each. */
export const expectSounds = (page, modes) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        window.audioElements
          .filter(({ paused, currentTime }) => !paused && currentTime > 0)
          .map(({ loop }) => (loop ? 'loop' : 'once')),
      ),
    )
    .toEqual(modes);

// Playwright's own calls count as user gestures, so Chromium never blocks audio by itself.
export function observeAudioElements() {
  const { play } = HTMLMediaElement.prototype;
  window.audioElements = [];
  HTMLMediaElement.prototype.play = function playObserved() {
    if (window.isAudioBlocked) return Promise.reject(new DOMException('', 'NotAllowedError'));
    window.audioElements.push(this);
    return play.call(this);
  };
}

export const test = appTest.extend({
  /** Opens the Alarms screen of a new account. It takes the options of `seedAccount`. */
  openAlarms: ({ context, page, seedAccount, signIn }, use) =>
    use(async (records = [], account = {}) => {
      await context.addInitScript(observeAudioElements);
      await seedAccount({ records, ...account });
      await signIn(page);
      await openTool(page, 'Alarms');
    }),
});
