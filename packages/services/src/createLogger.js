/**
 * @callback LogMethod
 * @param {string} eventName A constant, such as `syncFailed`.
 * @param {unknown} [error]
 * @param {Record<string, unknown>} [fields]
 * @returns {void}
 */

/** @typedef {{info: LogMethod, warn: LogMethod, error: LogMethod}} Logger */

const IDENTIFIER_FIELDS = ['collection', 'functionName', 'provider', 'reason', 'toolId'];
const IDENTIFIER_PATTERN = /^[a-z][\w/.-]{0,63}$/i;
const SOURCE_LOCATION_PATTERN = /[\w.-]+\.(?:js|bundle|jsbundle)(?:\?[^\s:]*)?:\d+:\d+/g;
const MAX_FRAME_COUNT = 10;
const MAX_CAUSE_DEPTH = 3;

const isIdentifier = (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

const isSafeField = ([name, value]) =>
  typeof value === 'number' ||
  typeof value === 'boolean' ||
  (IDENTIFIER_FIELDS.includes(name) && isIdentifier(value));

// The message is omitted, also from the stack: parsers and validators quote their input in it.
function describeError({ name, reason, code, message, stack = '', cause }, depth = 0) {
  const frames = String(stack).replace(message, '').match(SOURCE_LOCATION_PATTERN) ?? [];
  return {
    ...Object.fromEntries(
      Object.entries({ name, reason, code }).filter(([, value]) => isIdentifier(value)),
    ),
    frames: frames.slice(0, MAX_FRAME_COUNT),
    cause: cause && depth < MAX_CAUSE_DEPTH ? describeError(cause, depth + 1) : undefined,
  };
}

/**
 * Creates a logger that records no user content. Of an error it keeps the name, reason, code and
 * source locations; of `fields`, the numbers, the booleans and a few named identifiers.
 * @param {Pick<Console, 'info' | 'warn' | 'error'>} output Receives one line of JSON per event.
 * @returns {Logger}
 */
export function createLogger(output) {
  const createMethod = (level) => (eventName, error, fields) =>
    output[level](
      JSON.stringify({
        event: eventName,
        ...Object.fromEntries(Object.entries(fields ?? {}).filter(isSafeField)),
        error: error ? describeError(error) : undefined,
      }),
    );
  return { info: createMethod('info'), warn: createMethod('warn'), error: createMethod('error') };
}
