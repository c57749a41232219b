/** What Daysheaf asks each OAuth provider for. */
export const OAUTH_PROVIDERS = Object.freeze({
  google: {
    identityScopes: ['openid', 'email'],
    calendarScopes: [
      'https://www.googleapis.com/auth/calendar.events',
      'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
    ],
    mailScopes: ['https://www.googleapis.com/auth/gmail.modify'],
    // Without both, Google issues a refresh token only at the first consent.
    authorizationParameters: { access_type: 'offline', prompt: 'consent select_account' },
  },
  microsoft: {
    // `profile` adds `preferred_username`, the only address of a user without an `email` claim.
    identityScopes: ['openid', 'email', 'profile', 'offline_access'],
    calendarScopes: ['https://graph.microsoft.com/Calendars.ReadWrite'],
    mailScopes: [
      'https://graph.microsoft.com/Mail.ReadWrite',
      'https://graph.microsoft.com/Mail.Send',
    ],
    authorizationParameters: { prompt: 'select_account' },
  },
});

/** The `state` of an administrator's consent page, which belongs to no user and never expires. */
export const ADMIN_CONSENT_STATE = 'admin-consent';

// Microsoft Entra's codes for: no consent yet, a restricting policy, administrators only, approval
// requested, and an application that it considers risky.
const ADMIN_CONSENT_PATTERN = /\bAADSTS(65001|90093|90094|90095|900941)\b/;
const DECLINED_CONSENT_PATTERN = /\bAADSTS65004\b/;

const getScopeName = (scope) => scope.split('/').at(-1).toLowerCase();

/** Returns the `scope` parameter of a provider's consent page. */
export function getRequestedScope(provider, { omitsMail = false } = {}) {
  const { identityScopes, calendarScopes, mailScopes } = OAUTH_PROVIDERS[provider];
  return [...identityScopes, ...calendarScopes, ...(omitsMail ? [] : mailScopes)].join(' ');
}

/**
 * Tells which services have all of their scopes in a grant's `scope`. Google lets the user untick
 * some, and Microsoft varies their case and prefix.
 * @returns {{allowsCalendar: boolean, allowsMail: boolean}}
 */
export function parseGrantedScope(provider, grantedScope) {
  const { calendarScopes, mailScopes } = OAUTH_PROVIDERS[provider];
  const grantedNames = grantedScope.split(' ').map(getScopeName);
  const isGranted = (scope) => grantedNames.includes(getScopeName(scope));
  return {
    allowsCalendar: calendarScopes.every(isGranted),
    allowsMail: mailScopes.every(isGranted),
  };
}

/** Returns the reason that the app shows for an OAuth error reply. */
export function getConsentFailure({ error, error_description: description } = {}) {
  if (ADMIN_CONSENT_PATTERN.test(description)) return 'adminConsentRequired';
  const isDeclined = error === 'access_denied' || DECLINED_CONSENT_PATTERN.test(description);
  return isDeclined ? 'cancelled' : 'providerUnavailable';
}
