import { DAY_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { floorToDay, parseTimeOfDay } from '@daysheaf/core';

const MAX_TEXT_LENGTH = 80;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_YEARS_AHEAD = 30;
const MAX_OVERDUE_MS = 92 * DAY_MS;
const MIN_YEAR = 1900;

// English, German, French, Spanish, Dutch, Italian and Portuguese, without accents.
const MONTH_NAMES = [
  'january januar janner janvier enero januari gennaio janeiro',
  'february februar fevrier febrero februari febbraio fevereiro',
  'march marz mrz mars marzo maart mrt marco',
  'april avril abril aprile',
  'may mai mayo mei maggio maio',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));
const WEEKDAY_NAMES = `monday tuesday wednesday thursday friday saturday sunday
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunes martes miercoles jueves viernes sabado domingo`.split(/\s+/);
const FILLER_PATTERN = /^(?:st|nd|rd|th|er|the|of|de|at|um|a|[年月日])$/;

const MERIDIEM = '[ap]\\.? ?m\\.?';
const CLOCK = `(\\d\\d?)(?::(\\d\\d?)(?::(\\d\\d)(?:[.,]\\d+)?)?|h(\\d\\d)|(?= ?${MERIDIEM}))`;
const ZONE = '(z|utc|gmt)? ?(?:([+-])(\\d\\d?):?(\\d\\d)?)?';
const TIME_PATTERN = new RegExp(
  `(?:^|[ ,]|(?<=\\d)t)${CLOCK} ?(${MERIDIEM})?(?: uhr)? ?${ZONE}(?: \\([a-z ]+\\))?$`,
);
const DAY_RANGE_PATTERN = /^\d\d? ?- ?\d\d? \p{L}|\p{L} \d\d? ?- ?\d\d?$/u;
const BASIC_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:t(\d\d)(\d\d)(\d\d)?(.*))?$/;

/**
 * @typedef {object} CellDate Dates are midnights in local milliseconds.
 * @property {number | null} dayFirstMs The date if the day comes first; null if there is none.
 * @property {number | null} monthFirstMs Equal to `dayFirstMs` if the order is not in doubt.
 * @property {number | null} timeMs The time of day.
 * @property {number | null} offsetMs From UTC.
 * @property {number} yearDigitCount 0, 2 or 4.
 */

const normaliseText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[–−]/g, '-')
    .replace(/\s+/g, ' ');

// Returns null for an impossible time.
function splitTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) return { dateText: text, timeMs: null, offsetMs: null };
  const [, hour, colonMinute, second = 0, letterMinute, meridiem, zone, sign, ...offset] = match;
  const minute = Number(colonMinute ?? letterMinute ?? 0);
  const hourOfDay = meridiem ? (hour % 12) + (meridiem[0] === 'p' ? 12 : 0) : Number(hour);
  const timeMs = (hourOfDay * 60 + minute) * MINUTE_MS + second * SECOND_MS;
  const offsetMinutes = Number(offset[0] ?? 0) * 60 + Number(offset[1] ?? 0);
  const isValid = minute < 60 && second < 60 && timeMs <= DAY_MS && offsetMinutes <= 14 * 60;
  if (!isValid || (meridiem && hour > 12)) return null;
  const offsetMs = zone || sign ? (sign === '-' ? -1 : 1) * offsetMinutes * MINUTE_MS : null;
  return { dateText: text.slice(0, match.index), timeMs, offsetMs };
}

function createDateMs(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists && year >= MIN_YEAR ? date.getTime() : null;
}

function findDateMs(yearText, month, day, todayMs) {
  if (yearText.length === 4) return createDateMs(Number(yearText), month, day);
  const currentYear = new Date(todayMs).getUTCFullYear();
  if (yearText.length === 2) {
    const year = 2000 + Number(yearText);
    return createDateMs(year > currentYear + MAX_YEARS_AHEAD ? year - 100 : year, month, day);
  }
  if (yearText !== '') return null;
  // A date of the last three months is overdue, not most of a year away.
  const datesMs = [-1, 0, 1].map((offset) => createDateMs(currentYear + offset, month, day));
  return datesMs.find((dateMs) => dateMs !== null && dateMs >= todayMs - MAX_OVERDUE_MS) ?? null;
}

