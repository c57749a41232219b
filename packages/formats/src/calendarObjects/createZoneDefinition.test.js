import { DAY_MS, SECOND_MS } from '@daysheaf/config';
import { getZoneConverter } from '@daysheaf/core';
import ICAL from 'ical.js';
import { createObjectEvent } from './index.js';

function writeSeries(timeZone, year) {
  const [start, end] = ['10', '11'].map((hour) => `${year}-01-05T${hour}:00:00Z`);
  const times = { allDay: false, start, end, timeZone };
  const fields = { title: '', location: '', notes: '', alerts: [], guests: [] };
  return createObjectEvent(
    { ...fields, times, rule: 'FREQ=DAILY' },
    { uid: 'series', ownAddresses: [], nowMs: 0 },
  );
}

// Reads the definition with ical.js, on both sides of each of its transitions and once a month.
function listWrongInstants(timeZone, year) {
  const calendar = ICAL.Component.fromString(writeSeries(timeZone, year));
  const zone = new ICAL.Timezone(calendar.getFirstSubcomponent('vtimezone'));
  zone.utcOffset(new ICAL.Time({ year: year + 30 }));
  const changes = zone.changes.map(({ year: changeYear, month, day, hour, minute, utcOffset }) => ({
    epochMs: Date.UTC(changeYear, month - 1, day, hour, minute),
    offsetMs: utcOffset * SECOND_MS,
  }));
  const [fromMs, toMs] = [Date.UTC(year, 0, 5), Date.UTC(year + 30, 0, 5)];
  const { getOffsetMs } = getZoneConverter({ timeZone });
  const readOffsetMs = (timeMs) => changes.findLast(({ epochMs }) => epochMs <= timeMs)?.offsetMs;
  return [
    ...changes.flatMap(({ epochMs }) => [epochMs - SECOND_MS, epochMs]),
    ...Array.from({ length: 366 }, (_, index) => fromMs + index * 30 * DAY_MS),
  ]
    .filter((timeMs) => timeMs >= fromMs && timeMs < toMs)
    .filter((timeMs) => readOffsetMs(timeMs) !== getOffsetMs(timeMs));
}

test("every zone's definition has the runtime's offsets for 30 years", () => {
  const isWrong = (timeZone) => listWrongInstants(timeZone, 2027).length > 0;
  expect(Intl.supportedValuesOf('timeZone').filter(isWrong)).toEqual([]);
});

test.each(['America/New_York', 'Europe/Moscow', 'Pacific/Apia'])(
  'a series from 2000 has the earlier rules of %s',
  (timeZone) => expect(listWrongInstants(timeZone, 2000)).toEqual([]),
);

test('a zone with regular transitions has yearly rules', () => {
  expect(writeSeries('Europe/Oslo', 2027)).toMatch(/TZID:Europe\/Oslo.*RRULE:FREQ=YEARLY/s);
});
