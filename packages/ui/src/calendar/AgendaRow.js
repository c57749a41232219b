import { SPACING } from '@daysheaf/config';
import { useWindowDimensions, View } from 'react-native';
import Touchable from '../buttons/Touchable.js';
import Text from '../general/Text.js';
import Card from '../lists/Card.js';
import { createStylesHook } from '../theme/ThemeProvider.js';

/**
 * One event in a list: a time column, the title and details, and an edge in `colour`. `dayText` is
 * only for screen readers.
 */
const AgendaRow = ({
  title,
  timeText,
  timeCaption,
  dayText,
  details,
  colour,
  isCurrent,
  isPast,
  isDeclined,
  onPress,
}) => {
  const styles = useStyles();
  const timeWidth = 72 * useWindowDimensions().fontScale;
  const tone = isPast || isDeclined ? 'textMuted' : 'text';
  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <Touchable
        aria-label={[title, isCurrent && 'now', timeText, timeCaption, dayText, details]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={[styles.content, colour && { borderLeftColor: colour }]}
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
          <Text tone={tone} style={isDeclined && styles.declined}>
            {title}
          </Text>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.ms,
    padding: SPACING.ms,
    borderLeftWidth: 4,
    borderLeftColor: colours.controlBorder,
  },
  time: { lineHeight: 24 },
  timeCaption: { lineHeight: 20 },
  texts: { flex: 1 },
  declined: { textDecorationLine: 'line-through' },
}));

export default AgendaRow;
