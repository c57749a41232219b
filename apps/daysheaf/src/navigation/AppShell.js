import { selectAccess } from '@daysheaf/store';
import { BrandBar, IconButton } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import PaywallScreen from '../screens/paywall/PaywallScreen.js';
import PlanCheckScreen from '../screens/paywall/PlanCheckScreen.js';
import SyncStatusButton from '../screens/sync/SyncStatusButton.js';
import ReauthenticationNotice from '../shared/ReauthenticationNotice.js';
import AppMenu from './AppMenu.js';
import { SETTINGS_ID } from './destinations.js';

/**
 * Frames the tabs and guards the tools. The paywall replaces a tool without changing the route, so
 * the requested screen opens as soon as there is a plan.
 */
const AppShell = ({ state, navigation, children }) => {
  const access = useSelector(selectAccess);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openSettings = () => navigation.navigate(SETTINGS_ID);

  if (access !== 'granted' && state.routes[state.index].name !== SETTINGS_ID) {
    return access === 'unknown' ? (
      <PlanCheckScreen />
    ) : (
      <PaywallScreen onOpenSettings={openSettings} />
    );
  }
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.shell}>
      <BrandBar>
        <SyncStatusButton />
        <IconButton icon="menu" label="Menu" onPress={() => setIsMenuOpen(true)} />
      </BrandBar>
      <ReauthenticationNotice style={styles.banner} />
      {children}
      {isMenuOpen && <AppMenu onOpenSettings={openSettings} onClose={() => setIsMenuOpen(false)} />}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({ shell: { flex: 1 }, banner: { borderRadius: 0 } });

export default AppShell;
