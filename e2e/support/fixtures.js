import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { setBackendReachable } from './backendConnection.js';
import { collectPageProblems } from './collectPageProblems.js';
import { createControlClient } from './createControlClient.js';

export { expect };
export { expectAccessible } from './expectAccessible.js';

const SERVER_STATE_TAG = '@server-state';

/** Playwright's `test` with the fixtures that docs/development.md describes. */
export const test = baseTest.extend({
  storageState: ({ baseURL }, use) =>
    use({
      cookies: [],
      origins: [
        { origin: baseURL, localStorage: [{ name: 'daysheaf.devPanel', value: 'hidden' }] },
      ],
    }),

  email: ({}, use) => use(`user-${randomUUID().slice(0, 8)}@example.test`),

  async control({}, use, { tags }) {
    const control = createControlClient();
    if (tags.includes(SERVER_STATE_TAG)) {
      await use(control);
      await control.setClockOffset(0);
      return;
    }
    await use({
      ...control,
      setClockOffset() {
        throw new Error(`A test that calls setClockOffset needs the tag ${SERVER_STATE_TAG}.`);
      },
    });
  },

  seedAccount: ({ control, email }, use) =>
    use((account) => control.seedAccount({ email, ...account })),

  setBackendReachable: ({}, use) => use(setBackendReachable),

  async pageProblems({}, use) {
    const problems = [];
    const allowedPatterns = [];
    await use({
      watch: (context) => collectPageProblems(context, (problem) => problems.push(problem)),
      allow: (pattern) => allowedPatterns.push(pattern),
    });
    const isUnexpected = (problem) => !allowedPatterns.some((pattern) => pattern.test(problem));
    expect(problems.filter(isUnexpected), 'No page reports a problem').toEqual([]);
  },

  async context({ context, pageProblems }, use) {
    pageProblems.watch(context);
    await use(context);
  },

  async openDevice({ browser, pageProblems }, use) {
    const contexts = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      pageProblems.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
