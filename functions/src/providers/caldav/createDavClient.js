import { davRequest, DAVNamespace, getDAVAttribute, propfind } from 'tsdav';
import { createStatusError } from '../http/createStatusError.js';
import { retryRateLimited } from '../http/retryRateLimited.js';

// tsdav's higher-level calls are not used: they throw plain errors without the status, and fail a
// whole report for one deleted resource.

const NOT_IMPLEMENTED_STATUS = 501;
const ROOT_END_PATTERN = /<\/([\w.-]+:)?multistatus\s*>|<([\w.-]+:)?multistatus[^<>]*\/>/;

/** Lists the occurrences of an XML element, which tsdav gives as nothing, a value or an array. */
export const listElements = (value) => [value ?? []].flat();

/** Returns the text of an XML element, or an empty string. */
export const getText = (value) =>
  (typeof value === 'string' ? value : (value?._cdata ?? '')).trim();

/** Lists the hrefs inside a property. */
export const listHrefs = (property) => listElements(property?.href).map(getText).filter(Boolean);

/** Converts prefixed element names to the content of a `prop` element. */
export const createProps = (names) => Object.fromEntries(names.map((name) => [name, {}]));

/**
 * Creates the WebDAV requests of one connection. Each throws a `ServiceError` unless it succeeds.
 * `findProperties` and `report` resolve to `{url, entries, syncToken}`, where `url` is the final
 * URL after redirects and an entry is tsdav's `{href, status, props}`.
 */
export function createDavClient(connection) {
  const fetchOrThrow = (url, init) =>
    retryRateLimited(async () => {
      const response = await connection.fetch(url, init);
      if (response.ok) return response;
      const isWrite = ['PUT', 'DELETE'].includes(init?.method);
      const isRefusal =
        response.status === NOT_IMPLEMENTED_STATUS || (response.status === 403 && !isWrite);
      throw createStatusError(response, isRefusal ? 'providerRefused' : undefined);
    });

  async function requestMultistatus(sendRequest) {
    let response;
    const results = await sendRequest(async (url, init) => {
      response = await fetchOrThrow(url, init);
      return response.clone();
    });
    // A maintenance page must not be read as an empty collection, nor must truncated XML, which
    // tsdav accepts.
    const multistatus = results[0]?.raw?.multistatus;
    if (!multistatus || !ROOT_END_PATTERN.test(await response.text())) {
      const reason = response.status === 207 ? 'providerUnavailable' : 'notCalendarServer';
      throw createStatusError(response, reason);
    }
    const entries = results.filter(({ href }) => href);
    return { url: response.url, entries, syncToken: getText(multistatus.syncToken) };
  }

  return {
    fetch: fetchOrThrow,
    findProperties: (url, depth, names) =>
      requestMultistatus((fetch) => propfind({ url, depth, props: createProps(names), fetch })),
    report(url, depth, body) {
      const attributes = getDAVAttribute([DAVNamespace.DAV, DAVNamespace.CALDAV]);
      const init = { method: 'REPORT', headers: { depth }, body, attributes };
      return requestMultistatus((fetch) => davRequest({ url, init, fetch }));
    },
  };
}
