/** The real providers' part of the connection settings. */
export const PROVIDER_ENDPOINTS = Object.freeze({
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    revocationEndpoint: 'https://oauth2.googleapis.com/revoke',
    baseUrl: 'https://www.googleapis.com/calendar/v3',
    mailBaseUrl: 'https://gmail.googleapis.com/gmail/v1',
  },
  // Microsoft's only revocation signs the user out of every application.
  microsoft: {
    authorizationEndpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenEndpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    adminConsentEndpoint: 'https://login.microsoftonline.com/organizations/v2.0/adminconsent',
    baseUrl: 'https://graph.microsoft.com/v1.0',
  },
  icloudUrl: 'https://caldav.icloud.com/',
  icloudMailServers: {
    imapHost: 'imap.mail.me.com',
    imapPort: 993,
    smtpHost: 'smtp.mail.me.com',
    smtpPort: 587,
  },
});
