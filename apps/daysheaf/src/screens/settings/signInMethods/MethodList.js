import { linkProvider, unlinkSignInMethod } from '@daysheaf/store/signInMethods';
import { Button, Dialog, ListGroup, ListRow, Notice, showToast, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import EmailDialog from './EmailDialog.js';
import { describeMethod, describeUnlinking, METHOD_NAMES } from './methodTexts.js';

const ICONS = { apple: 'logo-apple', google: 'logo-google', email: 'mail-outline' };
// The general texts for these reasons advise on signing in.
const LINK_FAILURE_MESSAGES = {
  providerUnavailable: 'That way of signing in isn’t available right now. Try again later.',
  useEmailCode: 'Its email address belongs to another Daysheaf account, so it wasn’t linked.',
};

const MethodRow = ({ method, isBusy, onLink, onUnlink }) => {
  const name = METHOD_NAMES[method.id];
  const label = method.isLinked ? 'Unlink' : 'Link';
  return (
    <ListRow
      icon={ICONS[method.id]}
      title={name}
      description={describeMethod(method)}
      accessory={
        (!method.isLinked || method.canUnlink) && (
          <Button
            variant="plain"
            label={label}
            accessibleName={`${label} ${name}`}
            isBusy={isBusy}
            onPress={method.isLinked ? onUnlink : onLink}
          />
        )
      }
    />
  );
};

/** The account's sign-in methods, with the actions that link, change and unlink them. */
const MethodList = ({ initialMethods }) => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [methods, setMethods] = useState(initialMethods);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const [methodToUnlink, setMethodToUnlink] = useState(null);
  const emailMethod = methods.find(({ id }) => id === 'email');
  const lastMethod = methods.find(({ isLinked, canUnlink }) => isLinked && !canUnlink);

  const showChange = (changedMethods, id) => {
    const { isLinked } = changedMethods.find((method) => method.id === id);
    setMethods(changedMethods);
    setIsEditingEmail(false);
    showToast({ message: `${METHOD_NAMES[id]} is ${isLinked ? 'linked' : 'unlinked'}.` });
  };
  const changeMethod = (id, createThunk) =>
    runAction(id, async () => showChange(await dispatch(createThunk(id)), id));
  const closeConfirmation = () => setMethodToUnlink(null);
  const confirmUnlinking = () => {
    closeConfirmation();
    changeMethod(methodToUnlink.id, unlinkSignInMethod);
  };

  return (
    <>
      <Text tone="textMuted">Each linked method opens this same account, on any device.</Text>
      <ListGroup>
        {methods.map((method) => (
          <MethodRow
            key={method.id}
            method={method}
            isBusy={pendingName === method.id}
            onLink={() =>
              method === emailMethod
                ? setIsEditingEmail(true)
                : changeMethod(method.id, linkProvider)
            }
            onUnlink={() => setMethodToUnlink(method)}
          />
        ))}
        {emailMethod.isLinked && (
          <ListRow
            icon="create-outline"
            title="Change email address"
            trailingIcon="chevron-forward"
            onPress={() => setIsEditingEmail(true)}
          />
        )}
      </ListGroup>
      {failure && (
        <Notice
          severity="error"
          message={LINK_FAILURE_MESSAGES[failure.reason] ?? failure.message}
        />
      )}
      {lastMethod && (
        <Text variant="small" tone="textMuted">
          {METHOD_NAMES[lastMethod.id]} can’t be unlinked until you have another way to sign in.
        </Text>
      )}
      {isEditingEmail && (
        <EmailDialog
          method={emailMethod}
          onLinked={(changedMethods) => showChange(changedMethods, 'email')}
          onClose={() => setIsEditingEmail(false)}
        />
      )}
      {methodToUnlink && (
        <Dialog
          title={`Unlink ${METHOD_NAMES[methodToUnlink.id]}?`}
          message={describeUnlinking(methodToUnlink, methods)}
          actions={[
            { label: 'Cancel', onPress: closeConfirmation },
            { label: 'Unlink', variant: 'destructive', onPress: confirmUnlinking },
          ]}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
};

export default MethodList;
