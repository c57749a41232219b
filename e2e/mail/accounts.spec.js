import { allowAccess, getAccountCard, submitConnectForm, test } from '../pages/accounts.js';
import { chooseMenuItem, expect, expectAccessible, getButton, getTextbox } from '../pages/app.js';

async function enterMailAddress(page, address) {
  await getButton(page, 'Add Other mail').click();
  await getTextbox(page, 'Email address').fill(address);
  await page.keyboard.press('Enter');
}

test('a mail server is connected after each failure has named its cause and its server', async ({
  page,
  email,
  control,
  signInOnTuesday,
}) => {
  const { password, servers } = await control.callProvider('imap', 'createAccount', { email });
  await chooseMenuItem(await signInOnTuesday(page), 'Accounts');
  await enterMailAddress(page, email);
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  const validValues = {
    Password: password,
    'IMAP server': servers.imapHost,
    'IMAP port': String(servers.imapPort),
    'SMTP server': servers.smtpHost,
    'SMTP port': String(servers.smtpPort),
  };

  // The development host policy answers these without a DNS query or a connection.
  const attempts = [
    [{ Password: 'wrong' }, '(IMAP) didn’t accept this address and password'],
    [{ 'IMAP server': '192.168.1.20' }, '(IMAP) is on a private network'],
    [{ 'SMTP server': 'smtp.example.test' }, '(SMTP) can’t be reached. Check its name'],
    [{ 'SMTP port': '25' }, '(SMTP) can’t be reached on port 25'],
    [{ 'IMAP port': '99999' }, 'Enter 1 to 65535.'],
  ];
  for (const [changes, expectedMessage] of attempts) {
    const values = { ...validValues, ...changes };
    await submitConnectForm(page, values);
    await expect(page.getByRole('dialog')).toContainText(expectedMessage);
    await expect(page.getByLabel('Password', { exact: true })).toHaveValue(values.Password);
  }
  await expectAccessible(page);

  await submitConnectForm(page, validValues);
  await expect(getAccountCard(page, email)).toContainText('Mail · Last checked');
  await expect(getAccountCard(page, email)).not.toContainText('Calendar');
});

test('a revoked password is replaced in a form that has the stored servers', async ({
  page,
  seedAccount,
  signIn,
  connectMailbox,
}) => {
  await seedAccount();
  const { address, call } = await connectMailbox('imap');
  await call('revokeAccess', { password: 'new' });
  await chooseMenuItem(await signIn(page), 'Accounts');
  const card = getAccountCard(page, address);
  await getButton(card, 'Reconnect').click();
  await expect(page.getByLabel('Password', { exact: true })).toBeEmpty();
  await submitConnectForm(page, { Password: 'new' });
  await expect(card).toContainText('Mail · Last checked');
  await expect(card.getByRole('alert')).toHaveCount(0);
});

test('a Gmail address goes to the consent page, and unticked mail can be added later', async ({
  page,
  email,
  signInOnTuesday,
}) => {
  const address = email.replace(/@.*/, '@gmail.com');
  await chooseMenuItem(await signInOnTuesday(page), 'Accounts');
  await enterMailAddress(page, address);
  await page.getByLabel('Read, send and organise your mail').uncheck();
  await allowAccess(page, address);
  await expect(page.getByText('Account connected, without mail')).toBeVisible();

  const card = getAccountCard(page, address);
  await getButton(card, 'Add mail').click();
  await allowAccess(page, address);
  await expect(card).toContainText(/Mail · Last checked.*\sCalendar · Last synced/);
  await expect(getButton(card, 'Add mail')).toBeHidden();
});
