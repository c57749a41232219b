import { Icon, ListGroup, ListRow, Stack, Text, useFormatter } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { describeCounts, describeRemarks } from './importTexts.js';

/** The heading of a preview or a summary, and what the import adds, updates and leaves alone. */
const ImportOverview = ({ title, subtitle, overview, remarks, isDone }) => {
  const formatter = useFormatter();
  const { counts, updatedCounts, deletionCount, existingCounts } = overview;
  const rows = [
    ['add-circle-outline', isDone ? 'Added' : 'To add', counts],
    ['sync-outline', isDone ? 'Updated' : 'To update', updatedCounts],
    ['trash-outline', 'Cancelled in the file', { events: deletionCount }],
    ['checkmark-done-outline', 'Already here', existingCounts],
  ]
    .map(([icon, overline, values]) => ({
      icon,
      overline,
      title: describeCounts(values, formatter),
    }))
    .concat({
      icon: 'alert-circle-outline',
      overline: 'Listed below',
      title: describeRemarks(remarks, formatter),
    })
    .filter((row) => row.title);

  return (
    <Stack gap="md">
      <Stack direction="row" gap="ms">
        {isDone && <Icon name="checkmark-circle" size={32} tone="success" />}
        <View role="status" style={styles.texts}>
          <Text variant="subtitle" headingLevel={2}>
            {title}
          </Text>
          <Text variant="small" tone="textMuted">
            {[overview.formats.join(', '), subtitle].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Stack>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map((row) => (
            <ListRow key={row.overline} {...row} />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ texts: { flex: 1 } });

export default ImportOverview;
