import { FAKE_STATE_CHOICES } from '../fakes/createFakeStates.js';
import SelectField from './SelectField.js';
import { usePolledValue } from './usePolledValue.js';

const LABELS = {
  biometrics: 'Biometrics',
  notificationPermission: 'Notification permission',
  calendarPermission: 'Calendar permission',
  purchaseSheet: 'Purchase sheet',
  identityResult: 'Apple/Google result',
};

/** Sets the states of the device fakes and of the identity provider. */
export default function FakesSection({ fakeStates }) {
  const { value: states, submit } = usePolledValue(fakeStates.read);
  if (!states) return null;
  const setState = (name, value) => submit(fakeStates.write({ [name]: value }));

  return (
    <fieldset>
      <legend>Fakes</legend>
      {Object.entries(LABELS).map(([name, label]) => (
        <SelectField
          key={name}
          label={label}
          value={states[name]}
          choices={FAKE_STATE_CHOICES[name]}
          onChange={(value) => setState(name, value)}
        />
      ))}
      <label>
        Apple/Google account
        <input
          key={states.identityEmail}
          type="email"
          required
          defaultValue={states.identityEmail}
          onBlur={({ target }) => target.validity.valid && setState('identityEmail', target.value)}
        />
      </label>
    </fieldset>
  );
}
