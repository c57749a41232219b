import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import fc from 'fast-check';
import {
  formatEventTime,
  formatRecurrenceId,
  formatUtcTime,
  parseBasicTime,
} from '../eventTimes.js';
import { listOccurrences } from '../listOccurrences.js';
import { createEvent, createOverride } from './createEvent.js';

export const VIEWER_ZONE = 'Europe/Berlin';

// The definition that Outlook writes for US Eastern time.
const CUSTOM_ZONE = {
  name: 'Customised Time Zone',
  observances: [
    ['FREQ=YEARLY;BYDAY=1SU;BYMONTH=11', -240, -300],
    ['FREQ=YEARLY;BYDAY=2SU;BYMONTH=3', -300, -240],
  ].map(([rule, offsetFromMinutes, offsetToMinutes]) => ({
    start: '1601-01-01T02:00:00',
    ...{ rule, offsetFromMinutes, offsetToMinutes },
  })),
};

const RANGE = {
  fromMs: Date.parse('2026-01-01'),
  toMs: Date.parse('2034-01-01'),
  timeZone: VIEWER_ZONE,
};

/** Lists the occurrences from 2026 to 2033. Null and undefined events are skipped. */
export const listAll = (...events) => listOccurrences(events.filter(Boolean), RANGE).occurrences;

function addException(event, recurrenceId, { kind, hourCount, isUtc }, index) {
  const startMs = parseBasicTime(recurrenceId) + hourCount * HOUR_MS;
  const allDay = event.allDay && !isUtc;
  const formatTime = (timeMs) => (isUtc ? formatUtcTime(timeMs) : formatEventTime(timeMs, allDay));
  const addItem = (name, item) => ({
    ...event,
    [name]: [...event[name].filter(({ id }) => id !== item.id), item],
  });
  if (kind === 'exclusion') return addItem('excludedDates', { id: recurrenceId });
  if (kind === 'extraDate') {
    const end = isUtc ? null : formatTime(startMs + DAY_MS);
    return addItem('extraDates', { id: formatRecurrenceId(startMs, event.allDay), end });
  }
  const times = {
    allDay,
    start: formatTime(startMs),
    end: formatTime(startMs + (allDay ? DAY_MS : 2 * HOUR_MS)),
  };
  const fields = {
    id: recurrenceId,
    includesFuture: kind === 'future',
    title: `Exception ${index}`,
  };
  return addItem('overrides', createOverride({ ...fields, ...times }));
}

/**
 * Generates series that end, near the clock changes of spring 2027, in every kind of zone.
 * @param {string[][]} ruleLists
 * @param {('exclusion' | 'extraDate' | 'override' | 'future')[]} exceptionKinds
 */
export function createSeriesArbitrary(ruleLists, exceptionKinds) {
  const exception = fc.record({
    kind: fc.constantFrom(...exceptionKinds),
    position: fc.nat(20),
    hourCount: fc.integer({ min: -60, max: 60 }),
    isUtc: fc.boolean(),
  });
  return fc
    .record({
      dayCount: fc.nat(30),
      hour: fc.constantFrom(0, 9, 23),
      zone: fc.constantFrom(
        { timeZone: 'America/New_York' },
        { timeZone: 'Pacific/Auckland' },
        { timeZone: 'UTC' },
        { timeZone: null },
        { timeZone: null, customZone: CUSTOM_ZONE },
        { timeZone: null, allDay: true },
      ),
      rules: fc.constantFrom(...ruleLists),
      exceptions: fc.array(exception, { maxLength: 4 }),
    })
    .map(({ dayCount, hour, zone, rules, exceptions }) => {
      const startMs = Date.parse('2027-02-25') + dayCount * DAY_MS + hour * HOUR_MS;
      const event = createEvent({
        ...zone,
        start: formatEventTime(startMs, zone.allDay),
        end: formatEventTime(startMs + (zone.allDay ? DAY_MS : HOUR_MS), zone.allDay),
        recurrence: { rules, hasNominalDuration: false },
      });
      const ids = listAll(event).map(({ recurrenceId }) => recurrenceId);
      return exceptions.reduce(
        (result, item, index) => addException(result, ids[item.position % ids.length], item, index),
        event,
      );
    })
    .filter((event) => listAll(event).length > 0);
}
