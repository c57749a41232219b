import { MemoryProvider } from './memoryProvider.js';

const COUNTRIES = [
  { code: 'DE', name: 'Germany' },
  { code: 'IE', name: 'Ireland' },
];
const HOLIDAYS_BY_COUNTRY = {
  DE: [
    {
      date: '10-03',
      endDate: '10-04',
      name: 'National Holiday',
      localName: 'Tag der Deutschen Einheit',
    },
  ],
  IE: [
    { date: '03-17', endDate: '03-18', name: 'St. Patrick’s Day', localName: 'St. Patrick’s Day' },
  ],
};

/**
 * Creates the in-memory callables of connected accounts and holidays. Every connection succeeds; a
 * test replaces a callable to make it fail.
 * @param {{getNowMs: () => number}} options
 * @returns {Record<string, Function>}
 */
export function createCalendarCallables({ getNowMs }) {
  function connect(account, { accountId, kind = 'calendar', ...fields }) {
    if (!accountId) {
      return { accountId: new MemoryProvider(account, { ...fields, kind, getNowMs }).id, kind };
    }
    account.providers.get(accountId).updateAccount({ kind, status: 'ok', failureReason: null });
    return { accountId, kind };
  }

  const callProvider = (handle) => (data, getCaller) =>
    handle(getCaller().providers.get(data.accountId), data) ?? {};
  let startedConnection;

  return {
    startAccountConnection({ provider, accountId }) {
      startedConnection = { provider, accountId };
      return { authorizationUrl: `https://${provider}.example.test/consent` };
    },
    finishAccountConnection: (data, getCaller) => connect(getCaller(), startedConnection),
    connectPasswordAccount: ({ username, password, ...fields }, getCaller) =>
      connect(getCaller(), {
        ...fields,
        serverUrl: fields.serverUrl ?? null,
        label: username,
        address: username,
      }),
    connectMailAccount: ({ address, servers = null, accountId }, getCaller) =>
      connect(getCaller(), {
        accountId,
        provider: 'imap',
        kind: 'mail',
        label: address,
        address,
        mailServers: servers,
        calendars: [],
      }),
    subscribeToCalendar: (data, getCaller) =>
      connect(getCaller(), {
        provider: 'subscription',
        calendars: [{ name: 'Fixtures', writable: false }],
      }),
    renameAccount: callProvider((provider, { label }) => provider.updateAccount({ label })),
    disconnectAccount: callProvider((provider) => provider.disconnect()),
    syncCalendarAccount: callProvider((provider, { months }) => provider.sync(months)),
    runCalendarCommand: callProvider((provider, command) => provider.runCommand(command)),
    listHolidayCountries: () => ({ countries: COUNTRIES }),
    getHolidays: ({ country, year }) => ({
      holidays: HOLIDAYS_BY_COUNTRY[country].map(({ date, endDate, ...names }) => ({
        ...names,
        date: `${year}-${date}`,
        endDate: `${year}-${endDate}`,
      })),
    }),
  };
}
