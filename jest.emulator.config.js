import { nodeProject } from './jest.config.js';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set: run "npm run test:emulator".');
}

export default {
  ...nodeProject,
  testMatch: ['**/*.emulator.test.js'],
  testTimeout: 120_000,
};
