import escapeHtml from 'escape-html';

// A calendar is `{id, name, colour, writable, revision, objects}`. An object is
// `{name, revision, text}`; a deleted one keeps its entry with null text, for sync-collection.

export const listObjects = (calendar) => calendar.objects.filter(({ text }) => text !== null);

export const findObject = (calendar, name) =>
  calendar.objects.find((object) => object.name === name && object.text !== null);

/** Stores an object, or deletes it when `text` is null. Objects stay in order of revision. */
export function writeObject(calendar, name, text) {
  calendar.revision += 1;
  calendar.objects = calendar.objects.filter((object) => object.name !== name);
  calendar.objects.push({ name, revision: calendar.revision, text });
}

export const getEtag = ({ revision }) => `"${revision}"`;

export const getSyncToken = ({ id, revision }) => `urn:sync:${id}:${revision}`;

export const getObjectProperties = (object) => ({
  getetag: getEtag(object),
  resourcetype: '',
  'calendar-data': escapeHtml(object.text),
});
