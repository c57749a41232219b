import { LAYOUT, SPACING } from '@daysheaf/config';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandMark from '../general/BrandMark.js';
import Text from '../general/Text.js';
import Wordmark from '../general/Wordmark.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import ScrollPage from './ScrollPage.js';
import Stack from './Stack.js';
import { useIsWideLayout } from './useIsWideLayout.js';

/**
 * A full-window step in front of the tools, such as sign-in. Wide windows add a brand panel.
 * In narrow ones, `footer` stays in view while `children` scroll.
 */
const FlowPage = ({ title, description, headerAction, progress, footer, children }) => {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { top: paddingTop, bottom: bottomInset } = useSafeAreaInsets();
  const hasFixedFooter = footer && !isWide;
  return (
    <View role="main" style={[styles.page, { paddingTop }]}>
      {isWide && (
        <View style={styles.brandPanel}>
          <BrandMark size={144} />
          <Text variant="display" isCentred>
            Your whole day,{'\n'}in one place
          </Text>
          <Text tone="textMuted" isCentred>
            On your phone and your computer, online or off.
          </Text>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <View style={styles.header}>
          <Wordmark />
          {headerAction}
        </View>
        <ScrollPage
          maxWidth={LAYOUT.formMaxWidth}
          contentStyle={[
            isWide && styles.centredContent,
            hasFixedFooter && styles.contentAboveFooter,
          ]}
        >
          {progress}
          <Stack>
            <Text variant="headline" headingLevel={1}>
              {title}
            </Text>
            {description && <Text tone="textMuted">{description}</Text>}
          </Stack>
          {children}
          {isWide && footer}
        </ScrollPage>
        {hasFixedFooter && (
          <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.sm }]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colours.background },
  brandPanel: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    backgroundColor: colours.accentFaintFill,
  },
  form: { flex: 3 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  centredContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: 80 },
  contentAboveFooter: { paddingBottom: SPACING.md },
  footer: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  footerContent: { width: '100%', maxWidth: LAYOUT.formMaxWidth, paddingHorizontal: SPACING.md },
}));

export default FlowPage;
