import { ListRow, showToast, Toggle } from '@daysheaf/ui';
import { useAppLock } from '../../context/AppLockContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { useProfile } from '../../shared/useProfile.js';

const AppLockRow = () => {
  const { localAuthentication } = useServices();
  const { isSupported } = useAppLock();
  const { runAction, failure } = useAsyncAction();
  const [profile, updateProfile] = useProfile();

  const setLockEnabled = (lockEnabled) =>
    runAction('lock', async () => {
      const promptMessage = `Turn the app lock ${lockEnabled ? 'on' : 'off'}`;
      if (isSupported === false || (await localAuthentication.authenticate({ promptMessage }))) {
        await updateProfile({ lockEnabled });
      } else {
        showToast({ message: 'We couldn’t confirm that it’s you.', isError: true });
      }
    });

  const description =
    isSupported === false
      ? 'For your other devices. This one has no face, fingerprint or passcode lock.'
      : 'Unlock when you open Daysheaf, and after a minute away';
  return (
    <ListRow
      icon="lock-closed-outline"
      title="App lock"
      description={failure?.message ?? description}
      accessory={<Toggle label="App lock" isOn={profile.lockEnabled} onChange={setLockEnabled} />}
    />
  );
};

export default AppLockRow;
