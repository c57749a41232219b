/**
 * Creates a group of running servers that stop in reverse order of their start.
 * `stop` reaches every server even if one fails, and then rejects with the first error.
 * @returns {{add: <Server>(server: Server) => Server, stop: () => Promise<void>}}
 */
export function createServerGroup() {
  const servers = [];
  return {
    add(server) {
      servers.push(server);
      return server;
    },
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
