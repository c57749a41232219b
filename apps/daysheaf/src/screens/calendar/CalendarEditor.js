import { calendarCollection } from '@daysheaf/core';
import ContainerEditor from '../../shared/ContainerEditor.js';

const CONTENT = { collection: 'events', noun: 'event', fieldName: 'calendarId' };

const CalendarEditor = (editorProps) => (
  <ContainerEditor
    {...editorProps}
    collection={calendarCollection}
    noun="calendar"
    content={CONTENT}
  />
);

export default CalendarEditor;
