import { selectActiveNoteKeys } from '@daysheaf/store';
import { ListGroup, ListRow, Toggle } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppLock } from '../../context/AppLockContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLoadedValue } from '../../shared/useLoadedValue.js';
import { useLockFlow } from '../../shared/useLockFlow.js';
import { useProfile } from '../../shared/useProfile.js';

const LockGroup = () => {
  const { keyVault } = useServices();
  const { isEnabled, isSupported } = useAppLock();
  const { runFlow, stepView } = useLockFlow();
  const [{ lockEnabled }, updateProfile] = useProfile();
  const hasPasscode = useSelector(selectActiveNoteKeys).length > 0;
  const { value: vaultState } = useLoadedValue(keyVault.getState);

  const setLockEnabled = async (isOn) => {
    if (await runFlow('confirmLockChange', { isOn })) updateProfile({ lockEnabled: isOn });
  };

  const flowRows = [
    !hasPasscode && {
      flowName: 'createPasscode',
      icon: 'keypad-outline',
      title: 'Set a passcode',
      description: 'For the app lock and locked notes',
    },
    hasPasscode && { flowName: 'changePasscode', icon: 'keypad-outline', title: 'Change passcode' },
    hasPasscode && {
      flowName: 'replaceRecoveryCode',
      icon: 'key-outline',
      title: 'New recovery code',
    },
    hasPasscode &&
      isSupported &&
      vaultState?.promptsToStore && {
        flowName: 'registerDevice',
        icon: 'finger-print-outline',
        title: 'Set up screen lock in this browser',
      },
  ].filter(Boolean);

  return (
    <>
      <ListGroup title="Lock">
        <ListRow
          icon="lock-closed-outline"
          title="App lock"
          description={
            lockEnabled && !isEnabled
              ? 'This device has no screen lock, so it stays open until you set a passcode.'
              : 'Unlock when you open Daysheaf, and after a minute away'
          }
          accessory={<Toggle label="App lock" isOn={lockEnabled} onChange={setLockEnabled} />}
        />
        {flowRows.map(({ flowName, ...rowProps }) => (
          <ListRow
            key={rowProps.icon}
            {...rowProps}
            trailingIcon="chevron-forward"
            onPress={() => runFlow(flowName)}
          />
        ))}
      </ListGroup>
      {stepView}
    </>
  );
};

export default LockGroup;
