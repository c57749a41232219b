import { calendarCollection } from '@daysheaf/core';
import { selectRecords } from '@daysheaf/store';
import { Button, ColourField, Dialog, TextField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import RecordForm from '../../shared/RecordForm.js';
import { useRecordForm } from '../../shared/useRecordForm.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';

const DeleteCalendarDialog = ({ calendar, onDelete, onClose }) => {
  const { formatCount } = useFormatter();
  const { deleteWithUndo } = useUndoableActions();
  const eventReferences = useSelector((state) => selectRecords(state, 'events'))
    .filter(({ calendarId }) => calendarId === calendar.id)
    .map(({ id }) => ({ collection: 'events', id }));

  const deleteCalendar = () => {
    onDelete();
    deleteWithUndo(
      [...eventReferences, { collection: 'calendars', id: calendar.id }],
      `Deleted “${calendar.name}”`,
    );
  };

  return (
    <Dialog
      title={`Delete “${calendar.name}”?`}
      message={`This deletes the calendar and its ${formatCount(eventReferences.length, 'event')} on all your devices.`}
      actions={[
        { label: 'Keep', onPress: onClose },
        { label: 'Delete', variant: 'destructive', onPress: deleteCalendar },
      ]}
      onClose={onClose}
    />
  );
};

const CalendarEditor = ({ record, onClose }) => {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useRecordForm({
    collection: calendarCollection,
    record,
    convertToValues: ({ name = '', colour }) => ({ name, colour }),
    convertToFields: ({ name, colour }) => ({ name: name.trim(), colour }),
    onClose,
  });

  return (
    <RecordForm title={record ? 'Edit calendar' : 'New calendar'} form={form}>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        autoFocus={!record}
        autoComplete="off"
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={form.submit}
      />
      <ColourField
        label="Colour"
        value={form.values.colour}
        onChange={(colour) => form.setValues({ colour })}
      />
      {record && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete calendar"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <DeleteCalendarDialog
          calendar={record}
          onDelete={form.discardAndClose}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </RecordForm>
  );
};

export default CalendarEditor;
