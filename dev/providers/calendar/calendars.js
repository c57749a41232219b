import { ServiceError } from '@daysheaf/core';

/** Returns the calendar that a driver method's argument names. */
export function getCalendar(accounts, { email, calendarName }) {
  const calendar = accounts.get(email).calendars.find(({ name }) => name === calendarName);
  if (!calendar) throw new ServiceError('notFound', `No calendar has the name ${calendarName}.`);
  return calendar;
}

export function removeCalendar(accounts, reference) {
  const { calendars } = accounts.get(reference.email);
  calendars.splice(calendars.indexOf(getCalendar(accounts, reference)), 1);
}
