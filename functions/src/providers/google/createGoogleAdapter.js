import { createJsonClient } from '../http/createJsonClient.js';
import { createRestAdapter } from '../http/createRestAdapter.js';
import { createStatusError } from '../http/createStatusError.js';
import { parseColour } from '../http/providerValues.js';
import { isWritableCalendar } from './convertGoogleEvent.js';
import { CALENDAR_LIST_PATH, openGoogleCalendar } from './openGoogleCalendar.js';

/** All but `duplicate` come with status 403, which otherwise means that the user may not write. */
export const REASONS_BY_GOOGLE_REASON = {
  accessNotConfigured: 'providerUnavailable',
  dailyLimitExceeded: 'rateLimited',
  duplicate: 'duplicate',
  insufficientPermissions: 'needsReauth',
  notACalendarUser: 'notCalendarServer',
  quotaExceeded: 'rateLimited',
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
};

const GOOGLE_DIALECT = {
  createError: (response, { errors }) =>
    createStatusError(response, REASONS_BY_GOOGLE_REASON[errors?.[0]?.reason]),
  readPage({ items = [], nextPageToken }, url) {
    if (!nextPageToken) return { items };
    const nextUrl = new URL(url);
    nextUrl.searchParams.set('pageToken', nextPageToken);
    return { items, nextUrl };
  },
};

/**
 * Creates the calendar adapter for the Google Calendar API v3.
 * @param {{baseUrl: string, fetch: Function}} connection
 */
export function createGoogleAdapter(connection) {
  const client = createJsonClient(connection, GOOGLE_DIALECT);
  return createRestAdapter({
    openCalendar: (calendarId) => openGoogleCalendar(client, calendarId),
    async listCalendars() {
      const { items } = await client.listItems(CALENDAR_LIST_PATH, { query: { maxResults: 250 } });
      return items.map((calendar) => ({
        externalId: calendar.id,
        name: calendar.summaryOverride || calendar.summary || calendar.id,
        colour: parseColour(calendar.backgroundColor),
        writable: isWritableCalendar(calendar),
        isPrimary: calendar.primary === true,
      }));
    },
  });
}
