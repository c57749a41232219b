import { LIMITS, MINUTE_MS } from '@daysheaf/config';
import { ItemError } from '../importErrors.js';
import { listProperties, readText } from './properties.js';
import { parseDuration } from './timeValues.js';

/**
 * Reads the lead time of an alarm that shows or sounds at or before its event's start.
 * @param {import('./readComponents.js').Component} component
 * @returns {number | null} Minutes. Null for any other alarm or component, and for a damaged one.
 */
export function readAlertMinutes(component) {
  try {
    const [trigger] = listProperties(component, 'TRIGGER');
    const isAlert =
      component.name === 'VALARM' &&
      /^(DISPLAY|AUDIO|)$/i.test(readText(component, 'ACTION')) &&
      trigger &&
      !/^END$/i.test(trigger.parameters.related);
    if (!isAlert) return null;
    const { nominalMs, exactMs } = parseDuration(trigger.value);
    const minutes = 0 - Math.round((nominalMs + exactMs) / MINUTE_MS);
    return minutes >= 0 && minutes <= LIMITS.eventAlertMinutes ? minutes : null;
  } catch (error) {
    if (error instanceof ItemError) return null;
    throw error;
  }
}

/**
 * @param {import('./readComponents.js').Component} component A VEVENT.
 * @returns {number[]} Its shortest lead times in minutes, in ascending order.
 */
export function readAlerts(component) {
  return [...new Set(component.children.map(readAlertMinutes))]
    .filter((minutes) => minutes !== null)
    .sort((left, right) => left - right)
    .slice(0, LIMITS.eventAlertCount);
}
