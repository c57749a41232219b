import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const readText = (relativePath) => readFileSync(path.join(__dirname, relativePath), 'utf8');

test("the configuration has the app's settings, valid asset paths and the port offset", () => {
  const script = "console.log(JSON.stringify((await import('./app.config.js')).default))";
  const configuration = JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: __dirname,
      env: { DAYSHEAF_PORT_OFFSET: '40' },
    }),
  );
  const { name, scheme } = JSON.parse(readText('../apps/daysheaf/app.json')).expo;
  expect(configuration).toMatchObject({ name, scheme, extra: { portOffset: 40 } });
  const [, { sounds }] = configuration.plugins.find(([name]) => name === 'expo-notifications');
  for (const assetPath of [configuration.icon, ...sounds]) {
    expect(existsSync(path.join(__dirname, assetPath))).toBe(true);
  }
});

// Expo accepts no public directory outside the project, so the template is a copy.
test("public/index.html equals the app's template", () => {
  expect(readText('public/index.html')).toBe(readText('../apps/daysheaf/public/index.html'));
});
