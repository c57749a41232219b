import { RADII, SPACING } from '@daysheaf/config';
import { Card, createStylesHook, Icon, ignoreDoublePress, Text, Touchable } from '@daysheaf/ui';
import { memo, useEffect, useRef } from 'react';
import ReorderHandle from '../../shared/ReorderHandle.js';

/** One tool in the editor, with its drag handle and its pin switch. */
const ToolRow = ({ id, title, icon, index, isPinned, reorderer, onTogglePin }) => {
  const styles = useStyles();
  const rowRef = useRef(null);
  // A browser does not scroll to a control that moves while it has the keyboard focus.
  useEffect(() => {
    rowRef.current?.querySelector?.(':focus-visible')?.scrollIntoView({ block: 'nearest' });
  }, [index]);
  const tone = isPinned ? 'accent' : 'textMuted';
  return (
    <Card ref={rowRef} style={[styles.row, isPinned && styles.pinnedRow]}>
      <ReorderHandle rowKey={id} title={title} reorderer={reorderer} />
      <Icon name={`${icon}-outline`} tone="accent" />
      <Text style={styles.title}>{title}</Text>
      <Touchable
        role="switch"
        aria-label={`Pin ${title}`}
        aria-checked={isPinned}
        onPress={ignoreDoublePress(() => onTogglePin(id))}
        style={styles.pinSwitch}
      >
        <Text variant="smallLabel" tone={tone} maxFontSizeMultiplier={1.4}>
          {isPinned ? 'Pinned' : 'Pin'}
        </Text>
        <Icon name={isPinned ? 'bookmark' : 'bookmark-outline'} size={18} tone={tone} />
      </Touchable>
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pinnedRow: { backgroundColor: colours.accentFaintFill },
  title: { flex: 1, marginLeft: SPACING.sm },
  pinSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADII.card,
  },
}));

export default memo(ToolRow);
