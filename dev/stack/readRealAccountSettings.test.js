import { readRealAccountSettings } from './readRealAccountSettings.js';

const OPT_IN = { DAYSHEAF_REAL_ACCOUNTS: '1' };
const GOOGLE_CLIENT = { DAYSHEAF_GOOGLE_CLIENT_ID: 'id', DAYSHEAF_GOOGLE_CLIENT_SECRET: 'secret' };

test.each([undefined, '', '0', 'false'])(
  'DAYSHEAF_REAL_ACCOUNTS=%s keeps every stand-in',
  (value) => {
    expect(readRealAccountSettings({ ...GOOGLE_CLIENT, DAYSHEAF_REAL_ACCOUNTS: value })).toBeNull();
  },
);

test('the opt-in replaces iCloud, and only the OAuth providers that have a client', () => {
  expect(readRealAccountSettings({ ...OPT_IN, ...GOOGLE_CLIENT })).toEqual({
    icloudUrl: 'https://caldav.icloud.com/',
    icloudMailServers: expect.objectContaining({ imapHost: 'imap.mail.me.com' }),
    google: expect.objectContaining({
      clientId: 'id',
      clientSecret: 'secret',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
    }),
  });
});

test('a client id without its secret names both variables', () => {
  expect(() => readRealAccountSettings({ ...OPT_IN, DAYSHEAF_MICROSOFT_CLIENT_ID: 'id' })).toThrow(
    'Set both DAYSHEAF_MICROSOFT_CLIENT_ID and DAYSHEAF_MICROSOFT_CLIENT_SECRET',
  );
});
