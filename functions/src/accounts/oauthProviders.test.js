import { getConsentFailure, parseGrantedScope } from './oauthProviders.js';

const GOOGLE_PREFIX = 'https://www.googleapis.com/auth/';

test.each([
  ['google', `openid ${GOOGLE_PREFIX}calendar.events`, false, false],
  ['google', `openid ${GOOGLE_PREFIX}gmail.modify`, false, true],
  ['microsoft', 'openid Calendars.ReadWrite Mail.ReadWrite Mail.Send', true, true],
  ['microsoft', 'https://graph.microsoft.com/calendars.readwrite', true, false],
  ['microsoft', 'openid Calendars.Read Mail.ReadWrite', false, false],
])(
  '%s with scope "%s" allows calendars: %s, mail: %s',
  (provider, scope, allowsCalendar, allowsMail) => {
    expect(parseGrantedScope(provider, scope)).toEqual({ allowsCalendar, allowsMail });
  },
);

test.each([
  ['access_denied', undefined, 'cancelled'],
  ['access_denied', 'AADSTS65004: User declined to consent.', 'cancelled'],
  ['consent_required', 'AADSTS65004: User declined to consent.', 'cancelled'],
  ['access_denied', 'AADSTS90094: The grant requires admin permission.', 'adminConsentRequired'],
  ['access_denied', 'AADSTS900941: Administrator consent is required.', 'adminConsentRequired'],
  ['invalid_grant', 'AADSTS65001: The administrator has not consented.', 'adminConsentRequired'],
  ['server_error', undefined, 'providerUnavailable'],
])('error %s with description "%s" is %s', (error, description, reason) => {
  expect(getConsentFailure({ error, error_description: description })).toBe(reason);
});
