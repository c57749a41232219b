import { parseEmailAddress } from '@daysheaf/core';
import { requestSignInCode } from '@daysheaf/store';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

const INVALID_ADDRESS_MESSAGE = 'Enter an email address such as name@example.com.';

/**
 * The field that takes an address and sends a code to it, as the action named `email`.
 * @param {string} text
 * @param {{runAction: Function, failure: object | null}} asyncAction From `useAsyncAction`.
 * @param {(email: string) => void} onCodeSent
 * @returns {{sendCode: () => void, fieldProps: object}} `fieldProps` are for a `TextField`.
 */
export function useAddressField(text, { runAction, failure }, onCodeSent) {
  const dispatch = useDispatch();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = parseEmailAddress(text);
  const requestError = failure?.name === 'email' ? failure.message : undefined;

  const sendCode = () => {
    setHasSubmitted(true);
    if (!email) return;
    runAction('email', async () => {
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    });
  };

  const fieldProps = {
    label: 'Email address',
    value: text,
    error: hasSubmitted && !email ? INVALID_ADDRESS_MESSAGE : requestError,
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'send',
    onSubmitEditing: sendCode,
  };
  return { sendCode, fieldProps };
}