const findMonth = (word) =>
  MONTH_NAMES.findIndex((names) => word.length > 2 && names.some((name) => name.startsWith(word))) +
  1;
const isWeekday = (word) => word.length > 1 && WEEKDAY_NAMES.some((name) => name.startsWith(word));

// Returns the year and the month and day in both orders.
function findDateParts(text) {
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER_PATTERN.test(word));
  const numbers = text.match(/\d+/g) ?? [];
  const month = words.map(findMonth).findLast(Boolean);
  const weekdayCount = words.length - (month ? 1 : 0);
  if (words.filter(isWeekday).length < weekdayCount || weekdayCount > 1) return null;
  const isYearFirst = numbers[0]?.length === 4;
  const [first, second, third = ''] = numbers;
  if (month) {
    if (DAY_RANGE_PATTERN.test(text)) return null;
    const [day, year = ''] = isYearFirst ? [second, first] : [first, second];
    return day && numbers.length <= 2 ? { year, orders: [[month, day]] } : null;
  }
  if (isYearFirst) return numbers.length === 3 ? { year: first, orders: [[second, third]] } : null;
  if (numbers.length !== 3 && !/^\D*\d+(?:\/\d+|\.\d+\.)\D*$/.test(text)) return null;
  return { year: third, orders: [numbers.slice(0, 2).reverse(), [first, second]] };
}

function parseSerialNumber(text) {
  const isSerial = /^\d{5}(?:[.,]\d+)?$/.test(text);
  if (!isSerial && !/^1\d{9}(?:\d{3})?$/.test(text)) return null;
  const totalMs = isSerial
    ? SERIAL_EPOCH_MS + Math.round((text.replace(',', '.') * DAY_MS) / SECOND_MS) * SECOND_MS
    : text.slice(0, 10) * SECOND_MS;
  const dateMs = floorToDay(totalMs);
  return {
    dayFirstMs: dateMs,
    monthFirstMs: dateMs,
    timeMs: isSerial && totalMs === dateMs ? null : totalMs - dateMs,
    offsetMs: isSerial ? null : 0,
    yearDigitCount: 4,
  };
}

/**
 * Parses a date with an optional time, a spreadsheet's serial number or a Unix time.
 * @param {string} cell
 * @param {number} todayMs Local milliseconds, from which a missing year or century is chosen.
 * @returns {CellDate | null}
 */
export function parseCellDate(cell, todayMs) {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  const text = normaliseText(cell).replace(
    BASIC_PATTERN,
    (_, year, month, day, hour, minute, second = '00', zone) =>
      `${year}-${month}-${day}${hour ? ` ${hour}:${minute}:${second}${zone}` : ''}`,
  );
  const serialDate = parseSerialNumber(text);
  if (serialDate) return serialDate;
  const time = splitTime(text);
  const parts = time && !time.dateText.includes(':') && findDateParts(time.dateText);
  if (!parts) return null;
  const datesMs = parts.orders.map(([month, day]) => findDateMs(parts.year, month, day, todayMs));
  if (datesMs.every((dateMs) => dateMs === null)) return null;
  return {
    dayFirstMs: datesMs[0],
    monthFirstMs: datesMs.at(-1),
    timeMs: time.timeMs,
    offsetMs: time.offsetMs,
    yearDigitCount: parts.year.length,
  };
}

/**
 * @param {string} cell For example `9:30:00 PM`, `21h30`, `21.30` or the day fraction `0.375`.
 * @returns {number | null} Milliseconds since midnight.
 */
export function parseCellTime(cell) {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  if (/^0(?:[.,]\d+)?$/.test(cell)) {
    return Math.round((cell.replace(',', '.') * DAY_MS) / SECOND_MS) * SECOND_MS;
  }
  const text = normaliseText(cell);
  const time = splitTime(
    parseTimeOfDay(text) ?? text.replace(/^(\d+)\.(\d\d)\.(\d\d)$/, '$1:$2:$3'),
  );
  // A spreadsheet can save a time with its own day zero.
  return time && /^(?:1899\D12\D3[01]|3[01]\D12\D1899|12\D3[01]\D1899)?$/.test(time.dateText)
    ? time.timeMs
    : null;
}
