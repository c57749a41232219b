import { Button, FlowPage, Notice, Stack } from '@daysheaf/ui';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PromptDeferredContext } from '../../context/PromptDeferredContext.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { useLockFlow } from '../../shared/useLockFlow.js';
import { useSignOut } from '../../shared/useSignOut.js';

const TITLE = 'Daysheaf is locked';

/** A page with the props of a `Dialog`, whose main action is the last. */
const LockPage = ({ title, message, actions, children }) => {
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <FlowPage
      title={title}
      description={message}
      headerAction={<Button variant="plain" label="Sign out" onPress={requestSignOut} />}
    >
      {children}
      <Stack>
        {[...actions].reverse().map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'plain'} {...action} />
        ))}
      </Stack>
      {signOutDialog}
    </FlowPage>
  );
};

const LockScreen = ({ isInBackground, onUnlock }) => {
  const { runFlow, stepView } = useLockFlow({ Frame: LockPage });
  const { runAction, pendingName } = useAsyncAction();
  const [wasRefused, setWasRefused] = useState(false);
  const isPromptDeferred = useContext(PromptDeferredContext) || isInBackground;
  const hasPromptedRef = useRef(false);

  const requestUnlock = () =>
    runAction('unlock', async () => {
      setWasRefused(false);
      if (await runFlow('unlockApp', { title: TITLE })) onUnlock();
      else setWasRefused(true);
    });

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isPromptDeferred || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestFirstUnlock();
  }, [isPromptDeferred]);

  const unlockAction = {
    icon: 'lock-open-outline',
    label: 'Unlock',
    isBusy: pendingName !== null,
    onPress: requestUnlock,
  };
  return (
    stepView ?? (
      <LockPage title={TITLE} message="Confirm that it’s you to continue." actions={[unlockAction]}>
        {wasRefused && (
          <Notice severity="warning" message="We couldn’t confirm that it’s you. Try again." />
        )}
      </LockPage>
    )
  );
};

export default LockScreen;
