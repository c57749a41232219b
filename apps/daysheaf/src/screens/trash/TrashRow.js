import { RADII, SPACING } from '@daysheaf/config';
import { COLLECTIONS } from '@daysheaf/core';
import { countRemainingDays } from '@daysheaf/core/trash';
import { restoreRecords, selectClock } from '@daysheaf/store';
import {
  Card,
  Icon,
  ignoreDoublePress,
  showToast,
  Stack,
  Text,
  Touchable,
  useFormatter,
} from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { describeRecordCounts } from './describeRecordCounts.js';

const WARNING_DAY_COUNT = 3;

function describeKind({ collection, deletions, descendants }, formatter) {
  const { noun } = COLLECTIONS[collection].trash;
  const kind = noun[0].toUpperCase() + noun.slice(1);
  if (descendants.length === 0) return kind;
  const countsText = describeRecordCounts(descendants, formatter);
  return deletions.length > descendants.length
    ? `${kind} with ${countsText}`
    : `${countsText} from this ${noun}`;
}

const TrashRow = ({ entry }) => {
  const dispatch = useReportingDispatch();
  const formatter = useFormatter();
  const { nowMs } = useSelector(selectClock);
  const { noun, icon, formatUntitled } = COLLECTIONS[entry.collection].trash;
  const title =
    entry.title?.trim() || (formatUntitled?.(entry.record, formatter) ?? `Untitled ${noun}`);
  const timeText = formatter.formatInstant(Math.min(entry.deletedAt, nowMs));
  const dayCount = countRemainingDays(entry.deletedAt, nowMs);

  const restoreEntry = async () => {
    const isRestored = await dispatch(restoreRecords(entry.deletions));
    if (isRestored) showToast({ message: `Restored “${title}”` });
  };

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Stack direction="row" gap="xs" style={styles.header}>
        <Icon name={icon} size={16} tone="textMuted" />
        <Text variant="small" tone="textMuted" style={styles.fill}>
          {describeKind(entry, formatter)}
        </Text>
        <Text variant="small" tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'textMuted'}>
          {formatter.formatCount(dayCount, 'day')} left
        </Text>
      </Stack>
      <Text>{title}</Text>
      <Stack direction="row">
        <Text variant="small" tone="textMuted" style={styles.fill}>
          Deleted {timeText.replace(/^(Today|Yesterday)/, (word) => word.toLowerCase())}
        </Text>
        <Touchable
          aria-label={`Restore ${title}`}
          onPress={ignoreDoublePress(restoreEntry)}
          style={styles.button}
        >
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4}>
            Restore
          </Text>
        </Touchable>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingTop: SPACING.ms },
  header: { marginBottom: SPACING.xs },
  fill: { flex: 1 },
  button: {
    justifyContent: 'center',
    marginRight: -SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
});

export default TrashRow;
