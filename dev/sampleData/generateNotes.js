import { DAY_MS } from '@daysheaf/config';
import { createRandom } from './createRandom.js';
import { buildNote, buildNoteFolder, createNode, createText } from './createSampleNotes.js';

const splitWords = (text) => text.trim().split(/\s+/);

/** Words that the generated notes have, apart from function words and invented ones. */
export const NOTE_WORDS = Object.freeze({
  common: splitWords(`meeting project budget review garden recipe travel invoice client design
    weekend family report launch kitchen reading`),
  accented: splitWords('Zürich café résumé München piñata Kraków crème Malmö jalapeño Besançon'),
  rare: splitWords(`thermostat saxophone notary origami telescope marzipan lighthouse quarantine
    espresso hammock`),
});

const FUNCTION_WORDS = splitWords(`the of and to a in is that for it with as on be at by this we
  from or have not but what all when can there if will about up out then so some would into more
  before after should next week first need ask check don’t it’s`);
const SYLLABLES = splitWords(`ter con ing pro re de al en ti com er ex in lo ma ous per ran sta
  ble ment vi sion tu ly ca ni or est ad ish wor pla gre ful ho ser un di ack`);
const INVENTED_WORD_COUNT = 20_000;
const FOLDER_NAMES = ['Work', 'Home', 'Recipes', 'Travel', 'Reading', 'Ideas'];
const MARKS = ['bold', 'bold', 'italic', 'underline', 'strike', 'highlight'];
const HISTORY_MS = 7 * 365 * DAY_MS;
const LONG_NOTE_LENGTH = 100_000;
// Each row is the highest percentile of a range of text lengths, and that range.
const TEXT_LENGTHS = [
  [35, 20, 200],
  [75, 200, 1_000],
  [95, 1_000, 3_000],
  [99, 3_000, 8_000],
  [100, 8_000, 20_000],
];

const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

function createWriter({ pickInteger, pickItem }) {
  const repeat = (min, max, create) => Array.from({ length: pickInteger(min, max) }, create);
  const inventedWords = Array.from({ length: INVENTED_WORD_COUNT }, () =>
    repeat(2, 3, () => pickItem(SYLLABLES)).join(''),
  );
  let length = 0;

  function pickWord() {
    const draw = pickInteger(0, 99_999);
    if (draw < 25) return pickItem(NOTE_WORDS.rare);
    if (draw < 325) return pickItem(NOTE_WORDS.accented);
    if (draw < 6_000) return pickItem(NOTE_WORDS.common);
    if (draw < 55_000) return pickItem(FUNCTION_WORDS);
    // A log-uniform rank follows Zipf's law.
    return inventedWords[Math.floor(INVENTED_WORD_COUNT ** ((draw - 55_000) / 45_000)) - 1];
  }
  const writePhrase = (min, max) => capitalise(repeat(min, max, pickWord).join(' '));

  function writeText(text, mark) {
    length += text.length;
    return createText(text, mark);
  }
  const writeLine = () => createNode('paragraph', [writeText(writePhrase(2, 8))]);
  const writeItems = (type, getAttrs) =>
    repeat(2, 6, () => createNode(type, [writeLine()], getAttrs?.()));

  function writeParagraph() {
    const content = [writeText(repeat(1, 4, () => `${writePhrase(5, 18)}.`).join(' '))];
    if (pickInteger(0, 3) === 0) content.push(writeText(` ${writePhrase(2, 5)}.`, pickItem(MARKS)));
    return createNode('paragraph', content);
  }
  const blockWriters = [
    ...Array(9).fill(writeParagraph),
    () => createNode('heading', [writeText(writePhrase(2, 5))], { level: 2 }),
    () => createNode('blockquote', [writeParagraph()]),
    () => createNode(pickItem(['bulletList', 'orderedList']), writeItems('listItem')),
    () =>
      createNode(
        'taskList',
        writeItems('taskItem', () => ({ checked: pickItem([true, false]) })),
      ),
  ];

  function writeDocument(minLength) {
    length = 0;
    const blocks = [writeLine()];
    while (length < minLength) blocks.push(pickItem(blockWriters)());
    return createNode('doc', blocks);
  }
  return { writePhrase, writeDocument };
}

/**
 * Generates folders and formatted notes, newest first, with unique titles. The first note has 100 kB
 * of text, and the others about 1 kB on average. Equal arguments give equal records.
 * @param {{noteCount: number, seed: number, nowMs: number}} options
 * @returns {{collection: string, id: string, fields: object}[]}
 */
export function generateNotes({ noteCount, seed, nowMs }) {
  const random = createRandom(seed);
  const { writePhrase, writeDocument } = createWriter(random);
  const folders = FOLDER_NAMES.map((name, position) =>
    buildNoteFolder(`generated-folder-${position}`, name, position),
  );

  function pickLength() {
    const percentile = random.pickInteger(1, 100);
    const [, min, max] = TEXT_LENGTHS.find(([highest]) => percentile <= highest);
    return random.pickInteger(min, max);
  }
  const generateNote = (_, index) =>
    buildNote(`generated-note-${index}`, {
      document: writeDocument(index === 0 ? LONG_NOTE_LENGTH : pickLength()),
      title: `${writePhrase(1, 4)} (${index})`,
      folderId: folders[index % 8]?.id ?? null,
      editedAt: nowMs - Math.round(((index + 1) * HISTORY_MS) / noteCount),
    });
  return [...folders, ...Array.from({ length: noteCount }, generateNote)];
}
