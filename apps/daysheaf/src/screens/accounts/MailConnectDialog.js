import { parseEmailAddress, validateFields } from '@daysheaf/core';
import { findMailPreset, MAIL_SERVER_FIELDS } from '@daysheaf/core/accountSetup';
import { connectMailAccount } from '@daysheaf/store';
import { Button } from '@daysheaf/ui';
import { useState } from 'react';
import ConnectForm from './ConnectForm.js';
import { APP_PASSWORD_FIELD, findAddressError, PROVIDERS, USERNAME_FIELD } from './providers.js';

const DEFAULT_SERVERS = { imapHost: '', imapPort: 993, smtpHost: '', smtpPort: 587 };
const ADDRESS_FIELD = { name: 'address', label: 'Email address', inputMode: 'email' };
const LOGIN_FIELDS = [ADDRESS_FIELD, { ...APP_PASSWORD_FIELD, label: 'Password', autoFocus: true }];

const createServerRow = (protocol) => [
  {
    name: `${protocol}Host`,
    label: `${protocol.toUpperCase()} server`,
    placeholder: `${protocol}.example.com`,
    inputMode: 'url',
  },
  { name: `${protocol}Port`, label: `${protocol.toUpperCase()} port`, inputMode: 'numeric' },
];

const ADDRESS_FORM = {
  guidance: 'Enter the address. Daysheaf knows the settings of the common providers.',
  fields: [ADDRESS_FIELD],
  submitLabel: 'Continue',
};
const SERVER_FORM = {
  guidance: 'Your provider’s help pages list its incoming (IMAP) and outgoing (SMTP) servers.',
  fields: [
    ...LOGIN_FIELDS,
    createServerRow('imap'),
    createServerRow('smtp'),
    { ...USERNAME_FIELD, label: 'User name, if not the address', isOptional: true },
  ],
};

const createPresetForm = ({ provider, name }) => ({
  guidance: `Use an app password from your ${name} security settings if it offers one. IMAP may also have to be turned on there.`,
  ...PROVIDERS[provider].form,
  fields: LOGIN_FIELDS,
});

const formatServers = ({ imapHost, imapPort, smtpHost, smtpPort, username }) => ({
  imapHost,
  imapPort: String(imapPort),
  smtpHost,
  smtpPort: String(smtpPort),
  username: username ?? '',
});

const parseServers = ({ imapHost, imapPort, smtpHost, smtpPort, username }) => ({
  imapHost,
  imapPort: Number(imapPort),
  smtpHost,
  smtpPort: Number(smtpPort),
  username: username.trim(),
});

/**
 * Asks for an address, and then for what its provider needs. `onConnect` receives the thunk to
 * dispatch; an address of Google or Microsoft goes to `onRequestConsent` instead.
 */
const MailConnectDialog = ({ account, onConnect, onRequestConsent, onClose }) => {
  const [step, setStep] = useState(account ? 'servers' : 'address');
  const [values, setValues] = useState({
    address: account?.address ?? '',
    password: '',
    ...formatServers(account?.mailServers ?? DEFAULT_SERVERS),
  });
  const address = parseEmailAddress(values.address);
  const preset = address && step !== 'servers' ? findMailPreset(address) : undefined;
  const needsConsent = preset && PROVIDERS[preset.provider].hasConsentPage;
  const servers = parseServers(values);

  const chooseForm = () => {
    if (step === 'address' || needsConsent) return ADDRESS_FORM;
    return preset ? createPresetForm(preset) : SERVER_FORM;
  };
  const submit = () => {
    if (needsConsent) return onRequestConsent({ provider: preset.provider, address });
    if (step === 'address') return setStep('password');
    return onConnect(
      connectMailAccount({
        address,
        password: values.password,
        ...(!preset && { servers }),
        ...(account && { accountId: account.id }),
      }),
    );
  };
  const showServers = () => {
    setValues((current) => ({ ...current, ...formatServers(preset.servers) }));
    setStep('servers');
  };

  return (
    <ConnectForm
      form={{ title: 'Connect a mail account', ...chooseForm() }}
      values={values}
      errors={{
        address: findAddressError(values.address),
        ...validateFields({ fields: MAIL_SERVER_FIELDS }, servers),
      }}
      onChange={setValues}
      onSubmit={submit}
      onClose={onClose}
    >
      {step === 'password' && preset?.servers && (
        <Button variant="plain" label="Server settings" onPress={showServers} />
      )}
    </ConnectForm>
  );
};

export default MailConnectDialog;
