import { inspectCalendar } from './inspect/inspectCalendar.js';
import { inspectImport } from './inspect/inspectImport.js';
import { inspectMessage } from './inspect/inspectMessage.js';
import { inspectQuickAdd } from './inspect/inspectQuickAdd.js';

const COMMANDS = new Map([
  ['calendar', inspectCalendar],
  ['import', inspectImport],
  ['message', inspectMessage],
  ['quick-add', inspectQuickAdd],
]);

async function runCommand([commandName, ...commandArguments]) {
  const inspect = COMMANDS.get(commandName);
  if (!inspect) throw new Error(`Usage: node dev/inspect.js <${[...COMMANDS.keys()].join('|')}> …`);
  console.log(JSON.stringify(await inspect(commandArguments), null, 2));
}

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.details?.explanation ?? error.message);
  process.exitCode = 1;
});
