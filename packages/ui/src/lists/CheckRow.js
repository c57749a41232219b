import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { ignoreDoublePress } from '../buttons/ignoreDoublePress.js';
import Touchable from '../buttons/Touchable.js';
import ColourDot from '../general/ColourDot.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Card from './Card.js';

function getMarkProps(isChecked, isSelected) {
  if (isSelected) return { name: 'checkbox', tone: 'accent' };
  if (isSelected === false) return { name: 'square-outline', tone: 'controlBorder' };
  if (isChecked) return { name: 'checkmark-circle', tone: 'success' };
  return { name: 'ellipse-outline', tone: 'controlBorder' };
}

/**
 * An item that can be ticked, opened and selected.
 * @param {object} props `title`, `isChecked`, `onToggle`, `onOpen`, and:
 * @param {{label: string, icon?: string, colour?: string, tone?: string,
 *   isLabelHidden?: boolean}[]} props.details A hidden label is only part of the accessible name.
 * @param {boolean} [props.isSelected] Unless it is undefined, any press calls `onSelect`.
 * @param {() => void} [props.onSelect] Also called by a long press.
 * @param {import('react').ReactNode} [props.children] Trailing controls.
 */
const CheckRow = (props) => {
  const { title, details, isChecked, isSelected, onToggle, onOpen, onSelect, children } = props;
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const description = [title, ...details.map(({ label }) => label)].join(', ');
  const markProps = isSelecting
    ? { 'aria-hidden': true, tabIndex: -1, onPress: onSelect }
    : {
        role: 'checkbox',
        'aria-label': title,
        'aria-checked': isChecked,
        onPress: ignoreDoublePress(onToggle),
      };
  return (
    <Card style={[styles.card, isChecked && styles.checkedCard, isSelected && styles.selectedCard]}>
      <Touchable {...markProps} style={styles.mark}>
        <Icon size={28} {...getMarkProps(isChecked, isSelected)} />
      </Touchable>
      <Touchable
        aria-label={`${isSelecting ? 'Select' : 'Open'} ${description}`}
        {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
        onPress={isSelecting ? onSelect : onOpen}
        onLongPress={onSelect}
        style={styles.content}
      >
        <Text tone={isChecked ? 'textMuted' : 'text'} style={isChecked && styles.checkedTitle}>
          {title}
        </Text>
        {details.length > 0 && (
          <View style={styles.details}>
            {details.map(({ icon, colour, label, tone = 'textMuted', isLabelHidden }, index) => (
              <View key={index} style={styles.detail}>
                {icon && <Icon name={icon} size={14} tone={tone} />}
                {colour && <ColourDot colour={colour} size={10} />}
                {!isLabelHidden && (
                  <Text variant="small" tone={tone} numberOfLines={2} style={styles.detailText}>
                    {label}
                  </Text>
                )}
              </View>
            ))}
          </View>
        )}
      </Touchable>
      {children}
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  checkedCard: { backgroundColor: colours.successFill },
  selectedCard: { borderColor: colours.accent, backgroundColor: colours.accentFaintFill },
  mark: { width: 52, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.ms,
    paddingLeft: SPACING.xs,
    userSelect: 'none',
  },
  checkedTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.ms },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detailText: { flexShrink: 1 },
}));

export default CheckRow;
