import which from 'which';
import { findDovecot } from '../providers/imap/startDovecot.js';
import { CommandError } from '../stack/CommandError.js';
import { runCommand } from './runCommand.js';
import { runTool } from './runTool.js';

await runCommand(async (command) => {
  if (!which.sync('radicale', { nothrow: true })) {
    throw new CommandError('Radicale is not on PATH: install version 3 for the protocol tests.');
  }
  findDovecot();
  return runTool(['jest', '--config=jest.protocol.config.js', ...process.argv.slice(2)], command);
});
