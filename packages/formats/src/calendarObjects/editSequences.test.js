import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { floorToDay, formatEventTime, formatUtcTime } from '@daysheaf/core';
import fc from 'fast-check';
import ICAL from 'ical.js';
import {
  createEasternZone,
  createEvent,
  createFile,
} from '../icalendar/testSupport/calendarFiles.js';
import { expectEditLikeOwnEvent } from './testSupport/expectEditLikeOwnEvent.js';
import { listEvents, VIEWER, YEAR } from './testSupport/objects.js';

const TIME_FORMS = {
  'an IANA zone': (date, time) => `;TZID=America/New_York:${date}T${time}`,
  'a Windows zone': (date, time) => `;TZID=Eastern Standard Time:${date}T${time}`,
  'a zone that the file defines': (date, time) => `;TZID=Office:${date}T${time}`,
  UTC: (date, time) => `:${date}T${time}Z`,
  'floating time': (date, time) => `:${date}T${time}`,
  dates: (date) => `;VALUE=DATE:${date}`,
};

// Sundays at 02:30, which daylight saving skips on 14 March in New York and 28 March in Berlin.
function createSeries(formatTime) {
  const createTimes = (date, hour) => [
    `DTSTART${formatTime(date, `0${hour}3000`)}`,
    `DTEND${formatTime(date, `0${hour + 2}3000`)}`,
  ];
  const createException = (parameters, date, ...lines) =>
    createEvent('UID:a', `RECURRENCE-ID${parameters}${formatTime(date, '023000')}`, ...lines);
  return createFile(
    createEasternZone('Office'),
    createEvent(
      'UID:a',
      'SUMMARY:Series',
      ...createTimes('20270221', 2),
      'RRULE:FREQ=WEEKLY;COUNT=10',
      `EXDATE${formatTime('20270307', '023000')}`,
      `RDATE${formatTime('20270317', '023000')}`,
    ),
    createException('', '20270321', 'SUMMARY:Moved', ...createTimes('20270322', 6)),
    createException('', '20270404', 'STATUS:CANCELLED', ...createTimes('20270404', 2)),
    createException(
      ';RANGE=THISANDFUTURE',
      '20270411',
      'SUMMARY:Later',
      ...createTimes('20270411', 5),
    ),
  );
}

const editArbitrary = fc.record({
  position: fc.nat(),
  scope: fc.constantFrom('this', 'following', 'all'),
  type: fc.constantFrom('delete', 'text', 'times', 'rule'),
  hourCount: fc.integer({ min: -50, max: 50 }),
  target: fc.constantFrom('same', 'allDay', 'Asia/Tokyo'),
  rule: fc.constantFrom('FREQ=DAILY;COUNT=9', 'FREQ=WEEKLY;INTERVAL=2;COUNT=4', null),
});

function createChanges(event, { scope, type, hourCount, target, rule }) {
  if (type === 'delete') return null;
  if (type === 'rule' && scope !== 'this') return { rule };
  if (type !== 'times')
    return { title: `Title ${hourCount}`, location: hourCount > 0 ? 'Hall' : '' };
  const startMs = Date.parse(event.start) + hourCount * HOUR_MS;
  if (target === 'allDay' || (target === 'same' && event.allDay)) {
    const [start, end] = [0, DAY_MS].map((ms) => formatEventTime(floorToDay(startMs) + ms, true));
    return { times: { allDay: true, start, end, timeZone: null } };
  }
  const [start, end] = [startMs, startMs + HOUR_MS].map(formatUtcTime);
  const timeZone = target === 'same' ? (event.timeZone ?? VIEWER.timeZone) : target;
  return { times: { allDay: false, start, end, timeZone } };
}

test.each(Object.entries(TIME_FORMS))(
  'any edits of a series in %s give the occurrences that an own event would have',
  (_, formatTime) => {
    const property = fc.property(
      fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
      (edits) => {
        let text = createSeries(formatTime);
        for (const edit of edits) {
          const events = listEvents(text);
          const index = edit.position % events.length;
          const options = { index, scope: edit.scope, range: YEAR, viewer: VIEWER };
          text = expectEditLikeOwnEvent(text, createChanges(events[index], edit), options).at(-1);
          if (!text) return;
          expect(ICAL.parse(text)[0]).toBe('vcalendar');
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 15 });
  },
);
