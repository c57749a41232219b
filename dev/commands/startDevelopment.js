import path from 'node:path';
import { getOrigin } from '../ports.js';
import { TEST_LOGIN_EMAIL } from '../sampleData/index.js';
import { getPortOffset } from '../stack/environment.js';
import { getStackPath, ROOT_DIRECTORY } from '../stack/paths.js';
import { readRealAccountSettings } from '../stack/readRealAccountSettings.js';
import { seedTestLogin } from '../stack/seedTestLogin.js';
import { startMetro } from '../stack/startMetro.js';
import { startScheduler } from '../stack/startScheduler.js';
import { startStack } from '../stack/startStack.js';
import { runCommand } from './runCommand.js';

await runCommand(async (command) => {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', `stack-${getPortOffset()}`);
  const realAccountSettings = readRealAccountSettings(process.env);
  if (realAccountSettings)
    console.log('Real accounts are on: the functions can reach public hosts.');
  const ports = await startStack(command, {
    startWebServer: startMetro,
    dataDirectory,
    realAccountSettings,
    watchSources: true,
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  await seedTestLogin(ports);
  command.servers.add(startScheduler());

  console.log(`
Daysheaf is running at ${getOrigin(ports.web)}

Sign up with any address, or sign in as ${TEST_LOGIN_EMAIL} for a sample week and mail.
Sign-in codes appear here and in the page's development panel.
Data: ${path.relative('', dataDirectory)}  Logs: ${path.relative('', getStackPath(''))}  Stop: Ctrl+C
`);
  await command.servers.runUntilAborted(command.signal);
  console.log('\nSaving the data and stopping…');
});
