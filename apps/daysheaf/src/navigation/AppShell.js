import { selectAccess } from '@daysheaf/store';
import { BrandBar, IconButton } from '@daysheaf/ui';
import { NavigationContext } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import NotificationHost from '../screens/notifications/NotificationHost.js';
import PaywallScreen from '../screens/paywall/PaywallScreen.js';
import PlanCheckScreen from '../screens/paywall/PlanCheckScreen.js';
import SyncStatusButton from '../screens/sync/SyncStatusButton.js';
import ToolEditorHost from '../screens/toolEditor/ToolEditorHost.js';
import ReauthenticationNotice from '../shared/ReauthenticationNotice.js';
import AppMenu from './AppMenu.js';
import { DESTINATIONS, isMenuScreen } from './destinations.js';

/**
 * Frames the tabs and guards the tools. The paywall replaces a tool without changing the route, so
 * the requested screen opens as soon as there is a plan.
 */
const AppShell = ({ state, navigation, children }) => {
  const access = useSelector(selectAccess);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openDestination = (id) => navigation.navigate(id);

  if (access !== 'granted' && !isMenuScreen(DESTINATIONS[state.index])) {
    return access === 'unknown' ? (
      <PlanCheckScreen />
    ) : (
      <PaywallScreen onOpenSettings={() => openDestination('settings')} />
    );
  }
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      <BrandBar>
        <SyncStatusButton />
        <IconButton icon="menu" label="Menu" onPress={() => setIsMenuOpen(true)} />
      </BrandBar>
      <ReauthenticationNotice isBanner />
      <NotificationHost navigation={navigation} />
      <ToolEditorHost>{children}</ToolEditorHost>
      {access === 'granted' && (
        <NavigationContext value={navigation}>
          {DESTINATIONS.map(({ id, Background }) => Background && <Background key={id} />)}
        </NavigationContext>
      )}
      {isMenuOpen && (
        <AppMenu onOpenDestination={openDestination} onClose={() => setIsMenuOpen(false)} />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({ shell: { flex: 1 } });

export default AppShell;
