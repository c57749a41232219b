import { COLLECTIONS, PROFILE_ID } from '@daysheaf/core';
import { encrypt } from '@daysheaf/core/encryption';
import { encryptImage } from '@daysheaf/core/noteImages';
import { createNoteContent, getImageSource } from '@daysheaf/core/notes';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { createNoteKeyEntry } from '../../../../../dev/sampleData/createNoteKeyEntry.js';

const KEYS = [1, 2].map((number) => ({
  id: `key-${number}`,
  secret: new Uint8Array(32).fill(number),
}));
const IDS = ['a', 'A', 'b', 'con', 'd-1'];
const IMAGE_IDS = ['image-1', 'IMAGE-1', 'image-2', 'image-3'];
const AWKWARD_TEXTS = ['../..', 'CON', '=1+1', 'a\r\nb', '"\\', '\u2028', 'é', 'e\u0301', '👩‍👩‍👧'];

const random = { getBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) };

const id = fc.constantFrom(...IDS);
const timestamp = fc.integer({ min: 1_600_000_000_000, max: 1_700_000_000_000 });
const instant = timestamp.map((timeMs) => `${new Date(timeMs).toISOString().slice(0, 19)}Z`);
const date = instant.map((value) => value.slice(0, 10));
const text = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 12 }),
);
const nullable = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7]);
const createRecord = (model) => fc.record(model, { noNullPrototype: true });

// Follows a valibot schema, so that a new field gets random values by itself.
function deriveArbitrary(schema, overrides = {}) {
  const getRequirement = (type) => schema.pipe?.find((action) => action.type === type)?.requirement;
  switch (schema.type) {
    case 'boolean':
      return fc.boolean();
    case 'picklist':
      return fc.constantFrom(...schema.options);
    case 'nullable':
    case 'nullish':
      return nullable(deriveArbitrary(schema.wrapped));
    case 'optional':
      return deriveArbitrary(schema.wrapped);
    case 'array':
      return fc.array(deriveArbitrary(schema.item), { maxLength: 2 });
    case 'string':
      if (schema === COLLECTIONS.goals.fields.startDate) return date;
      return getRequirement('regex') ? fc.stringMatching(getRequirement('regex')) : text;
    case 'number':
      return fc.integer({
        min: Math.ceil(getRequirement('min_value') ?? -1_000),
        max: getRequirement('max_value') ?? 1_700_000_000_000,
      });
    default:
      return createRecord(
        Object.fromEntries(
          Object.entries(schema.entries).map(([name, entry]) => [
            name,
            overrides[name] ?? deriveArbitrary(entry),
          ]),
        ),
      );
  }
}

const deriveFields = (overrides) => (collection) =>
  deriveArbitrary({ entries: collection.fields }, overrides);

function createNoteFields({ words, imageIds, key, ...fields }) {
  const content = [
    { type: 'paragraph', content: [{ type: 'text', text: words }] },
    ...imageIds.map((imageId) => ({ type: 'image', attrs: { src: getImageSource(imageId) } })),
  ];
  const note = { ...fields, ...createNoteContent({ type: 'doc', content }) };
  if (!key) return { ...note, locked: false, keyId: null };
  const body = encrypt(note.body, { secret: key.secret, purpose: 'noteBody', random });
  return { ...note, locked: true, keyId: key.id, preview: '', body };
}

