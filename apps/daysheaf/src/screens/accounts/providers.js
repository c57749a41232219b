import { LIMITS } from '@daysheaf/config';
import { parseEmailAddress } from '@daysheaf/core';

export const USERNAME_FIELD = { name: 'username', inputMode: 'email', limit: LIMITS.emailLength };
const URL_FIELD = { inputMode: 'url', limit: LIMITS.urlLength };
export const APP_PASSWORD_FIELD = {
  name: 'password',
  label: 'App password',
  secureTextEntry: true,
  limit: LIMITS.passwordLength,
};

/** Returns the message for a text that is not an e-mail address. */
export const findAddressError = (text) =>
  parseEmailAddress(text) ? undefined : 'Enter an address such as name@example.com.';

/** The kinds of account by `provider`. `offersMail` marks those that have calendars and mail. */
export const PROVIDERS = {
  google: {
    title: 'Google',
    description: 'Gmail or Google Workspace',
    icon: 'logo-google',
    hasConsentPage: true,
    offersMail: true,
  },
  microsoft: {
    title: 'Outlook',
    description: 'Outlook.com or Microsoft 365',
    icon: 'logo-microsoft',
    hasConsentPage: true,
    offersMail: true,
  },
  icloud: {
    title: 'iCloud',
    description: 'Mail and calendars, with an app password',
    icon: 'logo-apple',
    offersMail: true,
    form: {
      title: 'Connect iCloud',
      guidance:
        'Apple needs a separate password for Daysheaf. Sign in at account.apple.com, choose Sign-In and Security, then App-Specific Passwords, and paste the new password here.',
      link: { label: 'Open account.apple.com', url: 'https://account.apple.com/' },
      fields: [
        { ...USERNAME_FIELD, label: 'Apple Account email' },
        APP_PASSWORD_FIELD,
        {
          name: 'mailAddress',
          label: 'iCloud Mail address, if different',
          placeholder: 'name@icloud.com',
          inputMode: 'email',
          isOptional: true,
        },
      ],
    },
  },
  imap: {
    title: 'Other mail',
    description: 'Yahoo, Fastmail or any IMAP account',
    icon: 'mail-outline',
  },
  caldav: {
    title: 'CalDAV',
    description: 'Calendars at Fastmail, Nextcloud and others',
    icon: 'server-outline',
    form: {
      title: 'Connect a CalDAV account',
      guidance:
        'Your provider’s help pages list its CalDAV address. Create an app password in your account’s security settings there, rather than using your own password.',
      fields: [
        {
          ...URL_FIELD,
          name: 'serverUrl',
          label: 'Server address',
          placeholder: 'caldav.example.com',
        },
        { ...USERNAME_FIELD, label: 'User name' },
        APP_PASSWORD_FIELD,
      ],
    },
  },
  subscription: {
    title: 'Calendar link',
    description: 'Follow a published calendar, read-only',
    icon: 'globe-outline',
    form: {
      title: 'Follow a calendar link',
      guidance:
        'Paste the link of a published calendar. It usually starts with webcal or ends in .ics.',
      fields: [{ ...URL_FIELD, name: 'url', label: 'Link' }],
    },
  },
};

/** Names the service that an account's provider offers but the account lacks, or returns null. */
export function findMissingService({ provider, kind }) {
  if (!PROVIDERS[provider].offersMail || kind === 'both') return null;
  return kind === 'mail' ? 'calendars' : 'mail';
}
