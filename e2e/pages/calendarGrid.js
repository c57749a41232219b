import { expect } from '@playwright/test';

const HOUR_HEIGHT = 60;
const LONG_PRESS_MS = 600;

const escapePattern = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replaceAll(' ', '\\s');

/** Finds events by the start of their name: `Title, 9:00 AM to 10:00 AM, Tuesday, October 20, Work`. */
export const getGridEvents = (scope, namePrefix) =>
  scope.getByRole('button', { name: new RegExp(`^${escapePattern(namePrefix)}`) });

/** Finds an area that holds events: "Hours", "All day", or a month such as "October 2026". */
export const getGridArea = (page, name) => page.getByRole('group', { name, exact: true });

/** Shows `view` at `date`, or at today. It reloads the page. */
export async function openCalendar(page, view, date) {
  await page.goto(`/calendar?view=${view}${date ? `&date=${date}` : ''}`);
  await expect(page.getByRole('radio', { name: view })).toBeChecked();
}

// `scrollIntoView` would also scroll the app's root towards the hidden toast.
const scrollToCentre = (area, y) =>
  area.evaluate((element, centre) => {
    const viewport = element.closest('[tabindex="0"]');
    if (viewport) viewport.scrollTop = centre - viewport.clientHeight / 2;
  }, y);

async function createPointer(page) {
  if (!(await page.evaluate(() => navigator.maxTouchPoints > 0))) {
    const move = ({ x, y }) => page.mouse.move(x, y);
    const press = (point) => move(point).then(() => page.mouse.down());
    return { press, hold() {}, move, release: () => page.mouse.up() };
  }
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => sendTouch('touchStart', point),
    // A timer of the page cannot fire before the app's own, however busy the machine is.
    hold: () =>
      page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), LONG_PRESS_MS),
    move: (point) => sendTouch('touchMove', point),
    release: () => sendTouch('touchEnd'),
  };
}

/**
 * Drags with the mouse or, on a touch screen, with a finger after a long press.
 * @param {import('@playwright/test').Page} page
 * @param {{x: number, y: number}} from
 * @param {{x?: number, y?: number, isImmediate?: boolean, beforeDrop?: Function}} options `x` and
 *   `y` are distances. `isImmediate` omits the long press, which gives a swipe.
 */
export async function dragPointer(page, from, { x = 0, y = 0, isImmediate, beforeDrop }) {
  const pointer = await createPointer(page);
  await pointer.press(from);
  if (!isImmediate) await pointer.hold();
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await pointer.move({ x: from.x + share * x, y: from.y + share * y });
  }
  await beforeDrop?.();
  await pointer.release();
}

/**
 * Moves an event in the week view, or by days in the month view; with `isResize`, only its end.
 * @param {import('@playwright/test').Locator} event
 * @param {{minutes?: number, days?: number, isResize?: boolean, beforeDrop?: Function}} options
 */
export async function dragEvent(event, { minutes = 0, days = 0, isResize, ...options }) {
  const area = event.locator('..');
  await scrollToCentre(
    area,
    await event.evaluate(({ offsetTop, offsetHeight }) => offsetTop + offsetHeight / 2),
  );
  const areaWidth = (await area.boundingBox()).width;
  const { x, y, width, height } = await event.boundingBox();
  const from = isResize
    ? { x: x + width - 4, y: y + height - 4 }
    : { x: x + Math.min(width / 2, 20), y: y + height / 2 };
  const distances = { x: (days * areaWidth) / 7, y: (minutes * HOUR_HEIGHT) / 60 };
  await dragPointer(event.page(), from, { ...distances, ...options });
}

/** Scrolls the week to `hour` and returns the point of that hour in the column `dayIndex`. */
export async function findSlot(page, dayIndex, hour) {
  const area = getGridArea(page, 'Hours');
  await scrollToCentre(area, hour * HOUR_HEIGHT);
  const { x, y, width } = await area.boundingBox();
  return { x: x + ((dayIndex + 0.5) * width) / 7, y: y + hour * HOUR_HEIGHT + 4 };
}

/** Asserts the hours of the day at which an element of the time grid starts and ends. */
export const expectHours = (locator, hours) =>
  expect
    .poll(() =>
      locator.evaluate(
        ({ offsetTop, offsetHeight }, hourHeight) =>
          [offsetTop, offsetTop + offsetHeight].map((y) => Math.round((4 * y) / hourHeight) / 4),
        HOUR_HEIGHT,
      ),
    )
    .toEqual(hours);
