import { createRequire } from 'node:module';

const NATIVE_ESM_PACKAGES =
  '(jest-)?(@?expo|@?react-native|@react-navigation)|standard-navigation|immer|react-redux|@reduxjs|@noble|@10play|@shopify/flash-list|@?firebase|color';

/** Settings of tests that run in plain Node. */
export const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@noble|p-limit|yocto-queue|lowdb|steno|@exodus)'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/', '<rootDir>/.data/'],
  // Jest matches this path with chrono-node's "./*/*" export, which Node and Metro skip.
  moduleNameMapper: {
    '^chrono-node/en$': createRequire(import.meta.url).resolve('chrono-node/en'),
  },
};

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.native.test.js'],
  setupFiles: ['<rootDir>/test/setupNative.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${NATIVE_ESM_PACKAGES}|@exodus)`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  moduleNameMapper: nodeProject.moduleNameMapper,
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '\\.(native|emulator|build|protocol)\\.test\\.js$',
      ],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
