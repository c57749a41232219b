import { parseBasicTime } from '@daysheaf/core';
import { findObject, getObjectProperties, getSyncToken, listObjects } from './calendarState.js';
import { CALDAV, DAV, formatElement, formatStatusEntry, sendMultistatus } from './davXml.js';
import { listObjectInstances } from './listObjectInstances.js';

// Small limits, so that clients meet truncated replies.
const MAX_SYNC_ENTRY_COUNT = 20;
const MAX_MULTIGET_ENTRY_COUNT = 50;

/** Answers a REPORT on the calendar at `path`. */
export function handleReport({ calendar, path, davRequest, takeFault }, response) {
  const { name: reportName, findAll, formatEntry } = davRequest;
  const formatObject = (object) =>
    object.text === null
      ? formatStatusEntry(path + encodeURIComponent(object.name), 404)
      : formatEntry(path + encodeURI(object.name), getObjectProperties(object));
  const refuse = (condition) =>
    response
      .status(403)
      .type('text/xml')
      .send(formatElement('error', formatElement(condition)));

  if (reportName === 'calendar-multiget') {
    const entries = findAll(DAV, 'href')
      .slice(0, MAX_MULTIGET_ENTRY_COUNT)
      .map(({ textContent }) => decodeURIComponent(textContent.split('/').at(-1)))
      .map((name) => formatObject(findObject(calendar, name) ?? { name, text: null }));
    return sendMultistatus(response, entries);
  }

  // iCloud lists the collection itself among the results.
  const ownEntry = formatEntry(path, { getetag: `"${calendar.revision}"` });
  if (reportName === 'calendar-query') {
    if (findAll(CALDAV, 'prop-filter').length > 0) return response.sendStatus(412);
    const [timeRange] = findAll(CALDAV, 'time-range');
    const range = timeRange && {
      fromMs: parseBasicTime(timeRange.getAttribute('start')),
      toMs: parseBasicTime(timeRange.getAttribute('end')),
    };
    const matches = listObjects(calendar).filter(
      ({ text }) => !range || listObjectInstances(text, range)?.length !== 0,
    );
    return sendMultistatus(response, [ownEntry, ...matches.map(formatObject)]);
  }

  if (reportName !== 'sync-collection') return refuse('supported-report');
  const token = findAll(DAV, 'sync-token')[0].textContent;
  const revision = Number(token.split(':').at(-1));
  if (token && (takeFault('expiredCursor') || token !== getSyncToken({ ...calendar, revision }))) {
    return refuse('valid-sync-token');
  }
  const changes = token
    ? calendar.objects.filter((object) => object.revision > revision)
    : listObjects(calendar);
  const page = changes.slice(0, MAX_SYNC_ENTRY_COUNT);
  const isTruncated = page.length < changes.length;
  const nextRevision = isTruncated ? page.at(-1).revision : calendar.revision;
  return sendMultistatus(response, [
    isTruncated ? formatStatusEntry(path, 507) : ownEntry,
    ...page.map(formatObject),
    formatElement('sync-token', getSyncToken({ ...calendar, revision: nextRevision })),
  ]);
}
