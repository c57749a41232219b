import { LIMITS } from '@daysheaf/config';
import { truncateText } from '@daysheaf/formats/truncateText';

/** Returns `text` with at most `maxLength` code points. A shortened text ends in an ellipsis. */
export function shortenText(text, maxLength) {
  return truncateText(text, maxLength) === text ? text : `${truncateText(text, maxLength - 1)}…`;
}

/** Returns an event, or its fields, with the texts that devices receive. */
export function shortenEventTexts(event) {
  return {
    ...event,
    title: shortenText(event.title, LIMITS.eventTitleLength),
    location: shortenText(event.location, LIMITS.eventLocationLength),
    notes: shortenText(event.notes, LIMITS.eventNotesLength),
  };
}
