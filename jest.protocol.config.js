import { nodeProject } from './jest.config.js';

export default {
  ...nodeProject,
  testMatch: ['**/*.protocol.test.js'],
  testTimeout: 120_000,
};
