import { readAlertMinutes } from '../icalendar/readAlerts.js';
import { createComponent, listValidProperties, setProperty } from './contentLines.js';
import { changeGuests } from './participants.js';

// Other apps prefer the alternative form of a text, which would show the old value.
const TEXT_PROPERTIES = [
  { fieldName: 'title', name: 'SUMMARY' },
  { fieldName: 'location', name: 'LOCATION', alternativeName: 'X-APPLE-STRUCTURED-LOCATION' },
  { fieldName: 'notes', name: 'DESCRIPTION', alternativeName: 'X-ALT-DESC' },
];

function setText(component, { name, alternativeName }, text) {
  const { altrep, ...parameters } = listValidProperties(component, name)[0]?.parameters ?? {};
  component.lines.delete(alternativeName);
  if (text) {
    setProperty(component, [name.toLowerCase(), parameters, 'text', text.replace(/\r\n?/g, '\n')]);
  } else {
    component.lines.delete(name);
  }
}

const createAlarm = (minutes) =>
  createComponent('VALARM', [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', 'Reminder'],
    ['trigger', {}, 'duration', `-PT${minutes}M`],
  ]);

// Alarms that are not shown as alerts, such as e-mail alarms, stay.
function setAlerts(component, alerts) {
  const oldAlerts = component.children.map(readAlertMinutes);
  component.children = [
    ...component.children.filter((_, index) => [null, ...alerts].includes(oldAlerts[index])),
    ...alerts.filter((minutes) => !oldAlerts.includes(minutes)).map(createAlarm),
  ];
}

/**
 * Writes the changed text, alerts and guests into a VEVENT.
 * @param {import('../icalendar/readComponents.js').Component} component
 * @param {object} changes Changed event fields.
 * @param {{guests: string[], ownAddresses: string[]}} context `guests` are those that the user saw.
 *   Only the difference is applied, since other occurrences can have other guests.
 */
export function applyContent(component, changes, { guests, ownAddresses }) {
  for (const property of TEXT_PROPERTIES) {
    const text = changes[property.fieldName];
    if (text !== undefined) setText(component, property, text);
  }
  if (changes.alerts) setAlerts(component, changes.alerts);
  if (changes.guests) {
    const addedGuests = changes.guests.filter((email) => !guests.includes(email));
    const removedGuests = guests.filter((email) => !changes.guests.includes(email));
    changeGuests(component, { addedGuests, removedGuests }, ownAddresses);
  }
}
