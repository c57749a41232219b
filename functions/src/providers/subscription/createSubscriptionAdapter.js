import { ServiceError } from '@daysheaf/core';
import { parseFeed } from '@daysheaf/formats/calendarObjects';
import { computeDigest } from '../../database/computeDigest.js';
import { createStatusError } from '../http/createStatusError.js';
import { parseColour } from '../http/providerValues.js';

// The feed's URL is a secret, so it cannot serve as the id.
const CALENDAR_ID = 'feed';
// A feed has no credentials to renew, so status 401 also means that nothing is published there.
const NO_FEED_REASONS = ['invalidFile', 'needsReauth', 'readOnly', 'notFound', 'providerRefused'];

async function downloadFeed({ baseUrl, fetch }) {
  try {
    const response = await fetch(baseUrl, { headers: { Accept: 'text/calendar, */*;q=0.5' } });
    if (!response.ok) throw createStatusError(response);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { ...parseFeed(bytes), digest: computeDigest(bytes) };
  } catch (error) {
    if (!NO_FEED_REASONS.includes(error.reason)) throw error;
    throw new ServiceError('notCalendarServer', `The URL is not a feed: ${error.message}`);
  }
}

/**
 * Creates the read-only adapter for a published iCalendar feed. Its cursor is the feed's digest.
 * Anything but a whole calendar is a failure, so that the cached events stay.
 * @param {object} connection Its `timeZone`, if any, is the one in which floating times are read.
 */
export function createSubscriptionAdapter(connection) {
  // A sync lists the calendars and then the events, which one download serves.
  let listedFeed = null;
  return {
    async listCalendars() {
      listedFeed = await downloadFeed(connection);
      const name = listedFeed.name || new URL(connection.baseUrl).hostname;
      const colour = parseColour(listedFeed.colour.slice(0, '#RRGGBB'.length));
      return [{ externalId: CALENDAR_ID, name, colour, writable: false, isPrimary: true }];
    },

    async syncEvents({ range, cursor }) {
      const { digest, listEvents } = listedFeed ?? (await downloadFeed(connection));
      listedFeed = null;
      if (digest === cursor) return { events: [], skipped: [], cursor, changedEventIds: [] };
      const listing = listEvents(range, connection.timeZone ?? 'UTC');
      return { ...listing, cursor: digest, changedEventIds: null };
    },
  };
}
