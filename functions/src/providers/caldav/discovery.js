import { ServiceError } from '@daysheaf/core';
import { parseColour } from '../http/providerValues.js';
import { getText, listElements, listHrefs } from './createDavClient.js';
import { getCollectionPath } from './hrefs.js';

const CALENDAR_PROPERTIES = [
  'd:resourcetype',
  'd:displayname',
  'd:current-user-privilege-set',
  'c:supported-calendar-component-set',
  'c:schedule-default-calendar-URL',
  'ca:calendar-color',
];
const PRINCIPAL_PROPERTIES = ['c:calendar-home-set', 'c:calendar-user-address-set'];
const WRITE_PRIVILEGES = ['all', 'write', 'writeContent'];
const WRONG_URL_REASONS = ['notFound', 'providerRefused', 'notCalendarServer'];

function isEventCalendar({ props }) {
  const components = listElements(props.supportedCalendarComponentSet?.comp);
  const hasEvents = components.some(({ _attributes }) => /^VEVENT$/i.test(_attributes?.name));
  return Boolean(props.resourcetype?.calendar) && (hasEvents || components.length === 0);
}

// A server that states no privileges decides at the write.
function isWritable({ currentUserPrivilegeSet }) {
  const privileges = listElements(currentUserPrivilegeSet?.privilege).flatMap(Object.keys);
  return !currentUserPrivilegeSet || privileges.some((name) => WRITE_PRIVILEGES.includes(name));
}

async function probeUrl(client, startUrl, names) {
  try {
    const { url, entries } = await client.findProperties(startUrl, '0', names);
    return { href: url, props: entries[0]?.props ?? {} };
  } catch (error) {
    if (!WRONG_URL_REASONS.includes(error.reason)) throw error;
    return { href: startUrl, props: {} };
  }
}

async function discoverFrom(client, startUrl) {
  const names = ['d:current-user-principal', ...CALENDAR_PROPERTIES];
  const start = await probeUrl(client, startUrl, names);
  const [principalHref] = listHrefs(start.props.currentUserPrincipal);
  const principal = principalHref
    ? await probeUrl(client, new URL(principalHref, start.href).href, PRINCIPAL_PROPERTIES)
    : start;
  const { calendarHomeSet, calendarUserAddressSet } = principal.props;
  const homeUrls = listHrefs(calendarHomeSet).map((href) => new URL(href, principal.href).href);
  // A shared calendar whose URL was typed can lie outside the user's home.
  const typedCalendars = [start].filter(isEventCalendar);
  if (homeUrls.length + typedCalendars.length === 0) return null;
  const { origin } = new URL(homeUrls[0] ?? start.href);
  return { origin, homeUrls, typedCalendars, addresses: listHrefs(calendarUserAddressSet) };
}

/**
 * Finds the user's calendar homes and addresses from any URL of their server (RFC 6764).
 * @returns {Promise<{origin: string, addresses: string[]}>} `origin` serves the calendars.
 * @throws {ServiceError} With reason `notCalendarServer`, or that of a failed request.
 */
export async function discoverAccount(client, serverUrl) {
  const typedPaths = new URL(serverUrl).pathname === '/' ? [] : [serverUrl];
  for (const path of [...typedPaths, '/.well-known/caldav', '/']) {
    const account = await discoverFrom(client, new URL(path, serverUrl).href);
    if (account) return account;
  }
  throw new ServiceError('notCalendarServer', 'The server names no calendar-home-set');
}

/** Lists the calendars of a discovered account that hold events. Their id is their path. */
export async function listCalendars(client, { origin, homeUrls, typedCalendars }) {
  const homes = await Promise.all(
    homeUrls.map((url) => client.findProperties(url, '1', CALENDAR_PROPERTIES)),
  );
  const entries = [...homes.flatMap((home) => home.entries), ...typedCalendars];
  const propsByPath = new Map(
    entries
      .filter(isEventCalendar)
      .map(({ href, props }) => [getCollectionPath(href, origin), props]),
  );
  const defaultPaths = entries
    .flatMap(({ props }) => listHrefs(props.scheduleDefaultCalendarURL))
    .map((href) => getCollectionPath(href, origin));
  const primaryPath = [...defaultPaths, ...propsByPath.keys()].find(
    (path) => propsByPath.has(path) && isWritable(propsByPath.get(path)),
  );
  return [...propsByPath].map(([path, props]) => ({
    externalId: path,
    name: getText(props.displayname) || 'Calendar',
    colour: parseColour(getText(props.calendarColor).slice(0, '#RRGGBB'.length)),
    writable: isWritable(props),
    isPrimary: path === primaryPath,
  }));
}
