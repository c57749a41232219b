import { selectSession } from '@daysheaf/store';
import { Button, Text } from '@daysheaf/ui';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSignOut } from '../../shared/useSignOut.js';

/** Names the signed-in account, because a subscriber may have signed in to the wrong one. */
const AccountFooter = () => {
  const { user } = useSelector(selectSession);
  const { requestSignOut, signOutDialog } = useSignOut({ confirmsWhenSynced: false });
  return (
    <View>
      <Text variant="small" tone="textMuted" isCentred>
        {user?.email ? `Signed in as ${user.email}` : 'Signed in without an email address'}
      </Text>
      <Button variant="plain" label="Sign in another way" onPress={requestSignOut} />
      {signOutDialog}
    </View>
  );
};

export default AccountFooter;
