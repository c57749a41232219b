import { loadSignInMethods } from '@daysheaf/store/signInMethods';
import { Button, ScrollPage, StatusMessage } from '@daysheaf/ui';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import { useLoadedValue } from '../../../shared/useLoadedValue.js';
import MethodList from './MethodList.js';

const Content = () => {
  const dispatch = useDispatch();
  const { value: methods, failure } = useLoadedValue(() => dispatch(loadSignInMethods()));
  if (failure) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title="Your sign-in methods didn’t load"
        description={failure.message}
      >
        <Button label="Try again" onPress={failure.retry} />
      </StatusMessage>
    );
  }
  if (!methods) return <StatusMessage />;
  return (
    <ScrollPage>
      <MethodList initialMethods={methods} />
    </ScrollPage>
  );
};

/** The methods load at each visit, because another device can change them. */
const SignInMethodsScreen = () => (
  <>
    <MenuScreenTitleBar parentId="settings" title="Sign-in methods" />
    {useIsFocused() && <Content />}
  </>
);

export default SignInMethodsScreen;
