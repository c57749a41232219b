import { createStore, registerNotificationHandlers, restoreSession } from '@daysheaf/store';
import { ToastHost } from '@daysheaf/ui';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from './context/ServicesContext.js';
import { ToolsContext } from './context/ToolsContext.js';
import AppearanceProvider from './root/AppearanceProvider.js';
import FormatterProvider from './root/FormatterProvider.js';
import SessionGate from './root/SessionGate.js';
import ErrorBoundary from './shared/ErrorBoundary.js';
import { TOOLS } from './toolRegistry.js';

const findLinkedTool = () =>
  Platform.OS === 'web'
    ? TOOLS.find(({ id }) => globalThis.location.pathname.split('/')[1] === id)
    : null;

/**
 * Creates the app's root component and starts reading the stored session.
 * @param {object} services The adapters listed in docs/architecture.md.
 * @returns {import('react').ComponentType}
 */
export function createApp(services) {
  const store = createStore(services);
  const linkedTool = findLinkedTool();
  store.dispatch(restoreSession(linkedTool?.startupCollections));
  store.dispatch(
    registerNotificationHandlers(TOOLS.flatMap((tool) => tool.loadBackgroundThunk ?? [])),
  );
  linkedTool?.Screen.preloadCode();
  preventAutoHideAsync();

  return function App() {
    return (
      <ServicesContext value={services}>
        <ToolsContext value={TOOLS}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <AppearanceProvider>
                <ErrorBoundary>
                  <FormatterProvider>
                    <SessionGate />
                  </FormatterProvider>
                </ErrorBoundary>
                <ToastHost />
              </AppearanceProvider>
            </SafeAreaProvider>
          </StoreProvider>
        </ToolsContext>
      </ServicesContext>
    );
  };
}
