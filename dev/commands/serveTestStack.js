import { getOrigin } from '../ports.js';
import { startTestStack } from '../stack/testStack.js';
import { runCommand } from './runCommand.js';

await runCommand(async (command) => {
  const ports = await startTestStack(command);
  console.log(`The test stack is running at ${getOrigin(ports.web)}`);
  console.log('Run tests against it with "npm run test:e2e -- --reuse". Stop it with Ctrl+C.');
  await command.servers.runUntilAborted(command.signal);
});