/** By collection name, a function from its definition to the arbitrary of a record's fields. */
export const FIELD_GENERATORS = {
  noteKeys: () => createRecord({ isRetired: fc.boolean() }),
  profiles: deriveFields(),
  phones: deriveFields(),
  alarms: deriveFields({ weekdays }),
  reminders: deriveFields({
    repeat: nullable(
      createRecord({
        freq: fc.constantFrom('daily', 'monthly'),
        weekdays,
        startDate: date,
        time: fc.constant('08:30'),
      }),
    ),
  }),
  calendars: deriveFields(),
  calendarSettings: deriveFields(),
  mailSettings: deriveFields(),
  mailSnoozes: deriveFields({ until: timestamp.map((timeMs) => 2 * timeMs) }),
  taskLists: deriveFields(),
  tasks: deriveFields({
    listId: nullable(id),
    parentId: nullable(id),
    dueAt: nullable(fc.oneof(date, instant)),
    repeat: nullable(
      createRecord({
        rule: fc.constantFrom('FREQ=DAILY', 'FREQ=WEEKLY;BYDAY=MO,FR'),
        startDate: date,
        time: fc.constantFrom(null, '09:00'),
        timeZone: fc.constant('Europe/Lisbon'),
        isAfterCompletion: fc.boolean(),
        occurrenceIndex: fc.nat(50),
      }),
    ),
  }),
  routines: deriveFields(),
  routineRuns: deriveFields({ routineId: id }),
  goals: deriveFields({ target: fc.double({ min: 0.001, max: 1e12, noNaN: true }) }),
  goalEntries: deriveFields({ goalId: id }),
  shoppingLists: deriveFields(),
  shoppingItems: deriveFields({ listId: id }),
  events: deriveFields({ calendarId: id, start: instant, end: instant }),
  noteFolders: deriveFields(),
  notes: () =>
    createRecord({
      title: text,
      folderId: nullable(id),
      pinned: fc.boolean(),
      editedAt: timestamp,
      bodyVersion: id,
      words: text,
      imageIds: fc.subarray(IMAGE_IDS),
      key: fc.constantFrom(null, null, ...KEYS),
    }).map(createNoteFields),
};

function generateEntry(collection, recordId, baseFields) {
  const canBeDeleted = !collection.isPermanent && recordId !== PROFILE_ID;
  return createRecord({
    fields: FIELD_GENERATORS[collection.name](collection),
    createdAt: timestamp,
    changedUnits: fc.subarray(collection.mergeUnits),
    ageMs: fc.integer({ min: 1, max: 1e9 }),
    deleted: canBeDeleted ? fc.constantFrom(false, false, true) : fc.constant(false),
  }).map(({ fields, createdAt, changedUnits, ageMs, deleted }) => {
    const changes = changedUnits.flatMap((unit, index) =>
      unit.map((fieldName) => [fieldName, createdAt + ageMs + index]),
    );
    const updatedAt = Math.max(createdAt, ...changes.map(([, timeMs]) => timeMs));
    const metadata = { createdAt, updatedAt, deleted, fieldUpdatedAt: Object.fromEntries(changes) };
    const derivedFields = collection.deriveFields?.(fields);
    const allFields = { ...baseFields, ...fields, ...derivedFields, ...metadata };
    return { collection: collection.name, id: recordId, fields: allFields };
  });
}

function generateEntries(name) {
  const collection = COLLECTIONS[name];
  if (name === 'profiles') return fc.tuple(generateEntry(collection, PROFILE_ID));
  if (name === 'noteKeys') {
    const entries = KEYS.map(createNoteKeyEntry);
    return fc.tuple(...entries.map((entry) => generateEntry(collection, entry.id, entry.fields)));
  }
  return fc
    .subarray(IDS, { minLength: 1 })
    .chain((ids) => fc.tuple(...ids.map((recordId) => generateEntry(collection, recordId))));
}

/** Entries `{collection, id, fields}` of every generator. `fields` includes the timestamps. */
export const accountArbitrary = fc
  .tuple(...Object.keys(FIELD_GENERATORS).map(generateEntries))
  .map((entries) => entries.flat());

/** Resolves to the image documents that the server keeps for the notes among `entries`. */
export async function createImageDocuments(entries) {
  const notes = entries.filter(({ collection }) => collection === 'notes');
  const documents = [];
  for (const imageId of IMAGE_IDS) {
    const content = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(imageId)]);
    const imageNotes = notes.filter(({ fields }) => fields.imageIds.includes(imageId));
    const hasClearNote = imageNotes.some(({ fields }) => !fields.locked);
    for (const key of hasClearNote ? [null] : KEYS) {
      const keyId = key?.id ?? null;
      const note = imageNotes.find(({ fields }) => fields.keyId === keyId);
      if (!note) continue;
      const clearContent = content.toString('base64');
      const storedContent = key ? await encryptImage(clearContent, key, random) : clearContent;
      documents.push({ imageId, keyId, noteId: note.id, content: storedContent });
    }
  }
  return documents;
}
