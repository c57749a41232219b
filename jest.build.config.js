import { nodeProject } from './jest.config.js';

if (!process.env.DAYSHEAF_RELEASE_DIRECTORY) {
  throw new Error('DAYSHEAF_RELEASE_DIRECTORY is not set: run "npm run test:build".');
}

export default {
  ...nodeProject,
  testMatch: ['**/*.build.test.js'],
  testTimeout: 120_000,
  // Several files serve the site on the same port.
  maxWorkers: 1,
};
