import { SPACING } from '@daysheaf/config';
import { listLaps } from '@daysheaf/core/stopwatch';
import { Button, ContentColumn, StatusMessage } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import LapRow, { LapCell } from './LapRow.js';
import { useDecimalMark } from './useDecimalMark.js';

const ROW_HEIGHT = 45;

/** The finished laps, newest first. */
const LapList = ({ laps, onCopy }) => {
  const decimalMark = useDecimalMark();
  const rows = useMemo(
    () =>
      listLaps(laps)
        .map((lap) => ({ key: String(lap.number), type: 'lap', lap }))
        .reverse(),
    [laps],
  );
  const renderRow = useCallback(
    ({ lap }) => <LapRow {...lap} decimalMark={decimalMark} />,
    [decimalMark],
  );

  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="stopwatch-outline"
        title="No laps yet"
        description="Press Lap while the stopwatch runs."
      />
    );
  }
  return (
    <>
      <ContentColumn direction="row" gap="xs" style={styles.header}>
        <View style={styles.action}>
          <Button variant="plain" label="Copy laps" onPress={onCopy} />
        </View>
        {['Lap time', 'Total'].map((title) => (
          <LapCell key={title} variant="smallLabel" tone="textMuted" maxFontSizeMultiplier={1.4}>
            {title}
          </LapCell>
        ))}
      </ContentColumn>
      <VirtualList rows={rows} renderRow={renderRow} estimatedRowHeight={ROW_HEIGHT} />
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  action: { flex: 1, alignItems: 'flex-start' },
});

export default LapList;
