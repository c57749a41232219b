import { getDateRange } from '@daysheaf/core';
import { loadCalendarRange, selectEventDetailsReader } from '@daysheaf/store';
import { DetailPane, StatusMessage, useFormatter } from '@daysheaf/ui';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import EventDetail from './EventDetail.js';
import EventEditor from './EventEditor.js';
import { isValidTime } from './newEventDefaults.js';

/** Loads the day of a linked event, which can lie outside the range on screen. */
function useIsDayLoaded(start) {
  const dispatch = useDispatch();
  const { timeZone } = useFormatter();
  const date = isValidTime(start) ? start.slice(0, 10) : null;
  const [isLoaded, setIsLoaded] = useState(!date);
  useEffect(() => {
    if (!date) return;
    const range = getDateRange(date, { days: 1 }, timeZone);
    dispatch(loadCalendarRange(range)).then(() => setIsLoaded(true));
  }, [dispatch, date, timeZone]);
  return isLoaded;
}

const ExistingEvent = ({ calendarId, eventId, recurrenceId, start, isEditing, onClose }) => {
  const navigation = useNavigation();
  const readDetails = useSelector(selectEventDetailsReader);
  const isDayLoaded = useIsDayLoaded(start);
  const details = useMemo(
    () => readDetails({ calendarId, eventId, recurrenceId, start }),
    [readDetails, calendarId, eventId, recurrenceId, start],
  );
  // The editor keeps its text when a sync removes the event.
  const [lastDetails, setLastDetails] = useState(details);
  if (details && details !== lastDetails) setLastDetails(details);

  if (isEditing && lastDetails?.canEdit) {
    return <EventEditor details={lastDetails} isRemoved={!details} onClose={onClose} />;
  }
  if (details) {
    const openEditor = () => navigation.setParams({ mode: 'edit' });
    return <EventDetail details={details} onEdit={openEditor} onClose={onClose} />;
  }
  return (
    <DetailPane title="Event" onClose={onClose}>
      {isDayLoaded ? (
        <StatusMessage
          icon="trash-outline"
          title="This event was moved or deleted"
          description="It is no longer on that day, or its calendar isn’t on this device."
        />
      ) : (
        <StatusMessage />
      )}
    </DetailPane>
  );
};

/**
 * A new event, or the occurrence that the route names. `record` is an own event; another source's
 * event comes in the parameters `calendar`, `event` and `start`.
 */
const EventScreen = ({ record, params, onClose }) => {
  const eventId = record?.id ?? params.event;
  if (!eventId) return <EventEditor params={params} onClose={onClose} />;
  return (
    <ExistingEvent
      key={[params.calendar, eventId, params.occurrence].join()}
      calendarId={record?.calendarId ?? params.calendar}
      eventId={eventId}
      recurrenceId={params.occurrence ?? null}
      start={params.start}
      isEditing={params.mode === 'edit'}
      onClose={onClose}
    />
  );
};

export default EventScreen;
