import { SPACING } from '@daysheaf/config';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Card from './Card.js';

/**
 * An item that can be ticked and opened.
 * @param {{title: string, isChecked: boolean, tags: {icon: string, label: string, tone?: string}[],
 *   onToggle: () => void, onOpen: () => void}} props
 */
const CheckRow = ({ title, isChecked, tags, onToggle, onOpen }) => {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isChecked && styles.checkedCard]}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={isChecked ? 'success' : 'controlBorder'}
        />
      </Touchable>
      <Touchable
        aria-label={[`Open ${title}`, ...tags.map(({ label }) => label)].join(', ')}
        onPress={onOpen}
        style={styles.content}
      >
        <Text tone={isChecked ? 'textMuted' : 'text'} style={isChecked && styles.checkedTitle}>
          {title}
        </Text>
        {tags.length > 0 && (
          <Stack direction="wrap" style={styles.tags}>
            {tags.map(({ icon, label, tone = 'textMuted' }) => (
              <Stack key={icon} direction="row" gap="xs">
                <Icon name={icon} size={14} tone={tone} />
                <Text variant="small" tone={tone}>
                  {label}
                </Text>
              </Stack>
            ))}
          </Stack>
        )}
      </Touchable>
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  card: { flexDirection: 'row' },
  checkedCard: { backgroundColor: colours.successFill },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, justifyContent: 'center', padding: SPACING.ms, paddingLeft: SPACING.xs },
  checkedTitle: { textDecorationLine: 'line-through' },
  tags: { columnGap: SPACING.ms, rowGap: 0 },
}));

export default CheckRow;
