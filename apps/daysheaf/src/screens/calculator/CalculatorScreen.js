import { LAYOUT, SPACING } from '@daysheaf/config';
import {
  createStylesHook,
  DetailPane,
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
const MIN_PORTRAIT_HEIGHT = 560;
// Below this height, a phone has no room for the full title bar.
const MIN_TITLE_BAR_HEIGHT = 640;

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
  const isWide = useIsWideLayout();
  const hasHistoryPane = isWide && !isLandscape;
  const hasTitleBar = hasHistoryPane || height >= MIN_TITLE_BAR_HEIGHT;
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isHistoryShown = isHistoryOpen && !hasHistoryPane;
  // A large phone in landscape opens a side pane, and has no room for both.
  const isKeypadReplaced = isHistoryShown && isWide;
  const displayRef = useRef(null);
  const { calculation, handleKey, pasteText, reuseTokens } = useCalculator();
  useHardwareKeyboard({
    displayRef,
    isPaused: isHistoryShown,
    onKey: handleKey,
    onPaste: pasteText,
  });

  const historyAction = {
    icon: 'time-outline',
    label: 'History',
    onPress: () => setIsHistoryOpen(true),
  };
  const reuseAndClose = (tokens) => {
    setIsHistoryOpen(false);
    reuseTokens(tokens);
  };

  return (
    <>
      {hasTitleBar && (
        <TitleBar title="Calculator" actions={hasHistoryPane ? [] : [historyAction]} />
      )}
      <View style={styles.body}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={isLandscape ? styles.landscape : styles.portrait}
        >
          <View style={styles.displayColumn}>
            {!hasTitleBar && (
              <View style={styles.compactTitle}>
                <Text variant="title" headingLevel={1} style={styles.fill}>
                  Calculator
                </Text>
                <IconButton {...historyAction} />
              </View>
            )}
            <Display calculation={calculation} scrollRef={displayRef} />
          </View>
          {!isKeypadReplaced && (
            <Keypad
              isLandscape={isLandscape}
              style={isLandscape ? styles.landscapeKeypad : styles.portraitKeypad}
              onKey={handleKey}
            />
          )}
        </ScrollView>
        {hasHistoryPane && <HistoryPane onReuse={reuseTokens} />}
        {isHistoryShown && (
          <DetailPane title="History" onClose={() => setIsHistoryOpen(false)}>
            <HistoryList onReuse={reuseAndClose} />
          </DetailPane>
        )}
      </View>
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  // The content has the viewport's height, and scrolls only below its minimum.
  portrait: {
    flex: 1,
    minHeight: 432,
    width: '100%',
    maxWidth: LAYOUT.formMaxWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.ms,
  },
  landscape: {
    flex: 1,
    minHeight: 210,
    flexDirection: 'row',
    gap: SPACING.ms,
    padding: SPACING.sm,
  },
  displayColumn: { flex: 2, minHeight: 104 },
  compactTitle: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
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
