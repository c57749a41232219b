import { ServiceError } from '@daysheaf/core';
import { getOrigin } from '../ports.js';

/**
 * Calls a route of the control server.
 * @param {Record<string, number>} ports
 * @param {string} method
 * @param {string} path
 * @param {object} [body]
 * @returns {Promise<unknown>} The reply's JSON. An error status rejects with the reply's `reason`.
 */
export async function requestControl(ports, method, path, body) {
  const response = await fetch(`${getOrigin(ports.control)}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const reply = await response.json();
  if (response.ok) return reply;
  throw new ServiceError(reply.reason, `${method} ${path}: ${reply.message}`);
}

/**
 * Calls a driver method of a provider stand-in; docs/stand-ins.md lists them.
 * @param {Record<string, number>} ports
 * @param {'google' | 'microsoft' | 'caldav'} provider
 * @param {string} methodName
 * @param {{email: string}} argument
 */
export const callProvider = (ports, provider, methodName, argument) =>
  requestControl(ports, 'POST', `/providers/${provider}/${methodName}`, argument);
