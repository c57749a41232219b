import { parseEmailAddress } from '@daysheaf/core';
import { requestSignInCode, signInWithProvider } from '@daysheaf/store';
import { Button, FlowPage, Notice, Stack, Text, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../shared/useAsyncAction.js';

const PROVIDERS = [
  { id: 'apple', name: 'Apple' },
  { id: 'google', name: 'Google' },
];
const INVALID_ADDRESS_MESSAGE = 'Enter an email address such as name@example.com.';

const EmailStep = ({ title, headerAction, emailText, onChangeEmailText, onCodeSent }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmailAddress(emailText);
  const requestError = failure?.name === 'email' ? failure.message : undefined;

  const sendCode = () => {
    setHasSubmitted(true);
    if (!email) return;
    runAction('email', async () => {
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    });
  };

  return (
    <FlowPage
      title={title}
      description="We’ll email you a code. There is no password to remember."
      headerAction={headerAction}
    >
      <Stack gap="ms">
        <TextField
          label="Email address"
          value={emailText}
          error={hasSubmitted && !email ? INVALID_ADDRESS_MESSAGE : requestError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={onChangeEmailText}
          onSubmitEditing={sendCode}
        />
        <Button label="Send code" isBusy={pendingName === 'email'} onPress={sendCode} />
      </Stack>
      <Text variant="small" tone="textMuted" isCentred>
        or
      </Text>
      <Stack gap="ms">
        {PROVIDERS.map(({ id, name }) => (
          <Button
            key={id}
            variant="secondary"
            icon={`logo-${id}`}
            label={`Continue with ${name}`}
            isBusy={pendingName === id}
            onPress={() => runAction(id, () => dispatch(signInWithProvider(id)))}
          />
        ))}
        {failure && !requestError && <Notice severity="error" message={failure.message} />}
      </Stack>
      <Text variant="small" tone="textMuted" isCentred>
        No ads, and your data is never sold.
      </Text>
    </FlowPage>
  );
};

export default EmailStep;
