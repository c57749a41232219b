import { STATUS_CODES } from 'node:http';
import { DOMParser } from '@xmldom/xmldom';

export const DAV = 'DAV:';
export const CALDAV = 'urn:ietf:params:xml:ns:caldav';

const NAMESPACES_BY_PROPERTY = {
  'calendar-color': 'http://apple.com/ns/ical/',
  getctag: 'http://calendarserver.org/ns/',
};

const getNamespace = (name) =>
  NAMESPACES_BY_PROPERTY[name] ?? (name.includes('calendar') ? CALDAV : DAV);

/** Formats an element with a default namespace and no prefix, as iCloud does. */
export const formatElement = (name, content = '', namespace = getNamespace(name)) =>
  `<${name} xmlns="${namespace}">${content}</${name}>`;

const formatStatus = (status) => `<status>HTTP/1.1 ${status} ${STATUS_CODES[status]}</status>`;

/** Formats the entry of a resource that has a status in place of properties. */
export const formatStatusEntry = (href, status) =>
  `<response><href>${href}</href>${formatStatus(status)}</response>`;

/** Parses the XML body of a request. `formatEntry` answers with the properties that it names. */
export function parseDavRequest(body) {
  const document = new DOMParser().parseFromString(body || '<empty/>', 'text/xml');
  const findAll = (namespace, name) => Array.from(document.getElementsByTagNameNS(namespace, name));
  const requested = Array.from(findAll(DAV, 'prop')[0]?.childNodes ?? []).filter(
    (node) => node.localName,
  );

  function formatEntry(href, properties) {
    const getStatus = ({ localName, namespaceURI }) =>
      properties[localName] != null && namespaceURI === getNamespace(localName) ? 200 : 404;
    const groups = [200, 404].map((status) => {
      const content = requested
        .filter((node) => getStatus(node) === status)
        .map(({ localName, namespaceURI }) =>
          formatElement(localName, status === 200 ? properties[localName] : '', namespaceURI),
        )
        .join('');
      return content && `<propstat><prop>${content}</prop>${formatStatus(status)}</propstat>`;
    });
    return `<response><href>${href}</href>${groups.join('')}</response>`;
  }

  return { name: document.documentElement.localName, findAll, formatEntry };
}

export function sendMultistatus(response, entries) {
  response
    .status(207)
    .type('text/xml')
    .send(
      `<?xml version="1.0" encoding="UTF-8"?>${formatElement('multistatus', entries.join(''))}`,
    );
}
