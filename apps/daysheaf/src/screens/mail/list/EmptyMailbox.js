import { selectIsMailOffline, selectMailProblems } from '@daysheaf/store/mail';
import { StatusMessage } from '@daysheaf/ui';
import { useSelector } from 'react-redux';

/** Says why a view lists nothing. It claims an empty mailbox only if every account has answered. */
const EmptyMailbox = ({ view, mailbox, isBusy }) => {
  const isIncomplete = useSelector(
    (state) => selectIsMailOffline(state) || selectMailProblems(state, view).length > 0,
  );
  if (isBusy) return <StatusMessage title={view.query ? 'Searching' : 'Fetching your mail'} />;
  if (isIncomplete) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={view.query ? 'No matches on this device' : 'Nothing here on this device'}
        description="There may be more once your accounts can be reached."
      />
    );
  }
  if (view.query) {
    return (
      <StatusMessage
        icon="search-outline"
        title="No matches"
        description="Try fewer words. To search Junk or Trash, open it first."
      />
    );
  }
  return view.isUnreadOnly ? (
    <StatusMessage
      icon="mail-open-outline"
      title="No unread mail"
      description="Turn off the Unread filter to see everything."
    />
  ) : (
    <StatusMessage
      icon={mailbox.icon}
      title={`Nothing in ${mailbox.name}`}
      description={mailbox.hint}
    />
  );
};

export default EmptyMailbox;
