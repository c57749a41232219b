import { listUtcMonths } from '@daysheaf/core';
import { planRanges } from './planRanges.js';

const nowMs = Date.parse('2027-01-31T23:59:59Z');
const requestMonths = (previousRanges, requestedMonths) =>
  planRanges({ previousRanges, requestedMonths, nowMs });

test('the window runs from 3 months back to 12 ahead, and takes requests inside it', () => {
  expect(requestMonths([], ['2026-10', '2028-01'])).toMatchObject([
    { fromMs: Date.parse('2026-10'), toMs: Date.parse('2028-02') },
  ]);
});

test('keeps the six months outside the window that were requested last, each once', () => {
  const ranges = [
    ['2026-09', '2028-02', '2028-02'],
    ['2030-01', '2030-02', '2030-03'],
    ['2028-02', '2031-01', '2031-02'],
  ].reduce(requestMonths, []);
  expect(ranges.slice(1).flatMap(listUtcMonths).sort().join(' ')).toBe(
    '2028-02 2030-01 2030-02 2030-03 2031-01 2031-02',
  );
});
