import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { getPorts, LOOPBACK_HOST } from '../ports.js';

const JAVA_17 = `echo 'openjdk version "17.0.9"' >&2`;
const JAVA_8 = `echo 'java version "1.8.0_391"' >&2`;

/** Runs a command whose PATH holds only `programs`, given as shell scripts by name. */
function expectOneLineFailure({ script, programs = {}, environment }, messagePattern) {
  const programDirectory = mkdtempSync(path.join(os.tmpdir(), 'daysheaf-programs-'));
  for (const [name, source] of Object.entries(programs)) {
    writeFileSync(path.join(programDirectory, name), `#!/bin/sh\n${source}`, { mode: 0o755 });
  }
  const { status, stderr } = spawnSync(process.execPath, [`dev/commands/${script}.js`], {
    env: { PATH: programDirectory, ...environment },
    encoding: 'utf8',
  });
  rmSync(programDirectory, { recursive: true });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(messagePattern)]);
  expect(status).toBe(1);
}

test.each([
  [
    'an old Node',
    { script: 'checkNodeVersion', environment: { npm_package_engines_node: '>=100.2' } },
    /install Node 100\.2 or later/,
  ],
  ['missing Java', {}, /^Java 11 or later/],
  ['an old Java', { programs: { java: JAVA_8 } }, /^Java 11 or later/],
  ['a missing Firebase CLI', { programs: { java: JAVA_17 } }, /^The Firebase CLI/],
  ['missing Chromium', { script: 'runBrowserTests' }, /^Chromium was not found/],
  ['missing Radicale', { script: 'runProtocolTests' }, /^Radicale is not on PATH/],
  ['an invalid port offset', { environment: { DAYSHEAF_PORT_OFFSET: '1e3' } }, /not "1e3"/],
])('%s gets a one-line message', (description, options, messagePattern) => {
  expectOneLineFailure({ script: 'startDevelopment', ...options }, messagePattern);
});

test('a busy port gets a one-line message', async () => {
  const server = net.createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();
  expectOneLineFailure(
    {
      script: 'startDevelopment',
      programs: { java: JAVA_17, firebase: '' },
      environment: { DAYSHEAF_PORT_OFFSET: String(port - getPorts().web) },
    },
    new RegExp(`^Port ${port} \\(web\\) is in use`),
  );
  server.close();
});
