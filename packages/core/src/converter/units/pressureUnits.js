import Fraction from 'fraction.js';
import { defineUnit, INCH, POUND_FORCE, STANDARD_GRAVITY } from './definitions.js';

const ATMOSPHERE = new Fraction(101_325);
// The conventional density of mercury is 13,595.1 kg/m³.
const METRE_OF_MERCURY = STANDARD_GRAVITY.mul('13595.1');

/** Units of pressure. The base unit is the pascal. */
export const PRESSURE_UNITS = [
  defineUnit('bar', 'Bar', 'bar', '1e5'),
  defineUnit('millibar', 'Millibars', 'mbar', 100),
  defineUnit('psi', 'Pounds per square inch', 'psi', POUND_FORCE.div(INCH.pow(2))),
  defineUnit('pascal', 'Pascals', 'Pa', 1),
  defineUnit('hectopascal', 'Hectopascals', 'hPa', 100),
  defineUnit('kilopascal', 'Kilopascals', 'kPa', 1000),
  defineUnit('megapascal', 'Megapascals', 'MPa', '1e6'),
  defineUnit('atmosphere', 'Atmospheres', 'atm', ATMOSPHERE),
  defineUnit('millimetreOfMercury', 'Millimetres of mercury', 'mmHg', METRE_OF_MERCURY.div(1000)),
  defineUnit('inchOfMercury', 'Inches of mercury', 'inHg', METRE_OF_MERCURY.mul(INCH)),
  defineUnit('torr', 'Torr', 'Torr', ATMOSPHERE.div(760)),
];
