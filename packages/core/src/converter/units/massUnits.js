import { defineUnit, POUND } from './definitions.js';

const GRAIN = POUND.div(7000);

/** Units of mass. The base unit is the kilogram. */
export const MASS_UNITS = [
  defineUnit('milligram', 'Milligrams', 'mg', '1e-6'),
  defineUnit('gram', 'Grams', 'g', '1e-3'),
  defineUnit('kilogram', 'Kilograms', 'kg', 1, 'kilos'),
  defineUnit('tonne', 'Tonnes', 't', 1000, 'metric tons'),
  defineUnit('ounce', 'Ounces', 'oz', POUND.div(16)),
  defineUnit('pound', 'Pounds', 'lb', POUND),
  defineUnit('stone', 'Stone', 'st', POUND.mul(14), 'stones'),
  defineUnit('shortTon', 'US (short) tons', 'US ton', POUND.mul(2000)),
  defineUnit('longTon', 'Imperial (long) tons', 'imp ton', POUND.mul(2240)),
  defineUnit('microgram', 'Micrograms', 'µg', '1e-9', 'mcg', 'ug'),
  defineUnit('carat', 'Carats', 'ct', '2e-4'),
  defineUnit('grain', 'Grains', 'gr', GRAIN),
  defineUnit('troyOunce', 'Troy ounces', 'oz t', GRAIN.mul(480), 'ozt'),
];
