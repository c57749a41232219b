import { ServiceError } from '@daysheaf/core';
import pLimit from 'p-limit';
import { retryRateLimited } from './retryRateLimited.js';

// Microsoft Graph's limit per app and mailbox.
const MAX_CONCURRENT_REQUEST_COUNT = 4;
const MAX_PAGE_COUNT = 400;

/** Creates the limiter of one mailbox's concurrent requests. */
export const createRequestLimiter = () => pLimit(MAX_CONCURRENT_REQUEST_COUNT);

/** Resolves to null where `promise` rejects with a `ServiceError` that has one of `reasons`. */
export async function ignoreReasons(reasons, promise) {
  try {
    return await promise;
  } catch (error) {
    if (reasons.includes(error.reason)) return null;
    throw error;
  }
}

async function readJsonBody(response) {
  const body = await response.json().catch(() => null);
  if (body === null && ![202, 204].includes(response.status)) {
    throw new ServiceError('providerUnavailable', 'The response body is not JSON.');
  }
  return body;
}

/**
 * Creates a client of a provider's JSON API.
 * @param {{baseUrl: string, fetch: Function, limitConcurrency?: Function}} connection
 *   `limitConcurrency` is a limiter that the client shares with others.
 * @param {object} dialect
 * @param {Record<string, string>} [dialect.headers] Sent with every request.
 * @param {(response: Response, error: object) => ServiceError} dialect.createError `error` is that
 *   member of the response's body, or empty.
 * @param {(page: object, url: URL) => {items: object[], nextUrl?: string | URL}} dialect.readPage
 */
export function createJsonClient(connection, dialect) {
  const { limitConcurrency = createRequestLimiter() } = connection;

  // `target` is a path below `baseUrl`, or a link from a response.
  function createUrl(target, query = {}) {
    const url = new URL(URL.canParse(target) ? target : connection.baseUrl + target);
    if (url.origin !== new URL(connection.baseUrl).origin) {
      throw new ServiceError('providerRefused', 'A link is outside the origin of baseUrl.');
    }
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    return url;
  }

  async function fetchResponse(url, init) {
    const response = await connection.fetch(url.href, init);
    if (response.ok) return response;
    const body = await response.json().catch(() => null);
    throw dialect.createError(response, body?.error ?? {});
  }

  // A Buffer is sent as it is, with the Content-Type in `headers`. Any other `body` is sent as JSON.
  async function sendRequest(method, target, options = {}) {
    const { query, body, etag, headers, readBody = readJsonBody } = options;
    const url = createUrl(target, query);
    const init = {
      method,
      body: Buffer.isBuffer(body) ? body : body && JSON.stringify(body),
      headers: {
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
        ...dialect.headers,
        ...headers,
        ...(etag && { 'If-Match': etag }),
      },
      timeoutMs: options.timeoutMs,
      maxResponseBytes: options.maxResponseBytes,
    };
    return readBody(await limitConcurrency(() => retryRateLimited(() => fetchResponse(url, init))));
  }

  // A page can be empty and still have a successor. `hasEnough` ends the listing early.
  async function listItems(target, { query, headers, hasEnough } = {}) {
    const allItems = [];
    let url = createUrl(target, query);
    for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
      const page = await sendRequest('GET', url, { headers });
      const { items, nextUrl } = dialect.readPage(page, url);
      allItems.push(...items);
      if (!nextUrl || hasEnough?.(allItems)) return { items: allItems, lastPage: page };
      url = nextUrl;
    }
    throw new ServiceError('responseTooLarge', `The listing exceeds ${MAX_PAGE_COUNT} pages.`);
  }

  return { sendRequest, listItems };
}
