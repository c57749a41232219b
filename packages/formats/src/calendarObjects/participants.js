import ICAL from 'ical.js';
import { parseLine } from '../icalendar/properties.js';
import { formatLine, listValidProperties, setProperty } from './contentLines.js';

/** @typedef {import('../icalendar/readComponents.js').Component} Component */

const RESPONSES = ['accepted', 'tentative', 'declined'];

const normaliseAddress = (address) => address.replace(/^mailto:/i, '').toLowerCase();
const isEmail = (address) => /^[^\s/:]+@[^\s/:]+$/.test(address);

/**
 * Reads an ORGANIZER or ATTENDEE. iCloud names its own users by a principal path, with the address
 * in the EMAIL parameter.
 * @param {import('../icalendar/properties.js').Property} property
 * @param {string[]} ownAddresses
 * @returns {object}
 */
export function readParticipant({ parameters, value }, ownAddresses) {
  const addresses = [value, parameters.email ?? ''].map(normaliseAddress);
  const response = parameters.partstat?.toLowerCase();
  return {
    email: addresses.find(isEmail) ?? '',
    name: parameters.cn ?? '',
    response: RESPONSES.includes(response) ? response : 'needsAction',
    isOrganiser: false,
    isSelf: ownAddresses.some((address) => addresses.includes(normaliseAddress(address))),
  };
}

function readAttendeeLine(line, ownAddresses) {
  const property = parseLine(line);
  return property ? readParticipant(property, ownAddresses) : {};
}

/**
 * @param {Component} component A VEVENT.
 * @param {string[]} ownAddresses
 * @returns {object[]} The organiser, then the guests. Empty without guests.
 */
export function readAttendees(component, ownAddresses) {
  const readAll = (name) =>
    listValidProperties(component, name).map((item) => readParticipant(item, ownAddresses));
  const [organiser] = readAll('ORGANIZER');
  const guests = readAll('ATTENDEE').filter(
    ({ email, isSelf }) => !(email && email === organiser?.email) && !(isSelf && organiser?.isSelf),
  );
  return organiser && guests.length > 0
    ? [{ ...organiser, response: 'accepted', isOrganiser: true }, ...guests]
    : guests;
}

/**
 * Invites and removes guests. With the first guests, the user becomes the organiser.
 * @param {Component} component A VEVENT.
 * @param {{guests: string[], oldGuests: string[]}} change Only the difference is applied, since
 *   each occurrence of a series can have its own guests.
 * @param {string[]} ownAddresses
 */
export function changeGuests(component, { guests, oldGuests }, ownAddresses) {
  const addedGuests = guests.filter((email) => !oldGuests.includes(email));
  const removedGuests = oldGuests.filter((email) => !guests.includes(email));
  const getEmail = (line) => readAttendeeLine(line, ownAddresses).email;
  const lines = (component.lines.get('ATTENDEE') ?? []).filter(
    (line) => !removedGuests.includes(getEmail(line)),
  );
  const emails = lines.map(getEmail);
  function addAttendee(email, parameters) {
    if (emails.includes(email)) return;
    lines.push(formatLine(['attendee', parameters, 'cal-address', `mailto:${email}`]));
  }

  const ownEmail = ownAddresses.map(normaliseAddress).find(isEmail);
  if (ownEmail && addedGuests.length > 0 && readAttendees(component, ownAddresses).length === 0) {
    setProperty(component, ['organizer', {}, 'cal-address', `mailto:${ownEmail}`]);
    addAttendee(ownEmail, { role: 'CHAIR', partstat: 'ACCEPTED' });
  }
  for (const email of addedGuests) addAttendee(email, { partstat: 'NEEDS-ACTION', rsvp: 'TRUE' });
  component.lines.set('ATTENDEE', lines);
}

/**
 * Sets the user's reply to an invitation.
 * @param {Component} component A VEVENT.
 * @param {string} response
 * @param {string[]} ownAddresses
 */
export function setOwnResponse(component, response, ownAddresses) {
  const partstat = RESPONSES.includes(response) ? response.toUpperCase() : 'NEEDS-ACTION';
  const lines = (component.lines.get('ATTENDEE') ?? []).map((line) => {
    if (!readAttendeeLine(line, ownAddresses).isSelf) return line;
    const [name, { rsvp, ...parameters }, ...typedValue] = ICAL.parse.property(line);
    return formatLine([name, { ...parameters, partstat }, ...typedValue]);
  });
  component.lines.set('ATTENDEE', lines);
}
