import { randomUUID } from 'node:crypto';
import { createEntitledUser } from './calendar/testSupport/connectTestAccount.js';
import { CALLABLES } from './createFunctions.js';
import { createOutgoingMessage } from './mail/testSupport/createOutgoingMessage.js';
import {
  callFunction,
  createUser,
  getOutcome,
  markAccountDeleted,
  readHead,
} from './testSupport/backendClient.js';

const SIGNED_OUT_CALLABLES = [
  'requestSignInCode',
  'verifySignInCode',
  'startProviderSignIn',
  'finishProviderSignIn',
  'getAccountStatus',
  'getLatestVersion',
];
const ACCOUNT_CALLABLES = Object.keys(CALLABLES).filter(
  (name) => !SIGNED_OUT_CALLABLES.includes(name),
);

const email = 'person@example.test';
const digest = 'a'.repeat(64);
const mailTarget = { reference: 'reference', folderId: 'inbox' };
const INVALID_ARGUMENTS = {
  requestSignInCode: [
    {},
    { email: 'person' },
    { email: [email] },
    { email: `${email}, other@example.test` },
    { email: `${email}\r\nBcc: other@example.test` },
    { email: `${'a'.repeat(250)}@example.test` },
  ],
  listSignInMethods: [{ email }],
  linkEmailAddress: [{ email }, { code: '123456' }, { email: 'person', code: '123456' }],
  unlinkSignInMethod: [{}, { method: 'password' }],
  verifySignInCode: [
    { email },
    { email, code: 123456 },
    { email, code: '12345' },
    { email, code: '12345a' },
  ],
  startProviderSignIn: [
    { provider: 'callbackUrl', codeChallenge: digest },
    { provider: 'google', codeChallenge: 'short' },
  ],
  finishProviderSignIn: [{ code: digest }, { code: '../code', codeVerifier: digest }],
  initializeAccount: [
    { profile: { wakeTime: '25:00' } },
    { profile: { focus: null } },
    { profile: { userId: 'other' } },
  ],
  deleteAccount: [{ appleGrant: 'code' }, { appleGrant: { type: 'idToken', value: 'token' } }],
  getAccountStatus: [{}, { uid: '' }, { uid: '../user' }],
  getLatestVersion: [{}, { platform: '../web' }],
  verifyPurchase: [
    {},
    { purchaseToken: '' },
    { purchaseToken: 'a'.repeat(20_001) },
    { purchaseToken: 'token', status: 'active' },
  ],
  refreshEntitlement: [{ expiresAt: 1 }],
  startAccountConnection: [{ provider: 'google' }, { provider: 'icloud', returnUrl: '' }],
  finishAccountConnection: [{}, { code: [digest] }],
  getAdminConsentUrl: [],
  connectPasswordAccount: [
    { provider: 'google', username: email, password: 'password' },
    { provider: 'icloud', username: ' ', password: 'password' },
    { provider: 'icloud', username: email, password: '' },
    { provider: 'icloud', username: email, password: 'a'.repeat(1_001) },
  ],
  connectMailAccount: [
    { address: 'user', password: 'password' },
    { address: email, password: 'password' },
    { address: email, password: 'password', servers: { imapHost: 'imap.example.test' } },
  ],
  subscribeToCalendar: [{}, { url: 'a'.repeat(2_001) }],
  renameAccount: [
    { accountId: 'account', label: ' ' },
    { accountId: 'account', label: 'a'.repeat(101) },
  ],
  disconnectAccount: [{}, { accountId: '../entitlements/current' }],
  listHolidayCountries: [],
  getHolidays: [
    { country: 'de', year: 2027 },
    { country: null, year: 2027 },
    { country: 'DE', year: 2027.5 },
  ],
  syncCalendarAccount: [
    { accountId: '../account' },
    { accountId: 'account', months: ['2027-13'] },
    { accountId: 'account', months: ['2030-01', '2030-02', '2030-03', '2030-04'] },
  ],
  runCalendarCommand: [
    { type: 'move' },
    { commandId: '../command' },
    { target: {} },
    { base: { colour: 1 } },
    { changes: { rule: 'FREQ=DAILY' } },
    { changes: { title: 'a'.repeat(1_001) } },
    {
      changes: { times: { allDay: true, start: '2027-03-10', end: '2027-03-09', timeZone: null } },
    },
  ].map((invalidEntries) => ({
    type: 'update',
    commandId: randomUUID(),
    accountId: 'account',
    calendarId: 'calendar',
    target: { eventId: 'event', recurrenceId: '2027-03-10', instanceId: null, start: '2027-03-10' },
    scope: 'this',
    base: {},
    changes: {},
    ...invalidEntries,
  })),
  readMail: [
    { type: 'raw' },
    { type: 'page', folderId: 'inbox', limit: 1_001 },
    { type: 'changes', folderId: 'inbox', cursor: { url: '/' }, since: 0 },
    { type: 'search', query: 'a'.repeat(201), folderId: null, isUnreadOnly: false },
    { type: 'messages', targets: Array(11).fill(mailTarget), timeZone: 'UTC' },
    { type: 'attachment', target: mailTarget, index: 0, offset: -1 },
  ].map((request) => ({ accountId: 'account', ...request })),
  runMailCommand: [
    { type: 'delete', targets: [mailTarget] },
    { type: 'mark', targets: [], unread: true },
    { type: 'mark', targets: Array(101).fill(mailTarget), unread: true },
    { type: 'move', targets: [mailTarget] },
  ].map((command) => ({ commandId: randomUUID(), accountId: 'account', ...command })),
  sendMail: [
    { commandId: '../command', message: createOutgoingMessage() },
    { message: createOutgoingMessage({ to: [] }) },
    { message: createOutgoingMessage({ cc: [{ name: '', address: `${email}\r\nDATA` }] }) },
    { message: createOutgoingMessage({ text: { path: 'index.js' } }) },
  ].map((command) => ({ commandId: randomUUID(), accountId: 'account', ...command })),
  emptyTrash: [
    [{ collection: 'entitlements', id: 'current', revision: 1 }],
    [{ collection: 'tasks', id: '../task', revision: 1 }],
    [{ collection: 'tasks', id: 'task' }],
    Array(251).fill({ collection: 'tasks', id: 'task', revision: 1 }),
  ].map((versions) => ({ versions })),
  lockNoteImages: [
    [{ id: '../note', imageIds: [] }],
    [{ id: 'note', imageIds: ['../image'] }],
    Array(31).fill({ id: 'note', imageIds: [] }),
  ].map((notes) => ({ notes })),
};

describe.each(ACCOUNT_CALLABLES)('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(callFunction(name, {}))).toBe('unauthenticated');
  });

  test('refuses a malformed ID token', async () => {
    const call = callFunction(name, {}, { Authorization: 'Bearer malformed' });
    await expect(call).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  });

  test('refuses a deleted account whose ID token is still valid', async () => {
    const user = await createUser();
    await markAccountDeleted(user.uid);
    expect(await getOutcome(user.call(name))).toBe('accountDeleted');
    expect(await readHead(user.uid)).toBeUndefined();
  });
});

test.each(Object.keys(CALLABLES))('%s refuses invalid arguments', async (name) => {
  const user = await createEntitledUser();
  for (const data of ['text', 7, { userId: 'other' }, ...INVALID_ARGUMENTS[name]]) {
    expect([data, await getOutcome(user.call(name, data))]).toEqual([data, 'invalidArgument']);
  }
});
