import { createRequire } from 'node:module';
import path from 'node:path';
import { getPortOffset } from './stack/environment.js';

const APP_DIRECTORY = '../apps/daysheaf';

const appConfiguration = createRequire(import.meta.url)(`${APP_DIRECTORY}/app.json`).expo;
const rebasePath = (key, value) =>
  typeof value === 'string' && /^\.\.?\//.test(value)
    ? path.posix.join(APP_DIRECTORY, value)
    : value;
const { extra, ...configuration } = JSON.parse(JSON.stringify(appConfiguration), rebasePath);

export default { ...configuration, extra: { ...extra, portOffset: getPortOffset() } };
