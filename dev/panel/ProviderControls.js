import { useCallback, useState } from 'react';
import { callProvider } from '../control/requestControl.js';
import { FAULT_NAMES } from '../providers/faultNames.js';
import { SAMPLE_EMAILS } from '../sampleData/index.js';
import SelectField from './SelectField.js';
import { usePolledValue } from './usePolledValue.js';

const NO_FAULT = 'none';

/** Revokes access to one provider's sample account, or sets a fault until it is cleared. */
export default function ProviderControls({ ports, provider, title, children }) {
  const email = SAMPLE_EMAILS[provider];
  const callDriver = useCallback(
    (methodName, argument) => callProvider(ports, provider, methodName, { email, ...argument }),
    [email, ports, provider],
  );
  const { value, submit } = usePolledValue(useCallback(() => callDriver('getFault'), [callDriver]));
  const [revokedAt, setRevokedAt] = useState(null);
  const setFault = (choice) =>
    submit(callDriver('setFault', { fault: choice === NO_FAULT ? null : choice, count: null }));
  const revokeAccess = () =>
    submit(callDriver('revokeAccess').then(() => setRevokedAt(new Date())));

  return (
    <fieldset>
      <legend>{title}</legend>
      <p>
        Account <code>{email}</code>
      </p>
      {children}
      <SelectField
        label="Fault"
        value={value?.fault ?? NO_FAULT}
        choices={[NO_FAULT, ...FAULT_NAMES]}
        onChange={setFault}
      />
      <button type="button" onClick={revokeAccess}>
        Revoke access
      </button>{' '}
      <output>{revokedAt && `Revoked at ${revokedAt.toLocaleTimeString()}`}</output>
    </fieldset>
  );
}
