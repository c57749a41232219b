import { checkAppleSignIn, deleteAccount } from '@daysheaf/store';
import { Dialog, hideToast, ignoreDoublePress, Notice, Text, TextField } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { useLoadedValue } from '../../../shared/useLoadedValue.js';

const CONFIRMATION_WORD = 'DELETE';
const APPLE_PROBLEMS = {
  differentAccount: 'That isn’t the Apple Account you sign in with.',
  popupBlocked: 'Your browser blocked Apple’s window. Allow pop-ups and try again.',
};

function describeProblem({ reason, details, message }) {
  if (reason === 'deletionUnconfirmed') {
    return 'Daysheaf can’t be reached, so we can’t tell yet whether your account was deleted. If it was, this device signs out once it reconnects. Otherwise, try again.';
  }
  if (reason !== 'appleNotConfirmed') return message;
  const problem = APPLE_PROBLEMS[details.problem] ?? 'Apple didn’t confirm it.';
  return `Nothing was deleted. ${problem} If you delete without Apple, remove Daysheaf yourself under Sign in with Apple in your Apple Account.`;
}

/** The last step. A typed word confirms it, which no repeated press can do. */
const DeleteAccountDialog = ({ onClose }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const { value: usesApple } = useLoadedValue(() => dispatch(checkAppleSignIn()));
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  const submit = (revokesApple) => {
    setHasSubmitted(true);
    if (!isConfirmed) return;
    hideToast();
    runAction('delete', () => dispatch(deleteAccount({ revokesApple })));
  };
  // The request cannot be recalled, so closing would only hide its outcome.
  const closeIfIdle = () => pendingName || onClose();

  // After Apple fails, the added button can be where the pressed one was.
  const actions = [
    { label: 'Keep account', isDisabled: Boolean(pendingName), onPress: onClose },
    failure?.reason === 'appleNotConfirmed' && {
      label: 'Delete without Apple',
      variant: 'destructive',
      onPress: ignoreDoublePress(() => submit(false)),
    },
    {
      label: 'Delete for good',
      variant: 'destructive',
      isBusy: Boolean(pendingName),
      onPress: ignoreDoublePress(() => submit(usesApple)),
    },
  ];

  return (
    <Dialog
      title="Delete your account?"
      message="Everything in it is deleted and can’t be restored. A subscription continues until you cancel it in the store."
      footer={failure && <Notice severity="error" message={describeProblem(failure)} />}
      actions={actions.filter(Boolean)}
      onClose={closeIfIdle}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        error={
          hasSubmitted && !isConfirmed ? `Type the word ${CONFIRMATION_WORD} first.` : undefined
        }
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={() => submit(usesApple)}
      />
      {usesApple && (
        <Text variant="small" tone="textMuted">
          You sign in with Apple, so Apple will ask you to confirm too.
        </Text>
      )}
    </Dialog>
  );
};

export default DeleteAccountDialog;
