/** The faults that `setFault` accepts; docs/stand-ins.md describes them. */
export const FAULT_NAMES = [
  'serverError',
  'timeout',
  'rateLimit',
  'quota',
  'expiredAccessToken',
  'expiredCursor',
  'lostResponse',
  'concurrentChange',
];
