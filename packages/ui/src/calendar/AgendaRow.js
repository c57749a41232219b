import { SPACING } from '@daysheaf/config';
import { useWindowDimensions, View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import Card from '../lists/Card.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** One event in a list: a time column, the title and details, and an edge in `colour`. */
const AgendaRow = ({
  title,
  timeText,
  timeCaption,
  details,
  colour,
  isCurrent,
  isPast,
  onPress,
}) => {
  const styles = useStyles();
  const timeWidth = 72 * useWindowDimensions().fontScale;
  const tone = isPast ? 'textMuted' : 'text';
  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <View style={[styles.edge, colour && { backgroundColor: colour }]} />
      <Touchable
        aria-label={[title, isCurrent && 'now', timeText, timeCaption, details]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <View style={{ width: timeWidth }}>
          <Text variant="smallLabel" tone={tone} style={styles.time}>
            {timeText}
          </Text>
          {timeCaption && (
            <Text variant="caption" tone="textMuted" style={styles.timeCaption}>
              {timeCaption}
            </Text>
          )}
        </View>
        <View style={styles.texts}>
          <Text tone={tone}>{title}</Text>
          <Text variant="small" tone="textMuted" numberOfLines={2}>
            {details}
          </Text>
        </View>
        {isCurrent && (
          <Text variant="captionLabel" tone="accent" style={styles.time}>
            Now
          </Text>
        )}
      </Touchable>
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  card: { flexDirection: 'row' },
  current: { backgroundColor: colours.accentFaintFill },
  edge: { width: 4, backgroundColor: colours.controlBorder },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.ms, padding: SPACING.ms },
  time: { lineHeight: 24 },
  timeCaption: { lineHeight: 20 },
  texts: { flex: 1 },
}));

export default AgendaRow;
