import { DateTime } from 'luxon';
import { chooseMenuItem, expect, getButton, getTextbox, test as appTest } from './app.js';

const TIME_ZONE = 'America/New_York';
export const PASSWORD = 'app-password';

// The server's sync window and `lastSyncAt` follow the real clock, so the device's stays near it.
const TUESDAY = DateTime.now()
  .setZone(TIME_ZONE)
  .minus({ weeks: 1 })
  .set({ weekday: 2 })
  .startOf('day');

/** Returns the date that lies `dayOffset` days after the device's today, a Tuesday. */
export const getDate = (dayOffset) => TUESDAY.plus({ days: dayOffset }).toISODate();

/** Returns the UTC instant of an `HH:mm` time on that date. */
export const getInstant = (dayOffset, time) =>
  DateTime.fromISO(`${getDate(dayOffset)}T${time}`, { zone: TIME_ZONE })
    .toUTC()
    .toISO({ suppressMilliseconds: true });

/** Creates an event from 11:00 to 12:00 for a stand-in. */
export const createSeedEvent = (title, dayOffset, fields) => ({
  title,
  start: `${getDate(dayOffset)}T11:00:00`,
  end: `${getDate(dayOffset)}T12:00:00`,
  timeZone: TIME_ZONE,
  ...fields,
});

export const getAccountCard = (page, name) => page.getByRole('group', { name, exact: true });

export async function allowAccess(page, email) {
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Allow').click();
}

export async function submitConnectForm(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await getButton(page.getByRole('dialog'), 'Connect').click();
}

const CONNECTIONS = {
  Google: { standIn: 'google', signIn: (page, { email }) => allowAccess(page, email) },
  Outlook: { standIn: 'microsoft', signIn: (page, { email }) => allowAccess(page, email) },
  iCloud: {
    standIn: 'caldav',
    signIn: (page, { email }) =>
      submitConnectForm(page, { 'Apple Account email': email, 'App password': PASSWORD }),
  },
  CalDAV: {
    standIn: 'caldav',
    signIn: (page, { email, serverUrl }) =>
      submitConnectForm(page, {
        'Server address': serverUrl,
        'User name': email,
        'App password': PASSWORD,
      }),
  },
  'Calendar link': {
    standIn: 'caldav',
    signIn: (page, { feedUrls }) => submitConnectForm(page, { Link: feedUrls.Team }),
  },
};

export const test = appTest.extend({
  /** Signs a page in on the Tuesday of `getDate`, to an account that has a plan and no records. */
  async signInOnTuesday({ seedAccount, signIn }, use) {
    await seedAccount();
    await use((page) => signIn(page, { deviceTimeMs: Date.parse(getInstant(0, '10:05')) }));
  },

  /**
   * Creates a mailbox at the stand-in `google`, `microsoft` or `imap`, and connects it without the
   * screens to the test's user, who must exist. The other options are those of `createAccount`.
   */
  connectMailbox: ({ control, email }, use) =>
    use(async (provider, { address = `${provider}-${email}`, ...account } = {}) => {
      const call = (method, body) =>
        control.callProvider(provider, method, { email: address, ...body });
      await call('createAccount', account);
      const accountId = await control.connectAccount(email, { provider, email: address });
      return { accountId, address, call };
    }),

  /** Creates an account with the calendar "Team" at the stand-in of a provider's title. */
  createSource: ({ control, email }, use) =>
    use(async (title, { account, ...calendar } = {}) => {
      const { standIn, signIn } = CONNECTIONS[title];
      const call = (method, body) =>
        control.callProvider(standIn, method, { email, calendarName: 'Team', ...body });
      const addresses = await call('createAccount', {
        password: PASSWORD,
        calendars: [{ name: 'Team', events: [], ...calendar }],
        ...account,
      });
      return {
        ...addresses,
        call,
        /** Asserts the events that the stand-in holds. */
        expectEvents: (events) =>
          expect
            .poll(() => call('listInstances', { from: getDate(-7), to: getDate(40) }))
            .toMatchObject(events),
        async connect(page) {
          await chooseMenuItem(page, 'Accounts');
          await getButton(page, `Add ${title}`).click();
          await signIn(page, { email, ...addresses });
          await expect(page.getByRole('group').filter({ hasText: title })).toContainText(
            'Last synced',
          );
        },
      };
    }),
});
