import { execa } from 'execa';
import { requestControl } from '../control/requestControl.js';
import { getChromiumLaunchOptions } from '../stack/chromium.js';
import { CommandError } from '../stack/CommandError.js';
import { getStackPorts } from '../stack/environment.js';
import { ROOT_DIRECTORY } from '../stack/paths.js';
import { loadRealAccountSettings } from '../stack/realAccountFile.js';
import { exportTestApp, startTestStack } from '../stack/testStack.js';
import { runCommand } from './runCommand.js';
import { runTool } from './runTool.js';

const REUSE_FLAG = '--reuse';
const SKIP_EXPORT_FLAG = '--skip-export';
const PASS_NAMES = ['parallel', 'server-state'];

const commandArguments = process.argv.slice(2);
const playwrightCommand = [
  'playwright',
  'test',
  ...commandArguments.filter((argument) => ![REUSE_FLAG, SKIP_EXPORT_FLAG].includes(argument)),
];

async function reuseTestStack({ signal }) {
  await requestControl(getStackPorts(), 'GET', '/clock').catch(() => {
    throw new CommandError(`${REUSE_FLAG} needs a running stack: start "npm run test:stack".`);
  });
  if (loadRealAccountSettings()) {
    throw new CommandError(`${REUSE_FLAG} cannot use a stack that has real accounts turned on.`);
  }
  if (!commandArguments.includes(SKIP_EXPORT_FLAG)) await exportTestApp(signal);
}

await runCommand(async (command) => {
  // A missing browser, or a filter that selects no test, fails before the stack starts.
  getChromiumLaunchOptions();
  await execa({ cwd: ROOT_DIRECTORY, preferLocal: true })`${playwrightCommand} --list`;

  await (commandArguments.includes(REUSE_FLAG) ? reuseTestStack : startTestStack)(command);
  let exitCode = 0;
  for (const passName of PASS_NAMES) {
    const passExitCode = await runTool([...playwrightCommand, '--pass-with-no-tests'], {
      environment: { DAYSHEAF_E2E_PASS: passName },
      signal: command.signal,
    });
    exitCode ||= passExitCode;
  }
  return exitCode;
});
