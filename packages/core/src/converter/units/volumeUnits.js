import { CUBIC_INCH, defineUnit, FOOT, IMPERIAL_GALLON, US_GALLON, YARD } from './definitions.js';

const US_FLUID_OUNCE = US_GALLON.div(128);

/** Units of volume. The base unit is the litre. */
export const VOLUME_UNITS = [
  defineUnit('millilitre', 'Millilitres', 'mL', '1e-3'),
  defineUnit('centilitre', 'Centilitres', 'cL', '1e-2'),
  defineUnit('decilitre', 'Decilitres', 'dL', '1e-1'),
  defineUnit('litre', 'Litres', 'L', 1),
  defineUnit('usTeaspoon', 'US teaspoons', 'US tsp', US_FLUID_OUNCE.div(6), 'customary'),
  defineUnit('usTablespoon', 'US tablespoons', 'US tbsp', US_FLUID_OUNCE.div(2), 'customary'),
  defineUnit('usFluidOunce', 'US fluid ounces', 'US fl oz', US_FLUID_OUNCE, 'floz', 'customary'),
  defineUnit('usCup', 'US cups', 'US cup', US_FLUID_OUNCE.mul(8), 'customary'),
  defineUnit('usPint', 'US pints', 'US pt', US_GALLON.div(8), 'liquid'),
  defineUnit('usQuart', 'US quarts', 'US qt', US_GALLON.div(4), 'liquid'),
  defineUnit('usGallon', 'US gallons', 'US gal', US_GALLON, 'liquid'),
  defineUnit(
    'imperialFluidOunce',
    'Imperial fluid ounces',
    'imp fl oz',
    IMPERIAL_GALLON.div(160),
    'floz',
  ),
  defineUnit('imperialPint', 'Imperial pints', 'imp pt', IMPERIAL_GALLON.div(8)),
  defineUnit('imperialQuart', 'Imperial quarts', 'imp qt', IMPERIAL_GALLON.div(4)),
  defineUnit('imperialGallon', 'Imperial gallons', 'imp gal', IMPERIAL_GALLON),
  defineUnit('metricTeaspoon', 'Metric teaspoons (5 mL)', 'tsp', '0.005', 'US legal', 'Australian'),
  defineUnit('metricTablespoon', 'Metric tablespoons (15 mL)', 'tbsp', '0.015', 'US legal'),
  defineUnit('australianTablespoon', 'Australian tablespoons (20 mL)', 'AU tbsp', '0.02'),
  defineUnit('usLegalCup', 'US legal cups (240 mL)', 'legal cup', '0.24'),
  defineUnit('metricCup', 'Metric cups (250 mL)', 'metric cup', '0.25', 'Australian'),
  defineUnit('cubicCentimetre', 'Cubic centimetres', 'cm³', '1e-3', 'cc'),
  defineUnit('cubicMetre', 'Cubic metres', 'm³', 1000),
  defineUnit('cubicInch', 'Cubic inches', 'in³', CUBIC_INCH, 'cu in'),
  defineUnit('cubicFoot', 'Cubic feet', 'ft³', FOOT.pow(3).mul(1000), 'cubic foot', 'cu ft'),
  defineUnit('cubicYard', 'Cubic yards', 'yd³', YARD.pow(3).mul(1000), 'cu yd'),
  defineUnit('oilBarrel', 'Oil barrels', 'bbl', US_GALLON.mul(42)),
];
