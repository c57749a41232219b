import { selectWasAccountDeleted, signInWithProvider } from '@daysheaf/store';
import { Button, FlowPage, Notice, Stack, Text, TextField } from '@daysheaf/ui';
import { useDispatch, useSelector } from 'react-redux';
import { useAddressField } from '../../shared/useAddressField.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';

const PROVIDERS = [
  { id: 'apple', name: 'Apple' },
  { id: 'google', name: 'Google' },
];
const DELETION_MESSAGE =
  'Your account was deleted, and its data has been removed from this device. Signing in again starts a new, empty account.';

const EmailStep = ({ title, headerAction, emailText, onChangeEmailText, onCodeSent }) => {
  const dispatch = useDispatch();
  const wasAccountDeleted = useSelector(selectWasAccountDeleted);
  const asyncAction = useAsyncAction();
  const { runAction, pendingName, failure } = asyncAction;
  const { sendCode, fieldProps } = useAddressField(emailText, asyncAction, onCodeSent);

  return (
    <FlowPage
      title={title}
      description="We’ll email you a code. There is no password to remember."
      headerAction={headerAction}
    >
      {wasAccountDeleted && <Notice message={DELETION_MESSAGE} />}
      <Stack gap="ms">
        <TextField {...fieldProps} onChangeText={onChangeEmailText} />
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
        {failure && failure.name !== 'email' && (
          <Notice severity="error" message={failure.message} />
        )}
      </Stack>
      <Text variant="small" tone="textMuted" isCentred>
        No ads, and your data is never sold.
      </Text>
    </FlowPage>
  );
};

export default EmailStep;
