import { hasCalendar, hasMail, parseEmailAddress } from '@daysheaf/core';
import { connectPasswordAccount, subscribeToCalendar } from '@daysheaf/store';
import { useState } from 'react';
import ConnectForm from './ConnectForm.js';
import { findAddressError, PROVIDERS } from './providers.js';

function createConnectThunk(provider, values, accountId) {
  if (provider === 'subscription') return subscribeToCalendar({ url: values.url.trim() });
  const mailAddress = parseEmailAddress(values.mailAddress);
  return connectPasswordAccount({
    provider,
    username: values.username.trim(),
    password: values.password,
    ...(provider === 'caldav' && { serverUrl: values.serverUrl.trim() }),
    ...(mailAddress && { mailAddress }),
    ...(accountId && { accountId }),
  });
}

/** The form of iCloud, CalDAV or a calendar link. `onConnect` receives the thunk to dispatch. */
const ConnectDialog = ({ provider, account, onConnect, onClose }) => {
  const [values, setValues] = useState({
    url: '',
    serverUrl: account?.serverUrl ?? '',
    username: account && hasCalendar(account) ? (account.appleAccount ?? account.address) : '',
    mailAddress: account && hasMail(account) ? account.address : '',
    password: '',
  });
  return (
    <ConnectForm
      form={PROVIDERS[provider].form}
      values={values}
      errors={{ mailAddress: findAddressError(values.mailAddress) }}
      onChange={setValues}
      onSubmit={() => onConnect(createConnectThunk(provider, values, account?.id))}
      onClose={onClose}
    />
  );
};

export default ConnectDialog;
