/** An expected failure of a command. Its message is printed without a stack trace. */
export class CommandError extends Error {
  name = 'CommandError';
}
