import { ListGroup, Notice, SelectRow, TextField } from '@daysheaf/ui';
import RecordForm from '../../shared/RecordForm.js';
import RepeatFields from '../../shared/RepeatFields.js';
import AlertsField from './AlertsField.js';
import GuestsField from './GuestsField.js';
import ScheduleFields from './ScheduleFields.js';
import { createCalendarOption } from './useCalendarChoices.js';
import { useEventForm } from './useEventForm.js';

/** Creates or edits an event of any writable source. It takes the options of `useEventForm`. */
const EventEditor = (formOptions) => {
  const { details, isRemoved } = formOptions;
  const { form, calendars, calendar, confirmationDialog } = useEventForm(formOptions);
  const { values, errors, hasSubmitted, setValues, submit } = form;
  const hasGuests = values.guests.length > 0 || values.guestText !== '';

  return (
    <RecordForm title={details ? 'Edit event' : 'New event'} form={form}>
      {isRemoved && !form.isSaving && (
        <Notice
          severity="warning"
          message="This event was moved or deleted somewhere else. Saving adds it as a new event."
        />
      )}
      <TextField
        label="Title"
        value={values.title}
        error={errors.title}
        autoFocus={!details}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(title) => setValues({ title })}
        onSubmitEditing={submit}
      />
      <ListGroup>
        <SelectRow
          label="Calendar"
          options={calendars.map(createCalendarOption)}
          value={calendar.id}
          onChange={(calendarId) => setValues({ calendarId })}
        />
      </ListGroup>
      <ScheduleFields
        schedule={values.schedule}
        error={hasSubmitted ? errors.schedule : undefined}
        onChange={(schedule) => setValues({ schedule })}
        onSubmit={submit}
      />
      <RepeatFields
        repeat={values.repeat}
        customText={details?.recurrenceText}
        startDate={values.schedule.startDate}
        error={hasSubmitted ? errors.repeat : undefined}
        onChange={(repeat) => setValues({ repeat })}
      />
      <TextField
        label="Location"
        value={values.location}
        error={errors.location}
        autoComplete="off"
        onChangeText={(location) => setValues({ location })}
        onSubmitEditing={submit}
      />
      {(calendar.supportsGuests || (!details && hasGuests)) && <GuestsField form={form} />}
      <AlertsField
        alerts={values.alerts}
        calendar={calendar}
        error={errors.alerts}
        onChange={(alerts) => setValues({ alerts })}
      />
      <TextField
        label="Notes"
        value={values.notes}
        error={errors.notes}
        multiline
        onChangeText={(notes) => setValues({ notes })}
      />
      {confirmationDialog}
    </RecordForm>
  );
};

export default EventEditor;
