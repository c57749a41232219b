import { selectSession } from '@daysheaf/store';
import { ListGroup, ListRow } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useSignOut } from '../../shared/useSignOut.js';
import PageRow from './PageRow.js';

const AccountGroup = () => {
  const { user } = useSelector(selectSession);
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <>
      <ListGroup title="Account">
        <ListRow icon="person-circle-outline" title="Signed in" description={user?.email} />
        <PageRow
          pageId="sign-in-methods"
          icon="log-in-outline"
          title="Sign-in methods"
          description="Apple, Google and email"
        />
        <ListRow icon="log-out-outline" title="Sign out" tone="error" onPress={requestSignOut} />
      </ListGroup>
      {signOutDialog}
    </>
  );
};

export default AccountGroup;
