import { startStack } from '../stack/startStack.js';
import { runCommand } from './runCommand.js';
import { runTool } from './runTool.js';

await runCommand(async (command) => {
  await startStack(command);
  return runTool(
    ['jest', '--config=jest.emulator.config.js', '--runInBand', ...process.argv.slice(2)],
    command,
  );
});
