import { DAY, defineUnit, FOOT, INCH, MILE, NAUTICAL_MILE, YARD } from './definitions.js';

const SPEED_OF_LIGHT = 299_792_458;
const JULIAN_YEAR = DAY.mul('365.25');

/** Units of length. The base unit is the metre. */
export const LENGTH_UNITS = [
  defineUnit('millimetre', 'Millimetres', 'mm', '1e-3'),
  defineUnit('centimetre', 'Centimetres', 'cm', '1e-2'),
  defineUnit('metre', 'Metres', 'm', 1),
  defineUnit('kilometre', 'Kilometres', 'km', 1000),
  defineUnit('inch', 'Inches', 'in', INCH, 'inch', '"'),
  defineUnit('foot', 'Feet', 'ft', FOOT, 'foot', "'"),
  defineUnit('yard', 'Yards', 'yd', YARD),
  defineUnit('mile', 'Miles', 'mi', MILE),
  defineUnit('nauticalMile', 'Nautical miles', 'nmi', NAUTICAL_MILE, 'NM'),
  defineUnit('micrometre', 'Micrometres', 'µm', '1e-6', 'microns', 'um'),
  defineUnit('nanometre', 'Nanometres', 'nm', '1e-9'),
  defineUnit('astronomicalUnit', 'Astronomical units', 'au', 149_597_870_700),
  defineUnit('lightYear', 'Light years', 'ly', JULIAN_YEAR.mul(SPEED_OF_LIGHT), 'lightyears'),
];
