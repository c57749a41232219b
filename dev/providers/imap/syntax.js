const TOKEN_PATTERN = /"((?:[^"\\]|\\.)*)"|(\{\d+\+?\})|[()]|(?:\[[^\]]*\]|[^\s()"[])+/g;

/** A tagged NO or BAD reply; `message` starts with that word. */
export class ImapError extends Error {}

function parseTokens(line, literals) {
  const lists = [[]];
  for (const [token, quoted, literal] of line.matchAll(TOKEN_PATTERN)) {
    if (token === '(') lists.push([]);
    else if (token === ')' && lists.length > 1) lists.at(-2).push(lists.pop());
    else lists.at(-1).push(literal ? literals.shift() : (quoted?.replace(/\\(.)/g, '$1') ?? token));
  }
  return lists[0];
}

/**
 * Calls `onCommand` with the tokens of each command on `socket`: strings with one byte per
 * character, and arrays for parentheses.
 */
export function readCommands(socket, onCommand) {
  let input = '';
  let command = { line: '', literals: [] };
  let literalLength = null;

  socket.setEncoding('latin1').on('data', (chunk) => {
    input += chunk;
    while (input.length >= (literalLength ?? 0)) {
      const endIndex = input.indexOf('\r\n', literalLength ?? 0);
      if (endIndex < 0) return;
      if (literalLength !== null) command.literals.push(input.slice(0, literalLength));
      const segment = input.slice(literalLength ?? 0, endIndex);
      const [, length, isUnsynchronised] = /\{(\d+)(\+?)\}$/.exec(segment) ?? [];
      input = input.slice(endIndex + 2);
      command.line += segment;
      literalLength = length ? Number(length) : null;
      if (!length) {
        onCommand(parseTokens(command.line, command.literals));
        command = { line: '', literals: [] };
      } else if (!isUnsynchronised) socket.write('+ Ready\r\n');
    }
  });
}

/** Formats a string with one byte per character as a literal. */
export const formatLiteral = (bytes) => `{${bytes.length}}\r\n${bytes}`;

/** Formats text, a number or a list; anything empty is NIL. */
export function formatValue(value) {
  if (typeof value === 'number') return String(value);
  if (!value?.length) return 'NIL';
  if (Array.isArray(value)) return `(${value.map(formatValue).join(' ')})`;
  if (/[^ -~]/.test(value)) return formatLiteral(Buffer.from(value).toString('latin1'));
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** Creates a test for a set such as `1,4:*`. As `*` is `lastNumber`, `n:*` always includes it. */
export function parseSequenceSet(text, lastNumber) {
  if (!/^(\*|[1-9]\d*)([:,](\*|[1-9]\d*))*$/.test(text))
    throw new ImapError('BAD Invalid sequence set');
  const ranges = text
    .split(',')
    .map((range) => range.split(':').map((bound) => (bound === '*' ? lastNumber : Number(bound))));
  return (number) =>
    ranges.some((bounds) => number >= Math.min(...bounds) && number <= Math.max(...bounds));
}
