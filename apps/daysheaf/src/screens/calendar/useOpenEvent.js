import { selectCalendarsById } from '@daysheaf/store';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';

/** The `collection` of the record type that opens provider, device and holiday events. */
export const EXTERNAL_EVENTS = 'externalEvents';

function createEditorTarget({ calendarId, eventId, recurrenceId, start }, source = 'own') {
  const params = recurrenceId ? { occurrence: recurrenceId } : {};
  if (source === 'own') return { collection: 'events', id: eventId, params };
  // The ids of other sources can be URLs, which do not suit a path segment.
  return {
    collection: EXTERNAL_EVENTS,
    id: source,
    params: { calendar: calendarId, event: eventId, start, ...params },
  };
}

/**
 * @returns {{
 *   openOccurrence: (occurrence: object) => void,
 *   openNewEvent: (period: {date: string} | {start: string, end: string}) => void,
 * }} Functions with stable identities.
 */
export function useOpenEvent() {
  const store = useStore();
  const { openRecordEditor } = useAppNavigation();
  return useMemo(
    () => ({
      openOccurrence(occurrence) {
        const calendar = selectCalendarsById(store.getState())[occurrence.calendarId];
        openRecordEditor(createEditorTarget(occurrence, calendar?.source));
      },
      openNewEvent: ({ date, start, end }) =>
        openRecordEditor({ collection: 'events', params: date ? { date } : { start, end } }),
    }),
    [store, openRecordEditor],
  );
}
