import { RADII, SPACING } from '@daysheaf/config';
import { memo, useState } from 'react';
import { View } from 'react-native';
import IconButton from '../buttons/IconButton.js';
import Touchable from '../buttons/Touchable.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import AccountBadge from './AccountBadge.js';
import Avatar from './Avatar.js';

const SummaryLines = memo(function SummaryLines(props) {
  const { name, subject, snippet, timeText, markers, badge, isUnread } = props;
  const styles = useStyles();
  const renderLine = (text, variant, tone) => (
    <Text variant={variant} tone={tone} numberOfLines={1} style={styles.text}>
      {text}
    </Text>
  );
  return (
    <>
      <View style={styles.line}>
        {isUnread && <View style={styles.unreadDot} />}
        {renderLine(name, isUnread ? 'label' : 'body')}
        <Text variant="caption" tone={isUnread ? 'accent' : 'textMuted'}>
          {timeText}
        </Text>
      </View>
      <View style={styles.line}>
        {renderLine(subject, isUnread ? 'smallLabel' : 'small')}
        {markers.map(({ icon, tone = 'textMuted' }) => (
          <Icon key={icon} name={icon} size={16} tone={tone} />
        ))}
      </View>
      <View style={styles.line}>
        {renderLine(snippet, 'small', 'textMuted')}
        {badge && <AccountBadge {...badge} />}
      </View>
    </>
  );
});

/**
 * The summary of a message.
 * @param {object} props `name`, `subject`, `snippet`, `timeText`, `isUnread`, `onOpen`, and:
 * @param {{icon: string, label: string, tone?: string}[]} props.markers
 * @param {{name: string, colour: string}} [props.badge]
 * @param {boolean} [props.isCurrent] Whether the message is open beside the list.
 * @param {boolean} [props.isSelected] Undefined while no message is selected.
 * @param {() => void} [props.onToggle] Makes the avatar a checkbox, which a long press toggles too.
 * @param {object[]} [props.hoverActions] The props of `IconButton`s that a mouse reveals.
 * @param {() => void} [props.onPreload] Called when a pointer enters the row or a press begins.
 */
const MailRow = (props) => {
  const { name, subject, snippet, timeText, markers, badge, hoverActions } = props;
  const { isUnread, isCurrent, isSelected, onOpen, onToggle, onPreload } = props;
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isSelecting = isSelected !== undefined;
  const labelParts = [
    isUnread && 'Unread',
    name,
    subject,
    timeText,
    ...markers.map(({ label }) => label),
    badge?.name,
  ];
  const handlePointerEnter = ({ nativeEvent }) => {
    setIsHovered(nativeEvent.pointerType === 'mouse');
    onPreload?.();
  };

  return (
    <View
      onPointerEnter={handlePointerEnter}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        isHovered && styles.hovered,
        (isCurrent || isSelected) && styles.highlighted,
      ]}
    >
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={`Select ${subject}`}
          aria-checked={Boolean(isSelected)}
          onPress={onToggle}
          style={styles.checkbox}
          activeStyle={styles.transparent}
        >
          <Avatar
            name={name}
            icon={isSelected ? 'checkmark' : (isSelecting || isHovered) && 'square-outline'}
            isFilled={isSelected}
          />
        </Touchable>
      )}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-current={isCurrent}
        onPress={isSelecting ? onToggle : onOpen}
        onPressIn={onPreload}
        onLongPress={onToggle}
        style={[styles.content, onToggle && styles.contentAfterCheckbox]}
        activeStyle={styles.transparent}
      >
        <SummaryLines {...{ name, subject, snippet, timeText, markers, badge, isUnread }} />
      </Touchable>
      {isHovered && !isSelecting && hoverActions && (
        <View style={styles.hoverActions}>
          {hoverActions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { flexDirection: 'row', backgroundColor: colours.card },
  hovered: { backgroundColor: colours.hoverFill },
  highlighted: { backgroundColor: colours.accentFill },
  transparent: { backgroundColor: colours.transparent },
  checkbox: { width: 52, alignItems: 'center', paddingTop: SPACING.ms },
  content: { flex: 1, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.ms },
  contentAfterCheckbox: { paddingLeft: 2 },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, textAlign: 'left' },
  unreadDot: { width: 10, height: 10, borderRadius: RADII.round, backgroundColor: colours.accent },
  hoverActions: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.round,
    backgroundColor: colours.card,
  },
}));

export default MailRow;
