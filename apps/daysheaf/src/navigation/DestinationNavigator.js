import { useIsWideLayout } from '@daysheaf/ui';
import {
  createNavigatorFactory,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Activity } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ErrorBoundary from '../shared/ErrorBoundary.js';
import RecordScreen from './RecordScreen.js';

/** A stack that keeps its first route visible and renders its top route beside it. */
const SplitNavigator = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const renderRoute = (index) => descriptors[state.routes[index].key].render();
  return (
    <NavigationContent>
      <View role="main" style={[styles.split, !isFocused && styles.inactive]}>
        <View style={[styles.main, isWide && styles.wideMain]}>
          <ErrorBoundary>{renderRoute(0)}</ErrorBoundary>
        </View>
        {isFocused && state.index > 0 && renderRoute(state.index)}
      </View>
    </NavigationContent>
  );
};

const Split = createNavigatorFactory(SplitNavigator)();

/** One destination's screen, with the record that was opened from it. */
const DestinationNavigator = ({ destination: { title, Screen, pausesWhenHidden } }) => {
  const mode = !useIsFocused() && pausesWhenHidden ? 'hidden' : 'visible';
  const renderLayout = ({ children }) => <Activity mode={mode}>{children}</Activity>;
  return (
    <Split.Navigator screenOptions={{ title }}>
      <Split.Screen name="Main" component={Screen} layout={renderLayout} />
      <Split.Screen name="Record" component={RecordScreen} />
    </Split.Navigator>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  wideMain: { minWidth: 300 },
  // A browser keeps the controls of a covered tab in the focus order unless they are hidden.
  inactive: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});

export default DestinationNavigator;
