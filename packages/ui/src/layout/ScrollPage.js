import { LAYOUT, SPACING } from '@daysheaf/config';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling body of a screen: one centred column of at most `maxWidth`. */
const ScrollPage = ({ maxWidth = LAYOUT.contentMaxWidth, contentStyle, ...scrollViewProps }) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { maxWidth, paddingBottom }, contentStyle]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', padding: SPACING.md, gap: SPACING.lg },
});

export default ScrollPage;
