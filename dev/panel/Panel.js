import { useCallback, useState } from 'react';
import { requestControl } from '../control/requestControl.js';
import { TEST_LOGIN_EMAIL } from '../sampleData/index.js';
import BillingSection from './BillingSection.js';
import FakesSection from './FakesSection.js';
import NotificationsSection from './NotificationsSection.js';
import ProvidersSection from './ProvidersSection.js';
import SignInSection from './SignInSection.js';
import { usePolledValue } from './usePolledValue.js';

function describeStatus(error, [message]) {
  if (error) return 'Control server unreachable';
  return message ? `Code ${message.code} for ${message.to}` : `Test login ${TEST_LOGIN_EMAIL}`;
}

/** A bar that shows the latest sign-in code, and expands to the controls of the stand-ins. */
export default function Panel({ ports, fakeStates, services }) {
  const [isOpen, setIsOpen] = useState(false);
  const readMessages = useCallback(() => requestControl(ports, 'GET', '/mail'), [ports]);
  const { value: messages = [], error, submit } = usePolledValue(readMessages);

  return (
    <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        <strong>Dev</strong> {describeStatus(error, messages)}
      </summary>
      {isOpen && (
        <div className="sections">
          <SignInSection
            messages={messages}
            onResetLimits={() => submit(requestControl(ports, 'DELETE', '/sign-in-limits'))}
          />
          <BillingSection ports={ports} auth={services.auth} />
          <FakesSection fakeStates={fakeStates} />
          <NotificationsSection notifier={services.notifier} />
          <ProvidersSection ports={ports} />
        </div>
      )}
    </details>
  );
}
