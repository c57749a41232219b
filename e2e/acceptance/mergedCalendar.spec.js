import { createSeedEvent, test } from '../pages/accounts.js';
import { expect, expectAccessible, getRadio, getSwitch, openTab } from '../pages/app.js';
import { getEventRows } from '../pages/calendar.js';

test('Merged calendar', async ({ page, signInOnTuesday, createSource }) => {
  const events = [createSeedEvent('Budget review', 1)];
  const google = await createSource('Google', { colour: '#8E24AA', events });
  await google.connect(await signInOnTuesday(page));
  await getSwitch(page, 'Calendars on this device').click();

  await openTab(page, 'Calendar');
  await getRadio(page, 'Week').click();
  for (const [name, expectedColour] of [
    ['Budget review.*Wednesday.*Team', 'rgb(142, 36, 170)'],
    ['Boiler service.*Wednesday.*Home', 'rgb(16, 185, 129)'],
  ]) {
    await expect(getEventRows(page, name)).toBeVisible();
    await expect(getEventRows(page, name)).toHaveCSS('border-left-color', expectedColour);
  }
  await expectAccessible(page);
});
