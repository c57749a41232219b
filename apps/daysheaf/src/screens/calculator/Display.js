import { SPACING } from '@daysheaf/config';
import { formatDisplay } from '@daysheaf/core/calculator';
import { createStylesHook, Text, useFormatter } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';

const MAX_FONT_SIZE = 48;
const MIN_FONT_SIZE = 20;
const LINE_HEIGHT_RATIO = 1.25;
const SMALL_LINE_HEIGHT = 32;
// The advance of Inter's tabular digits, in em.
const DIGIT_WIDTH = 0.65;

// Phones have no such role. A real text field would open their soft keyboard.
const EXPRESSION_PROPS = Platform.select({
  web: { role: 'textbox', 'aria-label': 'Expression', 'aria-readonly': true, tabIndex: 0 },
  default: {},
});

// The size at which `text` fits one line of `width`. At the minimum, it wraps.
function fitFont(text, width, maxFontSize) {
  const fittingSize = Math.floor(width / (Math.max(text.length, 1) * DIGIT_WIDTH));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));
  return { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

/** The expression above its result. The expression is the larger until Equals. */
const Display = ({ calculation, scrollRef }) => {
  const { expression, closers, result, message } = formatDisplay(calculation, useFormatter());
  const styles = useStyles();
  const [layout, setLayout] = useState({ width: Infinity, height: Infinity });
  const [isFocused, setIsFocused] = useState(false);
  const width = layout.width - 2 * SPACING.xs;
  const largeFontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor((layout.height - SMALL_LINE_HEIGHT) / LINE_HEIGHT_RATIO),
  );
  const isFinished = calculation.source !== null;
  const expressionFont = fitFont(
    expression + closers,
    width,
    isFinished ? MIN_FONT_SIZE : largeFontSize,
  );
  const resultFont = fitFont(result, width, isFinished ? largeFontSize : 24);
  const announcement = message || (isFinished ? result : '');

  // Phones do not treat these roles as live regions. In a browser the call does nothing.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={styles.display} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <ScrollView
        ref={scrollRef}
        {...EXPRESSION_PROPS}
        style={styles.expression}
        contentContainerStyle={styles.expressionContent}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      >
        <Text
          tone={isFinished ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={[styles.digits, styles.caret, isFocused && styles.focused, expressionFont]}
        >
          {expression}
          {closers !== '' && (
            <Text tone="textMuted" style={expressionFont}>
              {closers}
            </Text>
          )}
        </Text>
      </ScrollView>
      <Text
        role="status"
        aria-label={Platform.select({ web: 'Result', default: `Result ${result}` })}
        variant={isFinished ? 'subtitle' : 'body'}
        tone={isFinished ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
        selectable
        style={[styles.digits, styles.line, resultFont, !message && styles.reservedLine]}
      >
        {result}
      </Text>
      {message !== '' && (
        <Text role="alert" variant="small" tone="error" style={[styles.line, styles.message]}>
          {message}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  display: { flex: 1 },
  expression: {
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  caret: { paddingRight: 2, borderRightWidth: 2, borderColor: colours.transparent },
  focused: { borderColor: colours.accent },
  expressionContent: { flexGrow: 1, justifyContent: 'flex-end', paddingLeft: SPACING.xs },
  digits: { textAlign: 'right', writingDirection: 'ltr', fontVariant: ['tabular-nums'] },
  line: { paddingHorizontal: SPACING.xs },
  reservedLine: { minHeight: 30 },
  message: { minHeight: 30, textAlign: 'right' },
}));

export default Display;
