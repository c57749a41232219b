import { Button, FlowPage, Notice, Stack } from '@daysheaf/ui';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PromptDeferredContext } from '../../context/PromptDeferredContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { useSignOut } from '../../shared/useSignOut.js';

const LockScreen = ({ onUnlock }) => {
  const { localAuthentication } = useServices();
  const { runAction, pendingName, failure } = useAsyncAction();
  const { requestSignOut, signOutDialog } = useSignOut();
  const [wasRefused, setWasRefused] = useState(false);
  const isPromptDeferred = useContext(PromptDeferredContext);
  const hasPromptedRef = useRef(false);

  const requestUnlock = () =>
    runAction('unlock', async () => {
      setWasRefused(false);
      if (await localAuthentication.authenticate({ promptMessage: 'Unlock Daysheaf' })) onUnlock();
      else setWasRefused(true);
    });

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isPromptDeferred || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestFirstUnlock();
  }, [isPromptDeferred]);

  return (
    <FlowPage
      title="Daysheaf is locked"
      description="Unlock it with your face, your fingerprint or this device’s passcode."
    >
      {(wasRefused || failure) && (
        <Notice severity="warning" message="We couldn’t confirm that it’s you. Try again." />
      )}
      <Stack>
        <Button
          icon="lock-open-outline"
          label="Unlock"
          isBusy={pendingName !== null}
          onPress={requestUnlock}
        />
        <Button variant="plain" label="Sign out" onPress={requestSignOut} />
      </Stack>
      {signOutDialog}
    </FlowPage>
  );
};

export default LockScreen;
