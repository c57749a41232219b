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
