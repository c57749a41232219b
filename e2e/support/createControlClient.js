import { expect } from '@playwright/test';
import { connectStandInAccount } from '../../dev/control/connectStandInAccount.js';
import { connectToEmulators } from '../../dev/control/connectToEmulators.js';
import { signIn } from '../../dev/control/functionsClient.js';
import { callProvider, requestControl } from '../../dev/control/requestControl.js';
import { createActivePlan } from '../../dev/stack/createActivePlan.js';
import { getStackPorts } from '../../dev/stack/environment.js';

/** Creates a client of the control server, whose routes docs/stand-ins.md lists. */
export function createControlClient() {
  const request = (method, path, body) => requestControl(getStackPorts(), method, path, body);
  const listMail = (email) => request('GET', `/mail?to=${encodeURIComponent(email)}`);
  const getBillingPath = (email) => `/billing/${encodeURIComponent(email)}`;
  const readMessageCounts = new Map();

  return {
    listMail,
    /** Waits for a code that no earlier call returned, and returns the newest. */
    async waitForSignInCode(email) {
      let messages;
      await expect
        .poll(async () => (messages = await listMail(email)).length, {
          message: `A sign-in code is sent to ${email}`,
          timeout: 60_000,
        })
        .toBeGreaterThan(readMessageCounts.get(email) ?? 0);
      readMessageCounts.set(email, messages.length);
      return messages[0].code;
    },
    clearSignInLimits: (email) =>
      request('DELETE', `/sign-in-limits?email=${encodeURIComponent(email)}`),
    /** The account has an active plan unless `plan` is given; `plan: null` gives it none. */
    seedAccount: (account) =>
      request('POST', '/accounts', { plan: createActivePlan(), ...account }),
    setClockOffset: (offsetMs) => request('PUT', '/clock', { offsetMs }),
    setBillingMode: (email, mode, { notifyBackend } = {}) =>
      request('PUT', getBillingPath(email), { mode, notifyBackend }),
    getPurchase: (email) => request('GET', `${getBillingPath(email)}/purchase`),
    /** Connects a stand-in's `account` to the user of `userEmail`, and syncs its calendars. */
    async connectAccount(userEmail, account) {
      const { auth } = connectToEmulators(getStackPorts());
      const token = await auth.createCustomToken((await auth.getUserByEmail(userEmail)).uid);
      const user = await signIn('signInWithCustomToken', { token });
      const { accountId, kind } = await connectStandInAccount(getStackPorts(), user, account);
      if (kind !== 'mail') await user.call('syncCalendarAccount', { accountId });
      return accountId;
    },
    callProvider: (provider, methodName, argument) =>
      callProvider(getStackPorts(), provider, methodName, argument),
  };
}
