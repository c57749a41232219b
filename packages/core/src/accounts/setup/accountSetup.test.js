import { validateFields } from '../../records/validateFields.js';
import { findMailPreset, MAIL_SERVER_FIELDS } from './index.js';

const listInvalidFields = (values) =>
  Object.keys(validateFields({ fields: MAIL_SERVER_FIELDS }, values));

test.each([
  ['user@googlemail.com', 'google'],
  ['user@hotmail.co.uk', 'microsoft'],
  ['user@me.com', 'icloud'],
  ['user@rocketmail.com', 'imap'],
  ['user@yahoo.com.example.test', undefined],
  ['user@notyahoo.com', undefined],
  ['yahoo.com@example.test', undefined],
])('the provider of %s is %s', (address, expected) => {
  expect(findMailPreset(address)?.provider).toBe(expected);
});

test("a preset's servers are valid as typed servers", () => {
  expect(listInvalidFields(findMailPreset('user@gmx.de').servers)).toEqual([]);
});

test.each([
  { imapHost: 'imap.example.test:993' },
  { imapHost: 'imaps://imap.example.test' },
  { smtpHost: 'smtp.example.test\r\nQUIT' },
  { imapPort: 0 },
  { imapPort: NaN },
  { smtpPort: 65_536 },
])('%o is invalid', (values) => {
  expect(listInvalidFields(values)).toEqual(Object.keys(values));
});
