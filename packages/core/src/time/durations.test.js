import { LIMITS } from '@daysheaf/config';
import { formatDuration, parseDuration } from './durations.js';

test.each([
  ['45', 45],
  [' 90 min ', 90],
  ['1h', 60],
  ['2 Hours', 120],
  ['1.5 h', 90],
  ['0,25h', 15],
  ['1 h 30', 90],
  ['1hr 5 minutes', 65],
  ['1:30', 90],
  ['', null],
  ['soon', null],
  ['1 30', null],
  ['1.5', null],
  ['-5', null],
  ['2 days', null],
])('parseDuration reads %j as %j', (text, expectedMinutes) => {
  expect(parseDuration(text)).toBe(expectedMinutes);
});

test('parseDuration reads every result of formatDuration', () => {
  const durations = Array.from({ length: LIMITS.taskDurationMinutes }, (_, index) => index + 1);
  expect(durations.map(formatDuration).map(parseDuration)).toEqual(durations);
});
