import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ACCOUNT_RETURN_URL, DAY_MS, HOUR_MS } from '@daysheaf/config';
import * as v from 'valibot';
import { seedAccount } from '../../../../dev/control/seedAccount.js';
import { submitConsent } from '../../../../dev/providers/oauth/submitConsent.js';
import { createActivePlan } from '../../../../dev/stack/createActivePlan.js';
import { handleAccountCallback } from '../../accounts/handleAccountCallback.js';
import { finishAccountConnection, startAccountConnection } from '../../accounts/oauthAccounts.js';
import {
  answerConsent,
  createStandInAccount,
  startConnection,
} from '../../accounts/testSupport/accountClient.js';
import { verifyPurchase } from '../../billing/verifyPurchase.js';
import { runCalendarCommand } from '../../calendar/calendarFunctions.js';
import { syncAccount } from '../../calendar/syncAccount.js';
import {
  connectTestAccount,
  createEntitledUser,
  createMonthEvent,
  dependencies,
} from '../../calendar/testSupport/connectTestAccount.js';
import { sendMail } from '../../mail/mailCallables.js';
import { connectTestMailbox } from '../../mail/testSupport/connectTestMailbox.js';
import { createOutgoingMessage } from '../../mail/testSupport/createOutgoingMessage.js';
import { buildUpdateCommand } from '../../providers/testSupport/commands.js';
import { callControl, firestore, getOutcome, ports } from '../../testSupport/backendClient.js';
import { purgeExpiredRecords } from '../../trash/purgeExpiredRecords.js';
import { initializeAccount } from '../initializeAccount.js';
import { finishDeletion, startDeletion } from './runDeletion.js';
import { clearEmulator, expectOnlyMarker, scanEmulator } from './testSupport/scanEmulator.js';

const shiftClock = (offsetMs) => ({ ...dependencies, clock: { now: () => Date.now() + offsetMs } });
const bindCallable =
  ({ handle, schema }, { uid }, data) =>
  () =>
    handle(dependencies, { uid, data: v.parse(schema, data) });

async function connectCalendar(provider, user) {
  const testAccount = await connectTestAccount(provider, [createMonthEvent('First')], { user });
  return { ...testAccount, ...(await testAccount.sync()) };
}

/** Each prepares an operation for `user`, and resolves to the function that runs it. */
const OPERATIONS = {
  async 'a calendar sync'(user) {
    const { key, renameEvent } = await connectCalendar('google', user);
    await renameEvent('First', 'Second');
    return () => syncAccount(dependencies, key);
  },
  async 'a token refresh'(user) {
    const { key } = await connectCalendar('microsoft', user);
    return () => syncAccount(shiftClock(2 * HOUR_MS), key);
  },
  async 'a calendar command'(user) {
    const { key, calendars, events } = await connectCalendar('caldav', user);
    const ids = { accountId: key.accountId, calendarId: calendars.Work.id };
    const command = buildUpdateCommand(events[0], { title: 'Second' });
    return bindCallable(runCalendarCommand, user, { ...ids, ...command });
  },
  async 'a mail send'(user) {
    const { accountId } = await connectTestMailbox('imap', [], { user });
    const message = createOutgoingMessage();
    return bindCallable(sendMail, user, { commandId: randomUUID(), accountId, message });
  },
  async 'a purge'({ uid, email }) {
    const records = [{ collection: 'tasks', id: 'task', fields: { title: 'Old' }, deletedAt: 1 }];
    await seedAccount({ ports, email, records });
    return () => purgeExpiredRecords(shiftClock(31 * DAY_MS), uid);
  },
  async 'a purchase check'(user) {
    const path = `/billing/${user.email}/purchase`;
    const { purchaseToken } = await callControl('PUT', path, createActivePlan());
    return bindCallable(verifyPurchase, user, { purchaseToken });
  },
  'the start of a connection': (user) =>
    bindCallable(startAccountConnection, user, {
      provider: 'google',
      returnUrl: ACCOUNT_RETURN_URL,
    }),
  async 'an OAuth callback'(user) {
    const { email } = await createStandInAccount('google');
    const { searchParams } = new URL(await submitConsent(await startConnection(user), { email }));
    const request = { method: 'GET', query: Object.fromEntries(searchParams) };
    const response = { set() {}, redirect() {}, status: () => response, send() {} };
    return () => handleAccountCallback(dependencies, request, response);
  },
  async 'the end of a connection'(user) {
    const { email } = await createStandInAccount('google');
    const { connection } = await answerConsent(await startConnection(user), { email });
    return bindCallable(finishAccountConnection, user, { code: connection });
  },
  initializeAccount: (user) => bindCallable(initializeAccount, user, {}),
};

/**
 * Runs an operation once per transaction that it has, each time for a new user. `interrupt` is
 * awaited while the operation is held before that transaction, and `check` after it has ended.
 */
async function holdAtEveryTransaction(prepareOperation, { interrupt, check }) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  for (let transactionNumber = 1; ; transactionNumber += 1) {
    await clearEmulator();
    const user = await createEntitledUser();
    const runOperation = await prepareOperation(user);
    let interruption;
    const spy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (update) => {
      if (spy.mock.calls.length === transactionNumber) {
        spy.mockRestore();
        await (interruption = interrupt(user));
      }
      return runTransaction(update);
    });
    const outcome = await getOutcome(runOperation());
    spy.mockRestore();
    if (!interruption) {
      expect([outcome, transactionNumber > 1]).toEqual(['accepted', true]);
      return;
    }
    await check(user, await interruption);
  }
}

test.each(Object.keys(OPERATIONS))('%s writes nothing once the marker exists', (name) =>
  holdAtEveryTransaction(OPERATIONS[name], {
    interrupt: (user) => startDeletion(dependencies, user).then(scanEmulator),
    async check({ uid }, heldScan) {
      const entries = Object.entries(await scanEmulator());
      expect(
        entries.filter(([path, fields]) => !isDeepStrictEqual(fields, heldScan[path])),
      ).toEqual([]);
      await finishDeletion(dependencies, uid);
      await expectOnlyMarker({}, uid);
    },
  }),
);

test.each(['a calendar sync', 'a calendar command'])(
  '%s that is released after the whole deletion brings nothing back',
  (name) =>
    holdAtEveryTransaction(OPERATIONS[name], {
      async interrupt({ uid, call }) {
        await call('deleteAccount');
        await expectOnlyMarker({}, uid);
      },
      check: ({ uid }) => expectOnlyMarker({}, uid),
    }),
);
