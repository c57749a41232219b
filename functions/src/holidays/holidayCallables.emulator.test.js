import { createUser, firestore } from '../testSupport/backendClient.js';

let user;
beforeAll(async () => {
  user = await createUser();
});

test('countries are sorted by their English names', async () => {
  const { countries } = await user.call('listHolidayCountries');
  expect(countries.filter(({ code }) => ['CH', 'DE'].includes(code))).toEqual([
    { code: 'DE', name: 'Germany' },
    { code: 'CH', name: 'Switzerland' },
  ]);
});

test('holidays come from the cache until it expires', async () => {
  const getHolidays = async () =>
    (await user.call('getHolidays', { country: 'FR', year: 2031 })).holidays;
  const holidays = await getHolidays();
  expect(holidays).toContainEqual(expect.objectContaining({ date: '2031-07-14' }));

  const cacheReference = firestore.doc('holidays/FR-2031');
  await cacheReference.update({ value: ['cached'] });
  expect(await getHolidays()).toEqual(['cached']);
  await cacheReference.update({ deleteAt: new Date(0) });
  expect(await getHolidays()).toEqual(holidays);
});

test.each([1, 9999])('the unsupported year %i has no holidays', async (year) => {
  expect(await user.call('getHolidays', { country: 'FR', year })).toEqual({ holidays: [] });
});
