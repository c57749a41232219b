import * as v from 'valibot';
import { FAULT_NAMES } from './faultNames.js';

const faultSchema = v.object({
  email: v.string(),
  fault: v.nullable(v.picklist(FAULT_NAMES)),
  service: v.optional(v.picklist(['calendar', 'mail', 'send'])),
  count: v.optional(v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))), 1),
});

/**
 * Creates the fault state of one stand-in: at most one fault per account and service, in memory.
 * @param {'calendar' | 'mail'} [defaultService]
 */
export function createFaultInjector(defaultService = 'calendar') {
  const faultsByKey = new Map();
  const getKey = (email, service = defaultService) => `${service} ${email}`;

  /** Returns whether `fault` is set for `email` and `service`, and decrements its count if so. */
  function takeFault(email, fault, service) {
    const key = getKey(email, service);
    const entry = faultsByKey.get(key);
    if (entry?.fault !== fault) return false;
    if (entry.count !== null && --entry.count === 0) faultsByKey.delete(key);
    return true;
  }

  return {
    takeFault,
    getFault: ({ email, service }) => ({
      fault: faultsByKey.get(getKey(email, service))?.fault ?? null,
    }),
    setFault(argument) {
      const { email, service, ...entry } = v.parse(faultSchema, argument);
      faultsByKey.set(getKey(email, service), entry);
    },
    /**
     * Applies the faults that do not depend on the protocol.
     * @param {object} options
     * @param {string} options.email
     * @param {string} [options.service]
     * @param {boolean} options.isWrite Whether the request changes data.
     * @param {import('node:http').ServerResponse} options.response
     * @param {(fault: 'serverError' | 'rateLimit' | 'quota') => void} options.sendFault
     * @returns {boolean} Whether the caller must stop handling the request.
     */
    interceptRequest({ email, service, isWrite, response, sendFault }) {
      const take = (fault) => takeFault(email, fault, service);
      if (isWrite && take('lostResponse')) response.end = () => response.destroy();
      const fault = ['serverError', 'rateLimit', 'quota'].find(take);
      if (fault) sendFault(fault);
      return Boolean(fault) || take('timeout');
    },
  };
}
