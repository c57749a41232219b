import { createJsonClient } from '../http/createJsonClient.js';
import { createRestAdapter } from '../http/createRestAdapter.js';
import { createStatusError } from '../http/createStatusError.js';
import { parseColour } from '../http/providerValues.js';
import { CALENDARS_PATH, ID_PREFERENCE, openGraphCalendar } from './openGraphCalendar.js';

const REASONS_BY_GRAPH_CODE = {
  // These come with status 409, also after a write that Exchange has applied.
  ConcurrentItemSave: 'providerUnavailable',
  IrresolvableConflict: 'providerUnavailable',

  ErrorDuplicateTransactionId: 'duplicate',
  ErrorIrresolvableConflict: 'versionMismatch',
  ErrorOccurrenceCrossingBoundary: 'occurrenceOverlap',
  ErrorOccurrenceTimeSpanTooBig: 'occurrenceOverlap',
  MailboxNotEnabledForRESTAPI: 'notCalendarServer',
};

/** Graph's request headers, paging and calendar errors, for `createJsonClient`. */
export const GRAPH_DIALECT = {
  headers: { Prefer: ID_PREFERENCE },
  createError(response, { code }) {
    // A missing scope and a read-only calendar have one code, but only the first denies the list.
    const lacksScope =
      response.status === 403 && response.url.split('?')[0].endsWith(CALENDARS_PATH);
    return createStatusError(response, lacksScope ? 'needsReauth' : REASONS_BY_GRAPH_CODE[code]);
  },
  readPage: (page) => ({ items: page.value, nextUrl: page['@odata.nextLink'] }),
};

/**
 * Creates the calendar adapter for Microsoft Graph v1.0.
 * @param {{address: string, baseUrl: string, fetch: Function}} connection
 */
export function createMicrosoftAdapter(connection) {
  const client = createJsonClient(connection, GRAPH_DIALECT);
  return createRestAdapter({
    openCalendar: (calendarId) => openGraphCalendar(client, calendarId, connection.address),
    async listCalendars() {
      const { items } = await client.listItems(CALENDARS_PATH, { query: { $top: 100 } });
      return items.map((calendar) => ({
        externalId: calendar.id,
        name: calendar.name,
        colour: parseColour(calendar.hexColor),
        writable: calendar.canEdit === true,
        isPrimary: calendar.isDefaultCalendar === true,
      }));
    },
  });
}
