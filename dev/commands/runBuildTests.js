import { buildRelease } from '../../scripts/build/buildRelease.js';
import { assertPortsFree } from '../stack/assertPortsFree.js';
import { getChromiumLaunchOptions } from '../stack/chromium.js';
import { getStackPorts } from '../stack/environment.js';
import { getReleaseEnvironment } from '../stack/getReleaseEnvironment.js';
import { getStackPath } from '../stack/paths.js';
import { runCommand } from './runCommand.js';
import { runTool } from './runTool.js';

await runCommand(async ({ signal }) => {
  // A missing browser or a busy port fails before the build starts.
  getChromiumLaunchOptions();
  const ports = getStackPorts();
  await assertPortsFree({ web: ports.web });

  const releaseDirectory = getStackPath('release');
  await buildRelease({ releaseDirectory, environment: getReleaseEnvironment(ports), signal });
  return runTool(['jest', '--config=jest.build.config.js', ...process.argv.slice(2)], {
    environment: { DAYSHEAF_RELEASE_DIRECTORY: releaseDirectory },
    signal,
  });
});
