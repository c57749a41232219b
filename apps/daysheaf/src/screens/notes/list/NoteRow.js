import { SPACING } from '@daysheaf/config';
import { getNoteTitle } from '@daysheaf/core';
import { selectLiveRecord } from '@daysheaf/store';
import { Card, createStylesHook, Icon, IconButton, Touchable, useFormatter } from '@daysheaf/ui';
import SwipeRow from '@daysheaf/ui/SwipeRow';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatListTime } from '../../../shared/formatListTime.js';
import NoteSummary from './NoteSummary.js';

const listMarks = ({ pinned, locked, imageIds }) =>
  [
    pinned && { icon: 'pin', label: 'pinned', tone: 'accent' },
    locked && { icon: 'lock-closed', label: 'locked', tone: 'warning' },
    imageIds.length > 0 && { icon: 'image-outline', label: 'has images' },
  ].filter(Boolean);

// The first line of an untitled note is its title. A dot separates lines without punctuation.
function getPlainExcerpt(note) {
  const text = note.preview
    .split('\n')
    .slice(note.title.trim() ? 0 : 1)
    .join('\n')
    .replace(/([.,:;!?])\n/g, '$1 ')
    .replaceAll('\n', ' · ');
  return { title: [{ text: getNoteTitle(note) }], text: text ? [{ text }] : [] };
}

const NoteCard = ({ note, timeField, showsFolder, isCurrent, isSelected, ...callbacks }) => {
  const { getExcerpt = getPlainExcerpt, getActions, onOpen, onToggle, onShowActions } = callbacks;
  const styles = useStyles();
  const timeText = formatListTime(note[timeField], useFormatter());
  const folderName = useSelector((state) =>
    showsFolder ? selectLiveRecord(state, 'noteFolders', note.folderId)?.name : undefined,
  );
  const swipeProps = useMemo(() => {
    const actions = getActions([note]);
    return { leadingAction: actions.pin, trailingActions: [actions.delete, actions.move] };
  }, [getActions, note]);

  const title = getNoteTitle(note);
  const excerpt = getExcerpt(note);
  const marks = listMarks(note);
  const isSelecting = isSelected !== undefined;
  const label = [
    title,
    ...marks.map((mark) => mark.label),
    timeText,
    folderName && `in ${folderName}`,
    excerpt.text.map(({ text }) => text).join(''),
  ]
    .filter(Boolean)
    .join(', ');
  const roleProps = isSelecting
    ? { role: 'checkbox', 'aria-label': label, 'aria-checked': isSelected }
    : { 'aria-label': `Open ${label}`, 'aria-current': isCurrent };
  const isHighlighted = isSelected ?? isCurrent;

  return (
    <Card style={isHighlighted && styles.highlightedCard}>
      <SwipeRow contentKey={note.id} {...swipeProps}>
        <View style={styles.row}>
          <Touchable
            {...roleProps}
            onPress={() => (isSelecting ? onToggle : onOpen)(note.id)}
            onLongPress={() => onToggle(note.id)}
            style={styles.content}
            activeStyle={isHighlighted && styles.highlighted}
          >
            <NoteSummary {...excerpt} {...{ timeText, folderName, marks }} />
          </Touchable>
          <View style={[styles.accessory, isSelecting && styles.inert]}>
            {isSelecting ? (
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                tone={isSelected ? 'accent' : 'textMuted'}
              />
            ) : (
              <IconButton
                icon="ellipsis-horizontal"
                label={`Actions for ${title}`}
                onPress={() => onShowActions(note)}
              />
            )}
          </View>
        </View>
      </SwipeRow>
    </Card>
  );
};

/**
 * The row of the note `noteId`, which follows that record by itself. `timeField` names the time
 * that it shows, and `isSelected` is undefined outside the selection mode.
 */
const NoteRow = ({ noteId, ...cardProps }) => {
  const note = useSelector((state) => selectLiveRecord(state, 'notes', noteId));
  return note && <NoteCard note={note} {...cardProps} />;
};

const ACCESSORY_WIDTH = 52;

const useStyles = createStylesHook((colours) => ({
  row: { backgroundColor: colours.card },
  content: {
    gap: 2,
    paddingVertical: SPACING.ms,
    paddingLeft: SPACING.md,
    paddingRight: ACCESSORY_WIDTH,
  },
  highlighted: { backgroundColor: colours.accentFaintFill },
  highlightedCard: { borderColor: colours.accent },
  accessory: {
    position: 'absolute',
    right: 0,
    width: ACCESSORY_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
}));

export default memo(NoteRow);
