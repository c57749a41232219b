import { selectSession } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Asks for a new sign-in after the server has refused the session; otherwise renders nothing. */
const ReauthenticationNotice = ({ isBanner }) => {
  const navigation = useNavigation();
  if (!useSelector(selectSession).needsSignIn) return null;
  return (
    <Notice
      severity="warning"
      message="Sign in again to keep syncing. Your changes are safe on this device."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      isBanner={isBanner}
    />
  );
};

export default ReauthenticationNotice;
