import { DAY_MS } from '@daysheaf/config';
import { profileCollection } from '@daysheaf/core';
import * as v from 'valibot';
import { SERVER_COLLECTIONS } from '../database/references.js';
import { listCountries, listHolidays } from './holidayData.js';

const CACHE_LIFETIME_MS = 7 * DAY_MS;
// date-holidays does not return for some years far outside this range.
const MIN_YEAR = 1970;
const MAX_YEAR = 2100;

async function readThroughCache({ firestore, clock }, cacheKey, computeValue) {
  const snapshot = await firestore.collection(SERVER_COLLECTIONS.holidays).doc(cacheKey).get();
  if (clock.now() < snapshot.get('deleteAt')?.toMillis()) return snapshot.get('value');
  const value = await computeValue();
  await snapshot.ref.set({ value, deleteAt: new Date(clock.now() + CACHE_LIFETIME_MS) });
  return value;
}

/** Callable that lists the countries whose holidays are known. */
export const listHolidayCountries = {
  schema: v.strictObject({}),
  async handle(dependencies) {
    return { countries: await readThroughCache(dependencies, 'countries', listCountries) };
  },
};

/** Callable that lists a country's public holidays in one year. */
export const getHolidays = {
  schema: v.strictObject({
    country: v.unwrap(profileCollection.fields.holidayCountry),
    year: v.pipe(v.number(), v.integer()),
  }),
  async handle(dependencies, { data: { country, year } }) {
    if (year < MIN_YEAR || year > MAX_YEAR) return { holidays: [] };
    const computeValue = () => listHolidays({ country, year });
    return { holidays: await readThroughCache(dependencies, `${country}-${year}`, computeValue) };
  },
};
