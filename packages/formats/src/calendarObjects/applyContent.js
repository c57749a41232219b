import { readAlertMinutes } from '../icalendar/readAlerts.js';
import { createComponent, listValidProperties, setProperty } from './contentLines.js';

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
 * @param {object} record An event record.
 * @param {object} [override] One of its overrides.
 * @returns {{title: string, location: ?string, notes: ?string, alerts: number[]}} What it shows.
 */
export const getContent = (record, override) =>
  Object.fromEntries(
    ['title', 'location', 'notes', 'alerts'].map((name) => [
      name,
      override?.[name] ?? record[name],
    ]),
  );

/**
 * Writes the text and the alerts that differ from those which a VEVENT shows.
 * @param {import('../icalendar/readComponents.js').Component} component
 * @param {{title: string, location: ?string, notes: ?string, alerts: number[]}} content
 * @param {Partial<typeof content>} oldContent
 */
export function applyContent(component, content, oldContent) {
  for (const property of TEXT_PROPERTIES) {
    const text = content[property.fieldName] ?? '';
    if (text !== (oldContent[property.fieldName] ?? '')) setText(component, property, text);
  }
  if (String(content.alerts) !== String(oldContent.alerts)) setAlerts(component, content.alerts);
}
