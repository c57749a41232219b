import { useCallback } from 'react';
import { requestControl } from '../control/requestControl.js';
import { BILLING_MODES } from '../fakes/billingTerms.js';
import { getBillingPath } from '../fakes/createFakeBilling.js';
import SelectField from './SelectField.js';
import { usePolledValue } from './usePolledValue.js';

/** Sets what the billing stand-in does with the signed-in user's subscription. */
export default function BillingSection({ ports, auth }) {
  const readCustomer = useCallback(async () => {
    const user = await auth.getCurrentUser();
    return user && { ...user, ...(await requestControl(ports, 'GET', getBillingPath(user.email))) };
  }, [auth, ports]);
  const { value: customer, submit } = usePolledValue(readCustomer);
  const setMode = (mode) =>
    submit(
      requestControl(ports, 'PUT', getBillingPath(customer.email), { mode, notifyBackend: true }),
    );

  return (
    <fieldset>
      <legend>Billing</legend>
      <p>{customer ? `Subscription of ${customer.email}` : 'Nobody is signed in.'}</p>
      {customer && (
        <SelectField
          label="Billing mode"
          value={customer.mode}
          choices={BILLING_MODES}
          onChange={setMode}
        />
      )}
    </fieldset>
  );
}
