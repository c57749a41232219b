import { parseCellDate, parseCellTime } from './parseCellDate.js';

const TODAY_MS = Date.parse('2027-03-10');

function formatCell(text, order = 'dayFirstMs') {
  const date = parseCellDate(text, TODAY_MS);
  if (!date || date[order] === null) return null;
  const isoText = new Date(date[order] + date.timeMs - date.offsetMs).toISOString();
  if (date.timeMs === null) return isoText.slice(0, 10);
  return isoText.slice(0, 19) + (date.offsetMs === null ? '' : 'Z');
}

describe('parseCellDate', () => {
  test.each([
    '2027-03-04',
    '2027/3/4',
    '2027.03.04.',
    '20270304',
    '2027年3月4日',
    '4 March 2027',
    '4th of March, 2027',
    '04-Mar-27',
    '04MAR2027',
    'March 4, 2027',
    'Mar. 4th 27',
    'Thursday, March 4, 2027',
    'Thu 4 Mar 2027',
    'Do., 4. März 2027',
    'jeudi 4 mars 2027',
    '4 de marzo de 2027',
    '2027-Mar-04',
    '46450',
    '46450.0',
  ])('reads %s alike in both orders', (text) => {
    expect([formatCell(text), formatCell(text, 'monthFirstMs')]).toEqual([
      '2027-03-04',
      '2027-03-04',
    ]);
  });

  test.each([
    ['2027-03-04 14:30', '2027-03-04T14:30:00'],
    ['2027-03-04T14:30:15.123456', '2027-03-04T14:30:15'],
    ['2027-03-04T14:30:00Z', '2027-03-04T14:30:00Z'],
    ['2027-03-04T14:30:00+0100', '2027-03-04T13:30:00Z'],
    ['2027-03-04 14:30-05', '2027-03-04T19:30:00Z'],
    ['2027-03-04 14:30:00 UTC', '2027-03-04T14:30:00Z'],
    ['20270304T143000Z', '2027-03-04T14:30:00Z'],
    ['Thu Mar 04 2027 14:30:00 GMT+0530 (India Standard Time)', '2027-03-04T09:00:00Z'],
    ['March 4, 2027 at 2:30\u202FPM', '2027-03-04T14:30:00'],
    ['4 Mar 2027 12 a.m.', '2027-03-04T00:00:00'],
    ['4/3/2027 12:05 pm', '2027-03-04T12:05:00'],
    ['4 mars 2027 à 14h30', '2027-03-04T14:30:00'],
    ['46450,604166667', '2027-03-04T14:30:00'],
    ['1804170600', '2027-03-04T14:30:00Z'],
  ])('reads the time of %s', (text, expected) => expect(formatCell(text)).toBe(expected));

  test.each([
    ['4/3/2027', '2027-03-04', '2027-04-03'],
    ['04.03.27', '2027-03-04', '2027-04-03'],
    ['Sun 4-3-79', '1979-03-04', '1979-04-03'],
    ['21-4-2027', '2027-04-21', null],
    ['4/21/2027', null, '2027-04-21'],
  ])('gives each possible order of %s', (text, dayFirst, monthFirst) => {
    expect([formatCell(text), formatCell(text, 'monthFirstMs')]).toEqual([dayFirst, monthFirst]);
  });

  test('puts a date without a year between three months ago and nine months ahead', () => {
    const dates = ['14 Sep', '1 Mar', '20 Dec', '1 Dec'].map((text) => formatCell(text));
    expect(dates).toEqual(['2027-09-14', '2027-03-01', '2026-12-20', '2027-12-01']);
  });

  test.each([
    '',
    '3',
    '3.5',
    '2027',
    'March 2027',
    '30 February 2027',
    '31/31/2027',
    '2027-03-04 25:00',
    '2027-03-04 14:30 EST',
    'every 4 March',
    'March 4 or April 5',
    '14:30',
  ])('rejects %j', (text) => expect(parseCellDate(text, TODAY_MS)).toBeNull());
});

test.each([
  ['13:30:00', 810],
  ['1:30:00 PM', 810],
  ['13.30', 810],
  ['13.30.00', 810],
  ['0.5625', 810],
  ['1899-12-30 13:30:00', 810],
  ['12:00 AM', 0],
  ['19:0:00', 1_140],
  ['24:00', 1_440],
  ['', null],
  ['soon', null],
  ['13:61', null],
])('parseCellTime reads %j', (text, minutes) => {
  expect(parseCellTime(text)).toBe(minutes === null ? null : minutes * 60_000);
});
