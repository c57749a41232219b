/** The OAuth client that both stand-ins accept. Its secret protects nothing. */
export const OAUTH_CREDENTIALS = {
  clientId: 'daysheaf-development',
  clientSecret: 'development-client-secret',
};

/**
 * Returns the client settings for the Google stand-in, whose paths are those of the real service.
 * @param {string} origin
 */
export const getGoogleClient = (origin) => ({
  ...OAUTH_CREDENTIALS,
  authorizationEndpoint: `${origin}/o/oauth2/v2/auth`,
  tokenEndpoint: `${origin}/token`,
  revocationEndpoint: `${origin}/revoke`,
  baseUrl: `${origin}/calendar/v3`,
  mailBaseUrl: `${origin}/gmail/v1`,
});

/**
 * Returns the client settings for the Microsoft stand-in, whose paths are those of the real service.
 * @param {string} origin
 */
export const getMicrosoftClient = (origin) => ({
  ...OAUTH_CREDENTIALS,
  authorizationEndpoint: `${origin}/common/oauth2/v2.0/authorize`,
  tokenEndpoint: `${origin}/common/oauth2/v2.0/token`,
  adminConsentEndpoint: `${origin}/organizations/v2.0/adminconsent`,
  baseUrl: `${origin}/v1.0`,
});
