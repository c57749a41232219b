import * as v from 'valibot';
import { parseBasicTime } from '../calendar/eventTimes.js';
import { createIntegerSchema } from '../records/fieldSchemas.js';

/** Source of a pattern for `YYYY-MM-DD`. */
export const DATE_PATTERN = '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
/** Source of a pattern for `HH:mm`. */
export const TIME_PATTERN = '([01][0-9]|2[0-3]):[0-5][0-9]';

const DATE_MESSAGE = 'Choose a valid date.';

/** An existing `YYYY-MM-DD` date. */
export const dateSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DATE_PATTERN}$`), DATE_MESSAGE),
  v.check((date) => !Number.isNaN(parseBasicTime(date.replaceAll('-', ''))), DATE_MESSAGE),
);

/** An `HH:mm` wall-clock time. */
export const timeOfDaySchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${TIME_PATTERN}$`), 'Choose a valid time.'),
);

/** Days from 1 (Monday) to 7 (Sunday). */
export const weekdaysSchema = v.pipe(v.array(v.picklist([1, 2, 3, 4, 5, 6, 7])), v.maxLength(7));

/** Epoch milliseconds up to the year 9999, which dates and triggers can represent. */
export const instantSchema = createIntegerSchema(0, Date.UTC(9999, 11, 30), DATE_MESSAGE);
