import { defineUnit, FOOT, HOUR, MILE, NAUTICAL_MILE } from './definitions.js';

/** Units of speed. The base unit is the metre per second. */
export const SPEED_UNITS = [
  defineUnit(
    'kilometrePerHour',
    'Kilometres per hour',
    'km/h',
    HOUR.inverse().mul(1000),
    'kph',
    'kmh',
  ),
  defineUnit('milePerHour', 'Miles per hour', 'mph', MILE.div(HOUR), 'mi/h'),
  defineUnit('metrePerSecond', 'Metres per second', 'm/s', 1),
  defineUnit('footPerSecond', 'Feet per second', 'ft/s', FOOT, 'foot per second', 'fps'),
  defineUnit('knot', 'Knots', 'kn', NAUTICAL_MILE.div(HOUR), 'kts'),
];
