import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { PROFILE_ID } from '@daysheaf/core';
import {
  createEvent,
  deleteEvent,
  loadCalendarRange,
  loadHolidayCountries,
  setCalendarSettings,
  updateRecord,
} from '../../../index.js';
import {
  createConnectedDevice,
  createFields,
  getDetails,
  getMonthRange,
  listAgenda,
  listOccurrences,
  listProblems,
  throwReason,
} from '../../testSupport/connectedCalendars.js';
import {
  advanceTime,
  restoreDevice,
  START_MS,
  useFakeTime,
} from '../../testSupport/testDevices.js';

useFakeTime();

const MARCH = getMonthRange('2027-03');

const setCountry = (device, holidayCountry) =>
  device.run(updateRecord({ collection: 'profiles', id: PROFILE_ID, changes: { holidayCountry } }));

test('holidays, own events and provider events are listed in one order', async () => {
  const { device } = await createConnectedDevice([
    createFields('Review', '03-16T09'),
    createFields('Retro', '03-17T15'),
  ]);
  await setCountry(device, 'IE');
  await device.run(createEvent({ calendarId: null, fields: createFields('Parade', '03-17T11') }));
  await device.run(loadCalendarRange(MARCH));
  expect(listAgenda(device, MARCH)).toEqual([
    '03-16T09 Review',
    '03-17 St. Patrick’s Day',
    '03-17T11 Parade',
    '03-17T15 Retro',
  ]);
});

test('holidays follow the country and are there offline at the first paint', async () => {
  const { device } = await createConnectedDevice();
  await setCountry(device, 'IE');
  await setCountry(device, 'DE');
  expect(listAgenda(device, MARCH)).toEqual([]);

  await device.setOnline(false);
  await setCountry(device, 'IE');
  expect(listAgenda(await restoreDevice(device.persistentOptions), MARCH)).toHaveLength(1);
  await setCountry(device, null);
  expect(listAgenda(device, MARCH)).toEqual([]);
});

test('holidays can be hidden but not changed', async () => {
  const { device } = await createConnectedDevice();
  await setCountry(device, 'IE');
  const [reference] = listOccurrences(device, MARCH);
  await expect(device.run(deleteEvent({ reference }))).rejects.toMatchObject({
    reason: 'readOnly',
  });
  await device.run(setCalendarSettings({ calendarId: reference.calendarId, visible: false }));
  expect(listAgenda(device, MARCH)).toEqual([]);
  expect(getDetails(device, reference)).toMatchObject({ canEdit: false, canDelete: false });
});

test('a year that failed to load is named and fetched again', async () => {
  const { device, backend } = await createConnectedDevice();
  const range = getMonthRange('2028-01');
  await device.run(loadCalendarRange(range));
  const spy = jest
    .spyOn(backend.callables, 'getHolidays')
    .mockImplementation(throwReason('unavailable'));
  await setCountry(device, 'IE');
  expect(listProblems(device, range)).toMatchObject([
    { kind: 'notLoaded', label: 'Public holidays' },
  ]);
  spy.mockRestore();
  await advanceTime(MINUTE_MS);
  expect(listProblems(device, range)).toEqual([]);
});

test('the list of countries stays available offline, however old it is', async () => {
  const { device } = await createConnectedDevice();
  const countries = await device.run(loadHolidayCountries());
  expect(countries).toContainEqual({ code: 'IE', name: 'Ireland' });
  await device.setOnline(false);
  jest.setSystemTime(START_MS + 100 * DAY_MS);
  expect(await device.run(loadHolidayCountries())).toEqual(countries);
});
