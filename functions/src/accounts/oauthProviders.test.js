import { getConsentFailure, hasApiScopes } from './oauthProviders.js';

test.each([
  ['google', 'openid https://www.googleapis.com/auth/calendar.events', false],
  ['microsoft', undefined, true],
  ['microsoft', 'openid Calendars.ReadWrite', true],
  ['microsoft', 'https://graph.microsoft.com/calendars.readwrite', true],
  ['microsoft', 'openid Calendars.Read', false],
])('%s with scope "%s" has every API scope: %s', (provider, scope, expected) => {
  expect(hasApiScopes(provider, scope)).toBe(expected);
});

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
