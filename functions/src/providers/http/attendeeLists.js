/**
 * Completes an event's attendees with its organiser, whom the providers can leave out.
 * @param {object[]} attendees
 * @param {{email?: string, name?: string, isSelf: boolean}} organiser
 * @returns {object[]} Empty when the event has no guests.
 */
export function addOrganiser(attendees, { email, name, isSelf }) {
  if (attendees.every(({ isOrganiser }) => isOrganiser)) return [];
  if (!email || attendees.some(({ isOrganiser }) => isOrganiser)) return attendees;
  return [{ email, name, response: 'accepted', isOrganiser: true, isSelf }, ...attendees];
}

/**
 * Applies a guest list to a provider's attendees. Those who stay keep their replies and roles.
 * @param {object[]} attendees In the provider's format.
 * @param {string[]} guests Lower-case addresses.
 * @param {object} format
 * @param {(attendee: object) => {email: string, isSelf: boolean}} format.readAttendee
 * @param {(email: string) => object} format.createAttendee
 * @returns {object[]}
 */
export function applyGuests(attendees, guests, { readAttendee, createAttendee }) {
  const isKept = ({ email, isSelf }) => isSelf || guests.includes(email);
  const keptAttendees = attendees.filter((attendee) => isKept(readAttendee(attendee)));
  const keptEmails = keptAttendees.map((attendee) => readAttendee(attendee).email);
  const newEmails = guests.filter((email) => !keptEmails.includes(email));
  return [...keptAttendees, ...newEmails.map(createAttendee)];
}
