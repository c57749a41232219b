import { DAY_MS } from '@daysheaf/config';
import { selectAccess } from '../../billing/billingSlice.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { selectProfile } from '../../records/recordSelectors.js';
import { selectRequest, trackRequest } from '../../requests/requestsSlice.js';
import { listRangeMonths, selectRequestedMonths, selectTodayRange } from '../requestedMonths.js';

const COUNTRIES_PREFERENCE = 'holidayCountries';
const MAX_AGE_MS = 30 * DAY_MS;

const getPreferenceKey = (country) => `holidays/${country}`;
const isFresh = (entry, { clock }) => clock.now() - entry?.fetchedAt < MAX_AGE_MS;

/** @type {(state: object) => string | null} */
export const selectHolidayCountry = (state) => selectProfile(state).holidayCountry;

/**
 * @param {object} state
 * @param {string | null} [country]
 * @returns {Record<number, {fetchedAt: number, holidays: object[]}> | undefined} By year.
 */
export function selectHolidayYears(state, country = selectHolidayCountry(state)) {
  return selectUserPreference(state, getPreferenceKey(country));
}

/** @type {(state: object, year: number) => ReturnType<typeof selectRequest>} */
export const selectHolidayRequest = (state, year) =>
  selectRequest(state, 'holidays', `${selectHolidayCountry(state)}/${year}`);

function fetchYear(country, year) {
  return (dispatch, getState, { services, runtime }) =>
    dispatch(
      trackRequest({ name: 'holidays', id: `${country}/${year}` }, async () => {
        const { replica } = runtime;
        const { holidays } = await services.functionsClient.call('getHolidays', { country, year });
        if (runtime.replica !== replica) return;
        const years = {
          ...selectHolidayYears(getState(), country),
          [year]: { fetchedAt: services.clock.now(), holidays },
        };
        await dispatch(setUserPreference(getPreferenceKey(country), years));
      }),
    );
}

/**
 * Fetches the years in use that the device lacks or has held for long.
 * @returns {Function} A thunk that never rejects.
 */
export function fetchMissingHolidays() {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const country = selectHolidayCountry(state);
    if (!country || selectAccess(state) !== 'granted' || !services.networkMonitor.isOnline())
      return;
    const months = [...selectRequestedMonths(state), ...listRangeMonths(selectTodayRange(state))];
    await Promise.allSettled(
      [...new Set(months.map((month) => Number(month.slice(0, 4))))]
        .filter((year) => !isFresh(selectHolidayYears(state)?.[year], services))
        .filter((year) => !selectHolidayRequest(state, year).isActive)
        .map((year) => dispatch(fetchYear(country, year))),
    );
  };
}

/**
 * Lists the countries that have holidays. Once it has succeeded, it also works offline.
 * @returns {Function} A thunk that resolves to `{code, name}[]`.
 */
export function loadHolidayCountries() {
  return async (dispatch, getState, { services }) => {
    const entry = selectUserPreference(getState(), COUNTRIES_PREFERENCE);
    if (isFresh(entry, services)) return entry.countries;
    try {
      const { countries } = await services.functionsClient.call('listHolidayCountries', {});
      await dispatch(
        setUserPreference(COUNTRIES_PREFERENCE, { fetchedAt: services.clock.now(), countries }),
      );
      return countries;
    } catch (error) {
      if (entry) return entry.countries;
      throw error;
    }
  };
}
