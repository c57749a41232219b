import { ServiceError } from '@daysheaf/core';
import { fetch } from 'undici';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Default limit of a response body after decompression. */
export const MAX_RESPONSE_BYTES = 25_000_000;

async function readBody(stream, maxByteCount) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new ServiceError('responseTooLarge', `The body exceeds ${maxByteCount} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Sends one request without following redirects. The body is buffered, so that the timeout and the
 * size limit cover it, and reading it from the returned response cannot fail.
 * @param {string | URL} url
 * @param {{method?: string, headers?: object, body?: string | Buffer, timeoutMs?: number,
 *   maxResponseBytes?: number}} init Its `timeoutMs` overrides that of `options`.
 * @param {{authorization?: string, dispatcher?: object, timeoutMs?: number}} options
 *   `authorization` is the only source of that header.
 * @returns {Promise<Response>}
 */
export async function sendRequest(
  url,
  init,
  { authorization, dispatcher, timeoutMs = DEFAULT_TIMEOUT_MS },
) {
  const { method, headers, body, maxResponseBytes = MAX_RESPONSE_BYTES } = init;
  const requestHeaders = new Headers(headers);
  if (authorization) requestHeaders.set('Authorization', authorization);
  else requestHeaders.delete('Authorization');
  try {
    const response = await fetch(url, {
      method,
      headers: [...requestHeaders],
      body,
      dispatcher,
      redirect: 'manual',
      signal: AbortSignal.timeout(init.timeoutMs ?? timeoutMs),
    });
    const responseBody = response.body && (await readBody(response.body, maxResponseBytes));
    const bufferedResponse = new Response(responseBody, {
      status: response.status,
      statusText: response.statusText,
      headers: [...response.headers],
    });
    return Object.defineProperty(bufferedResponse, 'url', { value: response.url });
  } catch (error) {
    throw (
      [error, error.cause].find((candidate) => candidate instanceof ServiceError) ??
      new ServiceError(
        'providerUnavailable',
        `The request failed with ${error.cause?.code ?? error.name}.`,
        { cause: error },
      )
    );
  }
}
