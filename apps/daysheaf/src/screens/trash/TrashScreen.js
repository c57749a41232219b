import { DAY_MS, SPACING, TRASH_RETENTION_MS } from '@daysheaf/config';
import { selectTrashEntries } from '@daysheaf/store/trash';
import { Button, ContentColumn, StatusMessage, Text, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../shared/loadingState.js';
import MenuScreenTitleBar from '../../shared/MenuScreenTitleBar.js';
import EmptyTrashDialog from './EmptyTrashDialog.js';
import TrashRow from './TrashRow.js';

const RETENTION_TEXT = `${TRASH_RETENTION_MS / DAY_MS} days`;

const renderRow = (entry) => <TrashRow entry={entry} />;

const EntryList = ({ entries, onEmpty }) => {
  if (!entries) return <StatusMessage />;
  if (entries.length === 0) {
    return (
      <StatusMessage
        icon="trash-outline"
        title="Trash is empty"
        description={`What you delete in Daysheaf can be restored here for ${RETENTION_TEXT}. Mail and events of connected accounts aren’t kept here.`}
      />
    );
  }
  return (
    <>
      <ContentColumn style={styles.toolbar}>
        <Text variant="small" tone="textMuted" style={styles.hint}>
          Items are removed for good after {RETENTION_TEXT}.
        </Text>
        <Button variant="destructive" label="Empty Trash" onPress={onEmpty} />
      </ContentColumn>
      <VirtualList rows={entries} renderRow={renderRow} estimatedRowHeight={114} />
    </>
  );
};

const TrashContent = () => {
  const { formatCount } = useFormatter();
  const isAccountLoaded = useIsAccountLoaded();
  const entries = useSelector((state) => (isAccountLoaded ? selectTrashEntries(state) : null));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuScreenTitleBar
        title="Trash"
        subtitle={entries?.length > 0 ? formatCount(entries.length, 'item') : undefined}
      />
      <EntryList entries={entries} onEmpty={() => setIsConfirming(true)} />
      {isConfirming && <EmptyTrashDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
};

// A visited screen stays mounted, and would otherwise regroup its entries at every edit elsewhere.
const TrashScreen = () => useIsFocused() && <TrashContent />;

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  hint: { flex: 1 },
});

export default TrashScreen;
