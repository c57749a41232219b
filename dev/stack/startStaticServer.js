import { once } from 'node:events';
import express from 'express';
import { LOOPBACK_HOST } from '../ports.js';

const HASHED_FILE_PATTERN = /^\/(_expo|assets)\//;

/**
 * Serves a web export with the routing and cache headers that firebase.json gives the release.
 * @param {{port: number, directory: string}} options
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export async function startStaticServer({ port, directory }) {
  const server = express()
    .get(
      HASHED_FILE_PATTERN,
      express.static(directory, { maxAge: '1y', immutable: true }),
      (request, response) => response.sendStatus(404),
    )
    .use(express.static(directory))
    .use((request, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
