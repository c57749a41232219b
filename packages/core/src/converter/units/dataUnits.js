import { defineUnit } from './definitions.js';

/** Units of data. The base unit is the bit. */
export const DATA_UNITS = [
  defineUnit('byte', 'Bytes', 'B', 8),
  defineUnit('kilobyte', 'Kilobytes', 'kB', '8e3', 'decimal'),
  defineUnit('megabyte', 'Megabytes', 'MB', '8e6', 'decimal'),
  defineUnit('gigabyte', 'Gigabytes', 'GB', '8e9', 'decimal'),
  defineUnit('terabyte', 'Terabytes', 'TB', '8e12', 'decimal'),
  defineUnit('petabyte', 'Petabytes', 'PB', '8e15', 'decimal'),
  defineUnit('kibibyte', 'Kibibytes', 'KiB', 8 * 2 ** 10, 'binary'),
  defineUnit('mebibyte', 'Mebibytes', 'MiB', 8 * 2 ** 20, 'binary'),
  defineUnit('gibibyte', 'Gibibytes', 'GiB', 8 * 2 ** 30, 'binary'),
  defineUnit('tebibyte', 'Tebibytes', 'TiB', 8 * 2 ** 40, 'binary'),
  defineUnit('pebibyte', 'Pebibytes', 'PiB', 8 * 2 ** 50, 'binary'),
  defineUnit('bit', 'Bits', 'bit', 1, 'b'),
  defineUnit('kilobit', 'Kilobits', 'kbit', '1e3', 'Kb'),
  defineUnit('megabit', 'Megabits', 'Mbit', '1e6', 'Mb'),
  defineUnit('gigabit', 'Gigabits', 'Gbit', '1e9', 'Gb'),
];
