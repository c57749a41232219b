import { SPACING } from '@daysheaf/config';
import { selectProfile } from '@daysheaf/store';
import { ScrollPage, Stack, TitleBar, useFormatter, useIsWideLayout } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useToolEntries } from '../../context/ToolsContext.js';
import ToolGrid from './ToolGrid.js';

const PAGE_MAX_WIDTH = 1200;

const renderCards = (cards) => cards.map(({ id, Card }) => <Card key={id} />);

/** Columns appear in the order of their first cards. */
const CardColumns = ({ cards }) => {
  const columnIds = [...new Set(cards.map(({ column }) => column))].filter(Boolean);
  const renderColumn = (columnId) => renderCards(cards.filter(({ column }) => column === columnId));
  return (
    <>
      {renderColumn(undefined)}
      <View style={styles.columns}>
        {columnIds.map((columnId) => (
          <Stack key={columnId} gap="ms" style={styles.column}>
            {renderColumn(columnId)}
          </Stack>
        ))}
      </View>
    </>
  );
};

/** The tools' cards in the order of the user's focus, then the tool grid. */
const TodayScreen = () => {
  const { today, formatDate } = useFormatter();
  const focus = useSelector((state) => selectProfile(state).focus);
  const cards = useToolEntries('todayCards').sort(
    (left, right) => left.orderByFocus[focus] - right.orderByFocus[focus],
  );
  return (
    <>
      <TitleBar title="Today" subtitle={formatDate(today, 'long')} />
      <ScrollPage maxWidth={PAGE_MAX_WIDTH}>
        <Stack gap="ms">
          {useIsWideLayout() ? <CardColumns cards={cards} /> : renderCards(cards)}
          <ToolGrid />
        </Stack>
      </ScrollPage>
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.ms },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});

export default TodayScreen;
