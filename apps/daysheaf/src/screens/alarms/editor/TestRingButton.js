import { NOTIFICATIONS, SECOND_MS } from '@daysheaf/config';
import { startTestRing } from '@daysheaf/store';
import { Button, Stack, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

const { testRingDelayMs } = NOTIFICATIONS;

/** Rings with the unsaved `label` and `sound`, in the same way as a real alarm. */
const TestRingButton = ({ label, sound }) => {
  const dispatch = useReportingDispatch();
  const { isInPage } = useServices().notifier;
  const [isWaiting, setIsWaiting] = useState(false);
  if (useDelayedFlag(isWaiting, testRingDelayMs)) setIsWaiting(false);
  const startTest = async () => setIsWaiting(await dispatch(startTestRing({ label, sound })));

  return (
    <Stack>
      <Button
        variant="secondary"
        icon="volume-high-outline"
        label="Test ring"
        onPress={startTest}
      />
      {isWaiting && (
        <Text role="status" variant="small" tone="accent" isCentred>
          The test rings in {testRingDelayMs / SECOND_MS} seconds.
          {!isInPage && ' Lock your phone to hear it as you will when asleep.'}
        </Text>
      )}
    </Stack>
  );
};

export default TestRingButton;
