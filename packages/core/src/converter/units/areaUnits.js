import { defineUnit, FOOT, INCH, MILE, YARD } from './definitions.js';

/** Units of area. The base unit is the square metre. */
export const AREA_UNITS = [
  defineUnit('squareMillimetre', 'Square millimetres', 'mm²', '1e-6', 'sq mm'),
  defineUnit('squareCentimetre', 'Square centimetres', 'cm²', '1e-4', 'sq cm'),
  defineUnit('squareMetre', 'Square metres', 'm²', 1, 'sq m', 'sqm'),
  defineUnit('hectare', 'Hectares', 'ha', '1e4'),
  defineUnit('squareKilometre', 'Square kilometres', 'km²', '1e6', 'sq km'),
  defineUnit('squareInch', 'Square inches', 'in²', INCH.pow(2), 'sq in'),
  defineUnit('squareFoot', 'Square feet', 'ft²', FOOT.pow(2), 'square foot', 'sq ft', 'sqft'),
  defineUnit('squareYard', 'Square yards', 'yd²', YARD.pow(2), 'sq yd'),
  defineUnit('acre', 'Acres', 'ac', FOOT.pow(2).mul(43_560)),
  defineUnit('squareMile', 'Square miles', 'mi²', MILE.pow(2), 'sq mi'),
];
