/** What Daysheaf asks each OAuth provider for. An account needs all of its `apiScopes`. */
export const OAUTH_PROVIDERS = Object.freeze({
  google: {
    identityScopes: ['openid', 'email'],
    apiScopes: [
      'https://www.googleapis.com/auth/calendar.events',
      'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
    ],
    // Without both, Google issues a refresh token only at the first consent.
    authorizationParameters: { access_type: 'offline', prompt: 'consent select_account' },
  },
  microsoft: {
    // `profile` adds `preferred_username`, the only address of a user without an `email` claim.
    identityScopes: ['openid', 'email', 'profile', 'offline_access'],
    apiScopes: ['https://graph.microsoft.com/Calendars.ReadWrite'],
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
export function getRequestedScope(provider) {
  const { identityScopes, apiScopes } = OAUTH_PROVIDERS[provider];
  return [...identityScopes, ...apiScopes].join(' ');
}

/**
 * Tells whether a token reply's `scope` has every API scope. Google lets the user untick some.
 * Microsoft varies their case and prefix, and omits `scope` if it is as requested.
 */
export function hasApiScopes(provider, grantedScope = getRequestedScope(provider)) {
  const grantedNames = grantedScope.split(' ').map(getScopeName);
  return OAUTH_PROVIDERS[provider].apiScopes.every((scope) =>
    grantedNames.includes(getScopeName(scope)),
  );
}

/** Returns the reason that the app shows for an OAuth error reply. */
export function getConsentFailure({ error, error_description: description } = {}) {
  if (ADMIN_CONSENT_PATTERN.test(description)) return 'adminConsentRequired';
  const isDeclined = error === 'access_denied' || DECLINED_CONSENT_PATTERN.test(description);
  return isDeclined ? 'cancelled' : 'providerUnavailable';
}
