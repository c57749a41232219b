import { aborted } from 'node:util';

/**
 * Creates a group of running servers. A server has `stop()`, and may have `failure`, a promise that
 * resolves to an error if it exits.
 */
export function createServerGroup() {
  const servers = [];
  return {
    add(server) {
      servers.push(server);
    },
    /** Resolves when `signal` aborts; rejects if a server exits first. */
    async runUntilAborted(signal) {
      const failures = servers.map(({ failure }) => failure).filter(Boolean);
      const error = await Promise.race([aborted(signal, servers), ...failures]);
      if (!signal.aborted) throw error;
    },
    /** Stops every server in reverse order of their start, then rejects with the first error. */
    async stop() {
      const errors = [];
      while (servers.length > 0) {
        try {
          await servers.pop().stop();
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) throw errors[0];
    },
  };
}
