import { selectSession } from '@daysheaf/store';
import { Button } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import CodeStep from './CodeStep.js';
import EmailStep from './EmailStep.js';

const getTitle = (user, params) => {
  if (user) return 'Sign in again';
  return params?.account === 'new' ? 'Create your account' : 'Sign in';
};

/** Sign-up, sign-in, and signing in again after the server has refused a session. */
const SignInScreen = ({ route, navigation }) => {
  const { user } = useSelector(selectSession);
  const [emailText, setEmailText] = useState(user?.email ?? '');
  const [codeRecipient, setCodeRecipient] = useState(null);
  const { auth, logger } = useServices();

  // Loads the auth SDK early: Safari blocks a sign-in pop-up that opens long after the press.
  useEffect(() => {
    auth.getCurrentUser().catch((error) => logger.warn('authPreloadFailed', error));
  }, [auth, logger]);

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} onChangeAddress={() => setCodeRecipient(null)} />;
  }
  return (
    <EmailStep
      title={getTitle(user, route.params)}
      headerAction={
        navigation.canGoBack() && (
          <Button variant="plain" label="Back" onPress={navigation.goBack} />
        )
      }
      emailText={emailText}
      onChangeEmailText={setEmailText}
      onCodeSent={setCodeRecipient}
    />
  );
};

export default SignInScreen;
