import { useCallback } from 'react';
import { callProvider } from '../control/requestControl.js';
import { SAMPLE_EMAILS, SAMPLE_FEED_EMAIL } from '../sampleData/index.js';
import ProviderControls from './ProviderControls.js';
import { usePolledValue } from './usePolledValue.js';

const Setting = ({ label, value }) => (
  <p>
    {label} <code>{value}</code>
  </p>
);

/** The sample account of each provider stand-in, with what is needed to connect it. */
export default function ProvidersSection({ ports }) {
  const readAccounts = useCallback(() => {
    const readAccount = (provider, email) => callProvider(ports, provider, 'getAccount', { email });
    return Promise.all([
      readAccount('caldav', SAMPLE_EMAILS.caldav),
      readAccount('caldav', SAMPLE_FEED_EMAIL),
      readAccount('imap', SAMPLE_EMAILS.imap),
    ]);
  }, [ports]);
  const { value: [caldav, feed, imap] = [] } = usePolledValue(readAccounts);

  return (
    <>
      <ProviderControls
        ports={ports}
        title="Google"
        email={SAMPLE_EMAILS.google}
        calendarProvider="google"
        mailProvider="google"
      />
      <ProviderControls
        ports={ports}
        title="Outlook"
        email={SAMPLE_EMAILS.microsoft}
        calendarProvider="microsoft"
        mailProvider="microsoft"
      />
      {caldav && (
        <ProviderControls
          ports={ports}
          title="iCloud and CalDAV"
          email={SAMPLE_EMAILS.caldav}
          calendarProvider="caldav"
          mailProvider="imap"
        >
          <Setting label="Password" value={caldav.password} />
          <Setting label="iCloud Mail address" value={SAMPLE_EMAILS.caldav} />
          <Setting label="Server" value={caldav.serverUrl} />
          <Setting label="Feed to subscribe to" value={Object.values(feed.feedUrls)[0]} />
        </ProviderControls>
      )}
      {imap && (
        <ProviderControls ports={ports} title="IMAP" email={SAMPLE_EMAILS.imap} mailProvider="imap">
          <Setting label="Password" value={imap.password} />
          <Setting label="IMAP and SMTP host" value={imap.servers.imapHost} />
          <Setting label="IMAP port" value={imap.servers.imapPort} />
          <Setting label="SMTP port" value={imap.servers.smtpPort} />
        </ProviderControls>
      )}
    </>
  );
}
