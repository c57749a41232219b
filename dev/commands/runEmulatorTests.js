import { startBackend } from '../stack/startBackend.js';
import { runCommand } from './runCommand.js';
import { runTool } from './runTool.js';

await runCommand(async ({ servers, signal }) => {
  console.log('Starting the emulators…');
  const { environment } = servers.add(await startBackend({ signal }));
  return runTool(
    ['jest', '--config=jest.emulator.config.js', '--runInBand', ...process.argv.slice(2)],
    { environment, signal },
  );
});
