import { SPACING } from '@daysheaf/config';
import { Icon, Text } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import HighlightedText from '../search/HighlightedText.js';

/** The lines of a note's row. `title` and `text` are segments of `HighlightedText`. */
const NoteSummary = ({ title, text, timeText, folderName, marks }) => (
  <>
    <HighlightedText segments={title} variant="label" numberOfLines={1} style={styles.text} />
    {text.length > 0 && (
      <HighlightedText
        segments={text}
        variant="small"
        tone="textMuted"
        numberOfLines={2}
        style={styles.text}
      />
    )}
    <View style={styles.details}>
      {marks.map(({ icon, tone = 'textMuted' }) => (
        <Icon key={icon} name={icon} size={14} tone={tone} />
      ))}
      <Text variant="caption" tone="textMuted" numberOfLines={1} style={styles.detailText}>
        {folderName ? `${timeText} · ${folderName}` : timeText}
      </Text>
    </View>
  </>
);

const styles = StyleSheet.create({
  text: { textAlign: 'left' },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detailText: { flex: 1, textAlign: 'left' },
});

export default NoteSummary;
