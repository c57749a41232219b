import { useIsWideLayout } from '@daysheaf/ui';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import UpdateNotice from '../screens/updates/UpdateNotice.js';
import AppShell from './AppShell.js';
import DestinationNavigator from './DestinationNavigator.js';
import { DESTINATIONS } from './destinations.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();
const renderShell = (props) => (
  <>
    <AppShell {...props} />
    <UpdateNotice />
  </>
);
const renderTabBar = (props) => <TabBar {...props} />;

/** The signed-in app: bottom tabs in narrow windows, a sidebar in wide ones. */
const TabNavigator = () => (
  <Tabs.Navigator
    backBehavior="fullHistory"
    layout={renderShell}
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false, tabBarPosition: useIsWideLayout() ? 'left' : 'bottom' }}
  >
    {DESTINATIONS.map((destination) => (
      <Tabs.Screen
        key={destination.id}
        name={destination.id}
        options={{ title: destination.title }}
      >
        {() => <DestinationNavigator destination={destination} />}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
