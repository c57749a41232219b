import { IDLE_STOPWATCH, stopwatchSchema } from '@daysheaf/core/stopwatchSchema';
import { defineStoredValue } from '@daysheaf/store';

export const storedStopwatch = defineStoredValue('stopwatch', IDLE_STOPWATCH, stopwatchSchema);
