import { listHolidays } from './holidayData.js';

test('lists only public holidays, with English and local names', async () => {
  const holidays = await listHolidays({ country: 'DE', year: 2027 });
  expect(holidays).toHaveLength(9);
  expect(holidays[1]).toEqual({
    date: '2027-03-26',
    endDate: '2027-03-27',
    name: 'Good Friday',
    localName: 'Karfreitag',
  });
});

test.each([
  ['lasts several days', 'RU', '2026-01-02', '2026-01-07'],
  ['starts on the previous evening', 'AE', '2026-03-20', '2026-03-23'],
  ['lasts three days and a part', 'TR', '2026-03-20', '2026-03-23'],
  ['starts in the afternoon', 'IS', '2026-12-24', '2026-12-25'],
  ['ends in the next year', 'SZ', '2026-12-28', '2027-01-03'],
])('gives the dates of a holiday that %s', async (title, country, date, endDate) => {
  expect(await listHolidays({ country, year: 2026 })).toContainEqual(
    expect.objectContaining({ date, endDate }),
  );
});

test('an unknown country has no holidays', async () => {
  expect(await listHolidays({ country: 'ZZ', year: 2027 })).toEqual([]);
});
