import { write } from 'firebase-functions/logger';

/**
 * Logs an error's name, codes and stack frames. Its message is left out, because libraries put
 * addresses and field values there.
 * @param {string} eventName
 * @param {unknown} error
 */
export function logError(eventName, error) {
  const { name, code, reason, responseCode, message = '', stack = '' } = Object(error);
  const stackLines = stack.replace(message, '').split('\n');
  write({
    severity: 'ERROR',
    message: eventName,
    error: {
      name,
      code,
      reason,
      responseCode,
      frames: stackLines.filter((line) => /^ +at /.test(line)),
    },
  });
}
