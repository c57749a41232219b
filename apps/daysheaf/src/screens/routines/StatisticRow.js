import { SPACING } from '@daysheaf/config';
import { Card, Stack, Text } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';

/** Tiles of equal width. `statistics` has each value by its label. */
const StatisticRow = ({ statistics }) => (
  <Stack direction="wrap" style={styles.row}>
    {Object.entries(statistics).map(([label, value]) => (
      <Card
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.tile}
      >
        <Text variant="title">{value}</Text>
        <Text variant="small" tone="textMuted">
          {label}
        </Text>
      </Card>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', padding: SPACING.ms },
});

export default StatisticRow;
