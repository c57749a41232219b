import { selectMailAccounts } from '@daysheaf/store';
import { selectIsMailMuted, setMailMuted } from '@daysheaf/store/mail';
import { ListRow, Toggle } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useProfile } from '../../shared/useProfile.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const PHONE_DELAY_TEXT =
  'While Daysheaf is closed, new mail can be 15 minutes late or much later, as your phone decides.';
const BROWSER_DELAY_TEXT =
  'Only while a Daysheaf tab is open. New mail can be up to 5 minutes late.';

const AccountRow = ({ account: { id, label, address } }) => {
  const dispatch = useReportingDispatch();
  const isMuted = useSelector((state) => selectIsMailMuted(state, id));
  return (
    <ListRow
      icon="at-outline"
      title={label}
      description={label === address ? undefined : address}
      accessory={
        <Toggle
          label={`Mail notifications for ${label}`}
          isOn={!isMuted}
          onChange={(isOn) => dispatch(setMailMuted(id, !isOn))}
        />
      }
    />
  );
};

/** Says when mail notifies, above a switch for each account. */
const NotificationRows = () => {
  const accounts = useSelector(selectMailAccounts);
  const { isInPage } = useServices().notifier;
  const [{ lockEnabled }] = useProfile();
  const sentences = [
    'New mail, snoozes that end and unsent messages.',
    isInPage ? BROWSER_DELAY_TEXT : PHONE_DELAY_TEXT,
    accounts.length === 0 && 'Add a mail account under Accounts first.',
    accounts.length > 0 && lockEnabled && 'The app lock hides senders and subjects.',
  ];
  return (
    <>
      <ListRow icon="mail-outline" title="Mail" description={sentences.filter(Boolean).join(' ')} />
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
    </>
  );
};

export default NotificationRows;
