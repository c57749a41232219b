import { LAYOUT, SPACING } from '@daysheaf/config';
import {
  BottomSheet,
  createStylesHook,
  IconButton,
  ScrollPage,
  SectionHeading,
  Text,
  TitleBar,
  useIsWideLayout,
} from '@daysheaf/ui';
import { memo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Display from './Display.js';
import HistoryList from './HistoryList.js';
import Keypad from './Keypad.js';
import { useCalculator } from './useCalculator.js';
import { useHardwareKeyboard } from './useHardwareKeyboard';

// Below this height, the app's bars, the display and six rows of keys do not fit.
const MIN_PORTRAIT_HEIGHT = 600;

const HistoryPane = memo(function HistoryPane({ onReuse }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label="History" style={styles.historyPane}>
      <ScrollPage contentStyle={styles.historyContent}>
        <SectionHeading title="History" />
        <HistoryList onReuse={onReuse} />
      </ScrollPage>
    </View>
  );
});

const CalculatorScreen = () => {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = height < MIN_PORTRAIT_HEIGHT && width > height;
  const hasHistoryPane = useIsWideLayout() && !isLandscape;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const displayRef = useRef(null);
  const { calculation, handleKey, pasteText, reuseTokens } = useCalculator();
  useHardwareKeyboard({ displayRef, onKey: handleKey, onPaste: pasteText });

  const historyAction = {
    icon: 'time-outline',
    label: 'History',
    onPress: () => setIsSheetOpen(true),
  };
  const reuseFromSheet = (tokens) => {
    setIsSheetOpen(false);
    reuseTokens(tokens);
  };

  return (
    <>
      {!isLandscape && (
        <TitleBar title="Calculator" actions={hasHistoryPane ? [] : [historyAction]} />
      )}
      <View style={styles.body}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={isLandscape ? styles.landscape : styles.portrait}
        >
          <View style={styles.displayColumn}>
            {isLandscape && (
              <View style={styles.compactTitle}>
                <Text variant="title" headingLevel={1} style={styles.fill}>
                  Calculator
                </Text>
                <IconButton {...historyAction} />
              </View>
            )}
            <Display calculation={calculation} scrollRef={displayRef} />
          </View>
          <Keypad
            isLandscape={isLandscape}
            style={isLandscape ? styles.landscapeKeypad : styles.portraitKeypad}
            onKey={handleKey}
          />
        </ScrollView>
        {hasHistoryPane && <HistoryPane onReuse={reuseTokens} />}
      </View>
      {isSheetOpen && (
        <BottomSheet title="History" onClose={() => setIsSheetOpen(false)}>
          <HistoryList onReuse={reuseFromSheet} />
        </BottomSheet>
      )}
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  portrait: {
    flexGrow: 1,
    width: '100%',
    maxWidth: LAYOUT.formMaxWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.ms,
  },
  landscape: { flexGrow: 1, flexDirection: 'row', gap: SPACING.ms, padding: SPACING.sm },
  displayColumn: { flex: 2, minHeight: 104 },
  compactTitle: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  portraitKeypad: { flex: 5, maxHeight: 480 },
  landscapeKeypad: { flex: 2.5, minWidth: 320 },
  historyPane: {
    width: '40%',
    maxWidth: LAYOUT.detailPaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colours.border,
  },
  historyContent: { flexGrow: 1, gap: 0, paddingTop: SPACING.xs },
}));

export default CalculatorScreen;
