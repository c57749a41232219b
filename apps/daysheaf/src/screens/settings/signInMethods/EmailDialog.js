import { linkEmailAddress } from '@daysheaf/store/signInMethods';
import { Dialog, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import CodeForm, { describeSentCode } from '../../../shared/CodeForm.js';
import { useAddressField } from '../../../shared/useAddressField.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { describeAddressChange } from './methodTexts.js';

/** Links an address, or replaces that of `method`, once the user has entered a code sent to it. */
const EmailDialog = ({ method, onLinked, onClose }) => {
  const dispatch = useDispatch();
  const asyncAction = useAsyncAction();
  const [text, setText] = useState('');
  const [email, setEmail] = useState(null);
  const { sendCode, fieldProps } = useAddressField(text, asyncAction, setEmail);
  const cancelAction = { label: 'Cancel', onPress: onClose };
  const isBusy = Boolean(asyncAction.pendingName);

  return (
    <Dialog
      title={method.isLinked ? 'Change email address' : 'Link an email address'}
      message={email ? describeSentCode(email) : describeAddressChange(method)}
      actions={[
        cancelAction,
        ...(email ? [] : [{ label: 'Send code', variant: 'primary', isBusy, onPress: sendCode }]),
      ]}
      onClose={onClose}
    >
      {email ? (
        <CodeForm
          email={email}
          onVerify={async (code) => onLinked(await dispatch(linkEmailAddress({ email, code })))}
          onChangeAddress={() => setEmail(null)}
        />
      ) : (
        <TextField {...fieldProps} autoFocus onChangeText={setText} />
      )}
    </Dialog>
  );
};

export default EmailDialog;
