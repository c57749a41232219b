import { useCallback } from 'react';
import { callProvider } from '../control/requestControl.js';
import { FAULT_NAMES } from '../providers/faultNames.js';
import SelectField from './SelectField.js';
import { usePolledValue } from './usePolledValue.js';

const NO_FAULT = 'none';
const LABELS = { calendar: 'Calendar fault', mail: 'Mail fault', send: 'Send fault' };

/** Sets a fault for one service of an account, until it is cleared. */
export default function FaultField({ ports, provider, email, service }) {
  const readFault = useCallback(
    () => callProvider(ports, provider, 'getFault', { email, service }),
    [email, ports, provider, service],
  );
  const { value, submit } = usePolledValue(readFault);
  function setFault(choice) {
    const fault = choice === NO_FAULT ? null : choice;
    submit(callProvider(ports, provider, 'setFault', { email, service, fault, count: null }));
  }

  return (
    <SelectField
      label={LABELS[service]}
      value={value?.fault ?? NO_FAULT}
      choices={[NO_FAULT, ...FAULT_NAMES]}
      onChange={setFault}
    />
  );
}
