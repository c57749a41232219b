import { CATEGORIES } from '../categories.js';

/** Every unit by its id. */
export const UNITS = Object.fromEntries(
  CATEGORIES.flatMap(({ units }) => units.map((unit) => [unit.id, unit])),
);
