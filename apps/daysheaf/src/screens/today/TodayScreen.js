import { SPACING } from '@daysheaf/config';
import { selectProfile } from '@daysheaf/store';
import { ScrollPage, Stack, TitleBar, useFormatter } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useToolEntries } from '../../context/ToolsContext.js';
import ToolGrid from './ToolGrid.js';

const PAGE_MAX_WIDTH = 1060;

/** The tools' cards in the order of the user's focus, and the tool grid beside or below them. */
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
        <View style={styles.columns}>
          <Stack gap="ms" style={styles.cards}>
            {cards.map(({ id, Card }) => (
              <Card key={id} />
            ))}
          </Stack>
          <ToolGrid style={styles.tools} />
        </View>
      </ScrollPage>
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.ms },
  cards: { flexGrow: 10, flexShrink: 1, flexBasis: 480 },
  tools: { flexGrow: 1, flexBasis: 240 },
});

export default TodayScreen;
