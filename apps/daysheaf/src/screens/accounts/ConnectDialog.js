import { connectPasswordAccount, subscribeToCalendar } from '@daysheaf/store';
import { Button, Dialog, Notice, Text, TextField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { describeProviderFailure } from '../../shared/describeProviderFailure.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { PROVIDERS } from './providers.js';

function createConnectThunk(provider, { url, serverUrl, username, password }, accountId) {
  if (provider === 'subscription') return subscribeToCalendar({ url: url.trim() });
  return connectPasswordAccount({
    provider,
    username: username.trim(),
    password,
    ...(provider === 'caldav' && { serverUrl: serverUrl.trim() }),
    ...(accountId && { accountId }),
  });
}

/** The form of a provider. It keeps no draft, because passwords and links are secrets. */
const ConnectDialog = ({ provider, account, onConnected, onClose }) => {
  const { title, guidance, link, fields } = PROVIDERS[provider].form;
  const dispatch = useDispatch();
  const { formatCount } = useFormatter();
  const { browser } = useServices();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [values, setValues] = useState({
    url: '',
    serverUrl: account?.serverUrl ?? '',
    username: account?.address ?? '',
    password: '',
  });
  const findError = ({ name, label, limit }) => {
    if (values[name].trim() === '') return `${label} is needed.`;
    return values[name].length > limit
      ? `${label} can have up to ${formatCount(limit, 'character')}.`
      : undefined;
  };

  const connect = () => {
    setHasSubmitted(true);
    if (fields.some(findError)) return;
    runAction('connect', async () => {
      await dispatch(createConnectThunk(provider, values, account?.id));
      onConnected();
    });
  };

  return (
    <Dialog
      title={title}
      footer={
        failure && <Notice severity="error" message={describeProviderFailure(failure.reason)} />
      }
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Connect', isBusy: pendingName !== null, onPress: connect },
      ]}
      onClose={onClose}
    >
      <Text variant="small" tone="textMuted">
        {guidance}
      </Text>
      {link && (
        <Button variant="secondary" label={link.label} onPress={() => browser.openUrl(link.url)} />
      )}
      {fields.map(({ name, limit, ...fieldProps }) => (
        <TextField
          key={name}
          {...fieldProps}
          value={values[name]}
          error={hasSubmitted ? findError({ name, limit, ...fieldProps }) : undefined}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={(text) => setValues((current) => ({ ...current, [name]: text }))}
          onSubmitEditing={connect}
        />
      ))}
    </Dialog>
  );
};

export default ConnectDialog;
