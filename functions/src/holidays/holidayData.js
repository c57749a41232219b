import { DAY_MS } from '@daysheaf/config';
import { shiftDate } from '@daysheaf/core';

/** The library's data takes long to load, and most function instances never need it. */
async function createHolidayCalendar(country) {
  const { default: Holidays } = await import('date-holidays');
  return new Holidays(country, { types: ['public'], timezone: 'UTC' });
}

/** Resolves to every country that has holiday data, as `{code, name}` sorted by English name. */
export async function listCountries() {
  const namesByCode = (await createHolidayCalendar()).getCountries('en');
  return Object.entries(namesByCode)
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/**
 * Lists a country's nationwide public holidays. An unknown country has none.
 * @param {{country: string, year: number}} options
 * @returns {Promise<{date: string, endDate: string, name: string, localName: string}[]>} `endDate`
 *   is exclusive.
 */
export async function listHolidays({ country, year }) {
  const calendar = await createHolidayCalendar(country);
  const localHolidays = calendar.getHolidays(year);
  return calendar.getHolidays(year, 'en').map((holiday, index) => {
    // `start` cannot give the date: a lunar holiday starts on the evening before it.
    const date = holiday.date.slice(0, 'YYYY-MM-DD'.length);
    // A partial day counts only if it is the holiday's only day.
    const dayCount = Math.max(1, Math.floor((holiday.end - holiday.start) / DAY_MS));
    const endDate = shiftDate(date, { days: dayCount });
    return { date, endDate, name: holiday.name, localName: localHolidays[index].name };
  });
}
