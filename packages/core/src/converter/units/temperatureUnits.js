import Fraction from 'fraction.js';
import { defineUnit } from './definitions.js';

const RANKINE = new Fraction(5, 9);

/** Units of temperature. The base unit is the kelvin. */
export const TEMPERATURE_UNITS = [
  {
    ...defineUnit('celsius', 'Celsius', '°C', 1, 'C', 'centigrade', 'degrees'),
    offset: new Fraction('273.15'),
  },
  {
    ...defineUnit('fahrenheit', 'Fahrenheit', '°F', RANKINE, 'F', 'degrees'),
    offset: new Fraction('459.67'),
  },
  defineUnit('kelvin', 'Kelvin', 'K', 1, 'kelvins'),
  defineUnit('rankine', 'Rankine', '°R', RANKINE, 'R', 'degrees'),
];
