import { describeRecurrence, findOccurrence } from '@daysheaf/core';
import { deleteOccurrence, restoreOccurrence, selectRecord } from '@daysheaf/store';
import {
  Button,
  ColourDot,
  DetailPane,
  Dialog,
  FormField,
  ListGroup,
  ListRow,
  StatusMessage,
  Text,
  useFormatter,
} from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useUndoableActions } from '../../shared/useUndoableActions.js';
import { describePeriod, getEventTitle } from './occurrenceTexts.js';

const DeleteEventButton = ({ occurrence, onDelete }) => {
  const { dispatchWithUndo, deleteWithUndo } = useUndoableActions();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const closeDialog = () => setIsChoosingScope(false);
  const message = `Deleted “${getEventTitle(occurrence)}”`;

  const deleteSeries = () => {
    onDelete();
    deleteWithUndo([{ collection: 'events', id: occurrence.eventId }], message);
  };
  const deleteThisOccurrence = () => {
    onDelete();
    dispatchWithUndo({
      thunk: deleteOccurrence(occurrence),
      undoThunk: restoreOccurrence(occurrence),
      message,
    });
  };

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete event"
        onPress={occurrence.recurrenceId ? () => setIsChoosingScope(true) : deleteSeries}
      />
      {isChoosingScope && (
        <Dialog
          title="Delete a repeating event"
          actions={[{ label: 'Cancel', onPress: closeDialog }]}
          onClose={closeDialog}
        >
          <Button variant="secondary" label="Only this one" onPress={deleteThisOccurrence} />
          <Button variant="secondary" label="The whole series" onPress={deleteSeries} />
        </Dialog>
      )}
    </>
  );
};

/** The occurrence of an event that the `occurrence` route parameter names, or else its first. */
const EventDetail = ({ record, params, onClose }) => {
  const formatter = useFormatter();
  const calendar = useSelector((state) => selectRecord(state, 'calendars', record.calendarId));
  const occurrence = findOccurrence(record, params.occurrence ?? null, formatter.timeZone);
  const recurrenceText = describeRecurrence(record);

  if (!occurrence) {
    return (
      <DetailPane title="Event" onClose={onClose}>
        <StatusMessage
          icon="trash-outline"
          title="This event was deleted"
          description={`“${getEventTitle(record)}” no longer takes place on that day.`}
        />
      </DetailPane>
    );
  }
  return (
    <DetailPane title="Event" onClose={onClose}>
      <Text variant="title" headingLevel={3} selectable>
        {getEventTitle(occurrence)}
      </Text>
      <ListGroup>
        <ListRow icon="time-outline" {...describePeriod(occurrence, formatter)} />
        {recurrenceText && <ListRow icon="repeat-outline" title={recurrenceText} />}
        {occurrence.location && <ListRow icon="location-outline" title={occurrence.location} />}
        {calendar?.name && (
          <ListRow
            leading={<ColourDot colour={calendar.colour} size={20} />}
            title={calendar.name}
          />
        )}
      </ListGroup>
      {occurrence.notes && (
        <FormField label="Notes">
          <Text selectable>{occurrence.notes}</Text>
        </FormField>
      )}
      <DeleteEventButton occurrence={occurrence} onDelete={onClose} />
    </DetailPane>
  );
};

export default EventDetail;
