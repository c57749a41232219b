import { AREA_UNITS } from './units/areaUnits.js';
import { DATA_UNITS } from './units/dataUnits.js';
import { ENERGY_UNITS } from './units/energyUnits.js';
import { FUEL_ECONOMY_UNITS } from './units/fuelEconomyUnits.js';
import { LENGTH_UNITS } from './units/lengthUnits.js';
import { MASS_UNITS } from './units/massUnits.js';
import { PRESSURE_UNITS } from './units/pressureUnits.js';
import { SPEED_UNITS } from './units/speedUnits.js';
import { TEMPERATURE_UNITS } from './units/temperatureUnits.js';
import { TIME_UNITS } from './units/timeUnits.js';
import { VOLUME_UNITS } from './units/volumeUnits.js';

/** @typedef {import('./units/definitions.js').Unit & {categoryId: string}} Unit */

/**
 * @typedef {object} Category
 * @property {string} id
 * @property {string} title
 * @property {Unit[]} units
 * @property {{from: string, to: string}} defaultPair Unit ids.
 * @property {string[]} aliases Search terms that match all its units.
 */

const defineCategory = (id, title, units, [from, to], ...aliases) => ({
  id,
  title,
  units: units.map((unit) => ({ ...unit, categoryId: id })),
  defaultPair: { from, to },
  aliases,
});

/** @type {Category[]} In display order. */
export const CATEGORIES = [
  defineCategory('length', 'Length', LENGTH_UNITS, ['kilometre', 'mile'], 'distance', 'height'),
  defineCategory('mass', 'Mass', MASS_UNITS, ['kilogram', 'pound'], 'weight'),
  defineCategory('temperature', 'Temperature', TEMPERATURE_UNITS, ['celsius', 'fahrenheit']),
  defineCategory('volume', 'Volume', VOLUME_UNITS, ['usCup', 'millilitre'], 'cooking'),
  defineCategory('area', 'Area', AREA_UNITS, ['squareMetre', 'squareFoot']),
  defineCategory('speed', 'Speed', SPEED_UNITS, ['kilometrePerHour', 'milePerHour']),
  defineCategory('time', 'Time', TIME_UNITS, ['hour', 'minute'], 'duration'),
  defineCategory('data', 'Data', DATA_UNITS, ['gigabyte', 'megabyte'], 'storage'),
  defineCategory('energy', 'Energy', ENERGY_UNITS, ['kilocalorie', 'kilojoule']),
  defineCategory('pressure', 'Pressure', PRESSURE_UNITS, ['bar', 'psi']),
  defineCategory(
    'fuelEconomy',
    'Fuel economy',
    FUEL_ECONOMY_UNITS,
    ['milePerUsGallon', 'litrePer100Kilometres'],
    'consumption',
    'mileage',
  ),
];

/** @type {(categoryId: string) => Category} The first category if `categoryId` is unknown. */
export const getCategory = (categoryId) =>
  CATEGORIES.find(({ id }) => id === categoryId) ?? CATEGORIES[0];
