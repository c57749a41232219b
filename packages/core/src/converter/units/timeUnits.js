import { DAY, defineUnit, HOUR } from './definitions.js';

const YEAR = DAY.mul(365);

/** Units of time. The base unit is the second. */
export const TIME_UNITS = [
  defineUnit('nanosecond', 'Nanoseconds', 'ns', '1e-9'),
  defineUnit('microsecond', 'Microseconds', 'µs', '1e-6'),
  defineUnit('millisecond', 'Milliseconds', 'ms', '1e-3'),
  defineUnit('second', 'Seconds', 's', 1, 'secs'),
  defineUnit('minute', 'Minutes', 'min', 60),
  defineUnit('hour', 'Hours', 'h', HOUR, 'hrs'),
  defineUnit('day', 'Days', 'd', DAY),
  defineUnit('week', 'Weeks', 'wk', DAY.mul(7)),
  defineUnit('month', 'Months (1/12 year)', 'mo', YEAR.div(12), 'months'),
  defineUnit('year', 'Years (365 days)', 'yr', YEAR, 'years'),
];
