import {
  restoreSession,
  selectSession,
  startBackgroundWork,
  stopBackgroundWork,
} from '@daysheaf/store';
import { Button, StatusMessage } from '@daysheaf/ui';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTools } from '../context/ToolsContext.js';
import RootNavigator from '../navigation/RootNavigator.js';
import AppLock from '../screens/lock/AppLock.js';
import { describeFailure } from '../shared/describeFailure.js';
import ErrorBoundary from '../shared/ErrorBoundary.js';
import { preloadLazyModules } from '../shared/lazyModules.js';
import { runAfterFirstPaint } from '../shared/runAfterFirstPaint.js';

/** Shows the app once the stored session is read, then starts sync and preloading. */
const SessionGate = () => {
  const dispatch = useDispatch();
  const tools = useTools();
  const { status, failureReason } = useSelector(selectSession);
  const isRestoring = status === 'restoring';
  const isReady = !isRestoring && status !== 'failed';

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring]);

  useEffect(() => {
    if (!isReady) return undefined;
    const cancelStart = runAfterFirstPaint(() => {
      dispatch(startBackgroundWork());
      preloadLazyModules();
    });
    return () => {
      cancelStart();
      dispatch(stopBackgroundWork());
    };
  }, [dispatch, isReady]);

  if (isRestoring) return null;
  if (!isReady) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="Daysheaf can’t open your data"
        description={describeFailure({ reason: failureReason })}
      >
        <Button label="Try again" onPress={() => dispatch(restoreSession())} />
      </StatusMessage>
    );
  }
  return tools.reduce(
    (children, { Gate }) => (Gate ? <Gate>{children}</Gate> : children),
    <ErrorBoundary>
      <AppLock>
        <RootNavigator />
      </AppLock>
    </ErrorBoundary>,
  );
};

export default SessionGate;
