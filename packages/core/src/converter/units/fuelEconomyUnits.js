import { defineUnit, IMPERIAL_GALLON, MILE, US_GALLON } from './definitions.js';

const MILE_IN_KILOMETRES = MILE.div(1000);

/** Units of fuel economy. The base unit is the kilometre per litre. */
export const FUEL_ECONOMY_UNITS = [
  {
    ...defineUnit('litrePer100Kilometres', 'Litres per 100 km', 'L/100 km', 100, 'L/100km'),
    isReciprocal: true,
  },
  defineUnit('kilometrePerLitre', 'Kilometres per litre', 'km/L', 1, 'kmpl'),
  defineUnit('milePerUsGallon', 'Miles per US gallon', 'US mpg', MILE_IN_KILOMETRES.div(US_GALLON)),
  defineUnit(
    'milePerImperialGallon',
    'Miles per imperial gallon',
    'imp mpg',
    MILE_IN_KILOMETRES.div(IMPERIAL_GALLON),
  ),
];
