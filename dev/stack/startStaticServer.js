import express from 'express';
import { startLoopbackServer } from '../control/startLoopbackServer.js';

const HASHED_FILE_PATTERN = /^\/(_expo|assets)\//;

/**
 * Serves a web export with the routing and cache headers that firebase.json gives the release.
 * @param {{port: number, directory: string}} options
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export function startStaticServer({ port, directory }) {
  const app = express()
    .get(
      HASHED_FILE_PATTERN,
      express.static(directory, { maxAge: '1y', immutable: true }),
      (request, response) => response.sendStatus(404),
    )
    .use(express.static(directory))
    .use((request, response) => response.sendFile('index.html', { root: directory }));
  return startLoopbackServer(app, port);
}
