import { useCallback } from 'react';
import { callProvider } from '../control/requestControl.js';
import { SAMPLE_EMAILS, SAMPLE_FEED_EMAIL } from '../sampleData/index.js';
import ProviderControls from './ProviderControls.js';
import { usePolledValue } from './usePolledValue.js';

/** The sample account of each provider stand-in, with what is needed to connect it. */
export default function ProvidersSection({ ports }) {
  const readCaldavAccounts = useCallback(() => {
    const readAccount = (email) => callProvider(ports, 'caldav', 'getAccount', { email });
    return Promise.all([SAMPLE_EMAILS.caldav, SAMPLE_FEED_EMAIL].map(readAccount));
  }, [ports]);
  const { value: [account, feedAccount] = [] } = usePolledValue(readCaldavAccounts);

  return (
    <>
      <ProviderControls ports={ports} provider="google" title="Google" />
      <ProviderControls ports={ports} provider="microsoft" title="Outlook" />
      {account && (
        <ProviderControls ports={ports} provider="caldav" title="iCloud and CalDAV">
          <p>
            Password <code>{account.password}</code>
          </p>
          <p>
            Server <code>{account.serverUrl}</code>
          </p>
          <p>
            Feed to subscribe to <code>{Object.values(feedAccount.feedUrls)[0]}</code>
          </p>
        </ProviderControls>
      )}
    </>
  );
}
