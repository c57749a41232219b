import * as v from 'valibot';
import { FAULT_NAMES } from './faultNames.js';

const faultSchema = v.object({
  email: v.string(),
  fault: v.nullable(v.picklist(FAULT_NAMES)),
  count: v.optional(v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))), 1),
});

/** Creates the fault state of one stand-in: at most one fault per account, kept in memory. */
export function createFaultInjector() {
  const faultsByEmail = new Map();

  /** Returns whether `fault` is set for `email`, and decrements its count if so. */
  function takeFault(email, fault) {
    const entry = faultsByEmail.get(email);
    if (entry?.fault !== fault) return false;
    if (entry.count !== null && --entry.count === 0) faultsByEmail.delete(email);
    return true;
  }

  return {
    takeFault,
    getFault: ({ email }) => ({ fault: faultsByEmail.get(email)?.fault ?? null }),
    setFault(argument) {
      const { email, ...entry } = v.parse(faultSchema, argument);
      faultsByEmail.set(email, entry);
    },
    /**
     * Applies the faults that do not depend on the protocol.
     * @param {object} options
     * @param {string} options.email
     * @param {boolean} options.isWrite Whether the request changes calendar data.
     * @param {import('node:http').ServerResponse} options.response
     * @param {(fault: 'serverError' | 'rateLimit' | 'quota') => void} options.sendFault
     * @returns {boolean} Whether the caller must stop handling the request.
     */
    interceptRequest({ email, isWrite, response, sendFault }) {
      if (isWrite && takeFault(email, 'lostResponse')) response.end = () => response.destroy();
      const fault = ['serverError', 'rateLimit', 'quota'].find((name) => takeFault(email, name));
      if (fault) sendFault(fault);
      return Boolean(fault) || takeFault(email, 'timeout');
    },
  };
}
