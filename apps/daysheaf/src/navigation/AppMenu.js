import { selectSession } from '@daysheaf/store';
import { ListRow, SidePanel, Toggle } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppLock } from '../context/AppLockContext.js';
import { useUpdate } from '../screens/updates/useUpdate.js';
import { useSignOut } from '../shared/useSignOut.js';
import { useThemeMode } from '../shared/useThemeMode.js';
import { DESTINATIONS } from './destinations.js';

const AppMenu = ({ onOpenDestination, onClose }) => {
  const { user } = useSelector(selectSession);
  const { scheme, setThemeMode } = useThemeMode();
  const { isEnabled: isLockEnabled, lockApp } = useAppLock();
  const { requestSignOut, signOutDialog } = useSignOut();
  const { version: updateVersion, startUpdate } = useUpdate();
  const closeBefore = (action) => () => {
    onClose();
    action();
  };

  return (
    <SidePanel title="Menu" onClose={onClose}>
      <ListRow icon="person-circle-outline" title="Signed in" description={user?.email} />
      {updateVersion && (
        <ListRow
          icon="arrow-up-circle-outline"
          title="Update available"
          description={`Version ${updateVersion}`}
          tone="accent"
          onPress={closeBefore(startUpdate)}
        />
      )}
      <ListRow
        icon="moon-outline"
        title="Dark mode"
        accessory={
          <Toggle
            label="Dark mode"
            isOn={scheme === 'dark'}
            onChange={(isOn) => setThemeMode(isOn ? 'dark' : 'light')}
          />
        }
      />
      {DESTINATIONS.filter(({ isInMenu }) => isInMenu).map(({ id, icon, title }) => (
        <ListRow
          key={id}
          icon={`${icon}-outline`}
          title={title}
          onPress={closeBefore(() => onOpenDestination(id))}
        />
      ))}
      {isLockEnabled && (
        <ListRow icon="lock-closed-outline" title="Lock" onPress={closeBefore(lockApp)} />
      )}
      <ListRow icon="log-out-outline" title="Sign out" tone="error" onPress={requestSignOut} />
      {signOutDialog}
    </SidePanel>
  );
};

export default AppMenu;
