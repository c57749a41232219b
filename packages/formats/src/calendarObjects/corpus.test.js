import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@daysheaf/config';
import { formatEventTime, formatUtcTime } from '@daysheaf/core';
import { formatComponent } from './contentLines.js';
import { parseFeed } from './index.js';
import { parseCalendars, readSourceEvents } from './readSourceEvents.js';
import { expectEditLikeOwnEvent } from './testSupport/expectEditLikeOwnEvent.js';
import { editObject, listEvents, listLines } from './testSupport/objects.js';

const { CORPUS_DIRECTORY } = process.env;
const REWRITTEN_LINE_PATTERN = /^(SUMMARY|SEQUENCE|DTSTAMP|LAST-MODIFIED)[:;]/;

const formatTimes = ({ start, end, allDay }) => [start, end, allDay].join();
const formatInstances = (events) => events.map((item) => formatTimes(item) + item.title).sort();
const listKeptLines = (text) =>
  listLines(text)
    .filter((line) => !REWRITTEN_LINE_PATTERN.test(line))
    .sort();

// A CalDAV server stores each event of a file as a resource of its own.
function splitFile(bytes) {
  const [calendar] = parseCalendars(bytes);
  const shared = calendar.children.filter(({ name }) => name !== 'VEVENT');
  return readSourceEvents([calendar]).events.map(({ master, exceptions }) => {
    const components = [master ?? [], exceptions].flat().map(({ component }) => component);
    return formatComponent({ ...calendar, children: [...shared, ...components] });
  });
}

function delayTimes({ allDay, start, end, timeZone }, viewer) {
  const delay = (time) =>
    allDay
      ? formatEventTime(Date.parse(time) + 24 * HOUR_MS, true)
      : formatUtcTime(Date.parse(time) + 25 * HOUR_MS);
  const zone = allDay ? null : (timeZone ?? viewer.timeZone);
  return { allDay, start: delay(start), end: delay(end), timeZone: zone };
}

function describeFile({ file, rangeStart, rangeEnd, timeZone, occurrences }) {
  const bytes = readFileSync(join(CORPUS_DIRECTORY, 'ical', file));
  const range = { fromMs: Date.parse(rangeStart), toMs: Date.parse(rangeEnd) };
  const options = { range, viewer: { timeZone, ownAddresses: [] } };
  const texts = splitFile(bytes).filter((text) => listEvents(text, options).length > 0);

  test('gives the expected occurrences as a feed and as resources', () => {
    const expectedInstances = formatInstances(occurrences);
    const { events } = parseFeed(bytes).listEvents(range, timeZone);
    expect(formatInstances(events)).toEqual(expectedInstances);
    expect(formatInstances(listEvents(texts, options))).toEqual(expectedInstances);
  });

  test('keeps every time and every other line when a title changes', () => {
    for (const text of texts) {
      const [editedText] = editObject(text, { title: 'Renamed' }, options);
      const events = listEvents(editedText, options);
      expect(events.map(({ title }) => title)).toContain('Renamed');
      expect(events.map(formatTimes)).toEqual(listEvents(text, options).map(formatTimes));
      expect(listKeptLines(editedText)).toEqual(listKeptLines(text));
    }
  });

  test.each(['this', 'following', 'all'])('moves and deletes with scope %s', (scope) => {
    for (const text of texts) {
      const events = listEvents(text, options);
      if (!events[0].uid) continue;
      const index = Math.floor(events.length / 2);
      for (const changes of [{ times: delayTimes(events[index], options.viewer) }, null]) {
        expectEditLikeOwnEvent(text, changes, { ...options, index, scope });
      }
    }
  });
}

if (CORPUS_DIRECTORY) {
  const cases = JSON.parse(readFileSync(join(CORPUS_DIRECTORY, 'ical/expected.json')));
  describe.each(cases)('$file', describeFile);
} else {
  test.skip('real exports need CORPUS_DIRECTORY', () => expect(CORPUS_DIRECTORY).toBeDefined());
}
