import { selectDevicePreference, selectSession } from '@daysheaf/store';
import { useColours } from '@daysheaf/ui';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen.js';
import SignInScreen from '../screens/signIn/SignInScreen.js';
import { LINKING } from './linking.js';
import TabNavigator from './TabNavigator.js';

const RootStack = createStackNavigator();
// Without `flex`, a card grows with its content on the web, and lists get no scroll container.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Daysheaf` : 'Daysheaf'),
};

const ROUTES = {
  Welcome: { component: OnboardingScreen, options: { title: 'Welcome' } },
  SignIn: { component: SignInScreen, options: { title: 'Sign in' } },
  Tabs: { component: TabNavigator },
};

/** The first name is the default route. */
function listRouteNames({ status, needsSignIn }, hasSignedIn) {
  if (status === 'signedIn') return needsSignIn ? ['Tabs', 'SignIn'] : ['Tabs'];
  return hasSignedIn ? ['SignIn', 'Welcome'] : ['Welcome', 'SignIn'];
}

const createNavigationTheme = (colours) => ({
  ...DefaultTheme,
  colors: {
    primary: colours.accent,
    background: colours.background,
    card: colours.surface,
    text: colours.text,
    border: colours.border,
    notification: colours.error,
  },
});

/** The root stack. A route exists only while the session allows it, which also guards deep links. */
const RootNavigator = () => {
  const colours = useColours();
  const theme = useMemo(() => createNavigationTheme(colours), [colours]);
  const session = useSelector(selectSession);
  const hasSignedIn = useSelector((state) => selectDevicePreference(state, 'hasSignedIn'));

  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <RootStack.Navigator
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {listRouteNames(session, hasSignedIn).map((name) => (
          <RootStack.Screen key={name} name={name} {...ROUTES[name]} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
