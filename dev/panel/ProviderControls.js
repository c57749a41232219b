import { useState } from 'react';
import { callProvider } from '../control/requestControl.js';
import FaultField from './FaultField.js';

const createMessage = () => ({
  from: 'Maya Okafor <maya@family.test>',
  subject: `Are you free? (${new Date().toLocaleTimeString()})`,
  text: 'Call me when you have a minute. Nothing urgent.',
});

/** Sets the faults of one sample account, delivers a message to it, or revokes access to it. */
export default function ProviderControls({
  ports,
  title,
  email,
  calendarProvider,
  mailProvider,
  children,
}) {
  const [status, setStatus] = useState(null);
  const providersByService = { calendar: calendarProvider, mail: mailProvider, send: mailProvider };
  const showOutcome = (action, promise) =>
    promise.then(
      () => setStatus(`${action} at ${new Date().toLocaleTimeString()}`),
      (error) => setStatus(error.message),
    );
  const deliverMessage = () =>
    showOutcome(
      'Delivered',
      callProvider(ports, mailProvider, 'addMessages', { email, messages: [createMessage()] }),
    );
  function revokeAccess() {
    const providers = [...new Set([calendarProvider, mailProvider])].filter(Boolean);
    // iCloud's calendar and mail servers need the same new password.
    const password = crypto.randomUUID();
    showOutcome(
      'Revoked',
      Promise.all(
        providers.map((provider) =>
          callProvider(ports, provider, 'revokeAccess', { email, password }),
        ),
      ),
    );
  }

  return (
    <fieldset>
      <legend>{title}</legend>
      <p>
        Account <code>{email}</code>
      </p>
      {children}
      {Object.entries(providersByService).map(
        ([service, provider]) =>
          provider && (
            <FaultField
              key={service}
              ports={ports}
              provider={provider}
              email={email}
              service={service}
            />
          ),
      )}
      <button type="button" onClick={deliverMessage}>
        Deliver a message
      </button>{' '}
      <button type="button" onClick={revokeAccess}>
        Revoke access
      </button>{' '}
      <output>{status}</output>
    </fieldset>
  );
}
