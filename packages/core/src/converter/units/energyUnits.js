import { defineUnit, FOOT, HOUR, POUND, POUND_FORCE } from './definitions.js';

// The International Table Btu: 4186.8 J/(kg·K) for one pound and one degree Fahrenheit.
const BTU = POUND.mul(5, 9).mul('4186.8');

/** Units of energy. The base unit is the joule. */
export const ENERGY_UNITS = [
  defineUnit('joule', 'Joules', 'J', 1),
  defineUnit('kilojoule', 'Kilojoules', 'kJ', 1000),
  defineUnit('megajoule', 'Megajoules', 'MJ', '1e6'),
  defineUnit('kilocalorie', 'Kilocalories (food)', 'kcal', 4184, 'Cal', 'calories'),
  defineUnit('calorie', 'Small calories', 'cal', '4.184', 'calories', 'thermochemical'),
  defineUnit('wattHour', 'Watt-hours', 'Wh', HOUR),
  defineUnit('kilowattHour', 'Kilowatt-hours', 'kWh', HOUR.mul(1000)),
  defineUnit('btu', 'British thermal units', 'Btu', BTU),
  defineUnit('usTherm', 'US therms', 'thm', 105_480_400),
  defineUnit('footPound', 'Foot-pounds', 'ft·lbf', FOOT.mul(POUND_FORCE), 'ft lbs'),
  defineUnit('electronvolt', 'Electronvolts', 'eV', '1.602176634e-19'),
];
