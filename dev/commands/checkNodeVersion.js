// A script of its own, without imports, because an old Node cannot load the other commands.
const minVersion = process.env.npm_package_engines_node.replace('>=', '');

if (process.versions.node.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
  console.error(`Node ${process.versions.node} is too old: install Node ${minVersion} or later.`);
  process.exitCode = 1;
}
