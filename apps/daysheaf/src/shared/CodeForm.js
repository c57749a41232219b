import { MINUTE_MS, SIGN_IN_CODE } from '@daysheaf/config';
import { requestSignInCode } from '@daysheaf/store';
import { Button, showToast, Stack, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from './useAsyncAction.js';
import { useCountdown } from './useCountdown.js';

const { digitCount, lifetimeMs, resendIntervalMs } = SIGN_IN_CODE;

/** The text that introduces the form. */
export const describeSentCode = (email) =>
  `We sent a code to ${email}. It works for ${lifetimeMs / MINUTE_MS} minutes.`;

/** Takes the code that was sent to `email`, and shows the failure of `onVerify(code)`. */
const CodeForm = ({ email, onVerify, onChangeAddress }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const { remainingSeconds, restartCountdown } = useCountdown(resendIntervalMs);
  const [code, setCode] = useState('');

  const verifyCode = (digits) => {
    if (digits.length < digitCount) return;
    runAction('verify', () => onVerify(digits));
  };

  const handleChangeText = (text) => {
    const digits = text.replace(/\D/g, '').slice(0, digitCount);
    if (digits === code) return;
    setCode(digits);
    clearFailure();
    verifyCode(digits);
  };

  const resendCode = () =>
    runAction('resend', async () => {
      await dispatch(requestSignInCode(email));
      setCode('');
      restartCountdown();
      showToast({ message: 'A new code is on its way.' });
    });

  return (
    <>
      <Stack gap="ms">
        <TextField
          label={`${digitCount}-digit code`}
          value={code}
          error={failure?.message}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={handleChangeText}
          onSubmitEditing={() => verifyCode(code)}
        />
        <Button
          label="Continue"
          isBusy={pendingName === 'verify'}
          isDisabled={code.length < digitCount}
          onPress={() => verifyCode(code)}
        />
      </Stack>
      <Stack gap="xs">
        <Button
          variant="plain"
          label={
            remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
          }
          isBusy={pendingName === 'resend'}
          isDisabled={remainingSeconds > 0}
          onPress={resendCode}
        />
        <Button variant="plain" label="Use another address" onPress={onChangeAddress} />
      </Stack>
    </>
  );
};

export default CodeForm;
