import { SPACING } from '@daysheaf/config';
import { selectRoutineStatuses } from '@daysheaf/store';
import {
  Button,
  ListGroup,
  ScrollPage,
  Section,
  Stack,
  StatusMessage,
  Text,
  TitleBar,
  useFormatter,
} from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsFirstSyncRunning } from '../../../shared/loadingState.js';
import { ALL_ROUTINES_ID } from '../history/HistoryScreen.js';
import RoutineRow from '../RoutineRow.js';
import { ROUTINE_KINDS } from '../routineTexts.js';
import StreakRow from './StreakRow.js';
import TemplateList from './TemplateList.js';

const Introduction = ({ onCreate }) => (
  <Stack gap="ms" style={styles.introduction}>
    <Text variant="subtitle" headingLevel={2} isCentred>
      No routines yet
    </Text>
    <Text tone="textMuted" isCentred>
      A routine takes you through your morning or evening one step at a time.
    </Text>
    <Button label="Create your own" onPress={onCreate} />
  </Stack>
);

const KindSection = ({ kind, statuses }) => (
  <Section title={kind.label}>
    {statuses.length === 0 && <TemplateList kind={kind.value} />}
    {statuses.map((status) => (
      <ListGroup key={status.routine.id}>
        <RoutineRow status={status} />
        <StreakRow status={status} />
      </ListGroup>
    ))}
  </Section>
);

const RoutinesScreen = () => {
  const { formatNumber } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const statuses = useSelector(selectRoutineStatuses);
  const isFetching = useIsFirstSyncRunning();
  const isEmpty = statuses.length === 0;
  const doneCount = statuses.filter(({ doneRun }) => doneRun).length;
  const openNewRoutine = () => openRecordEditor({ collection: 'routines' });
  const openHistory = () => openRecordEditor({ collection: 'routineHistory', id: ALL_ROUTINES_ID });

  return (
    <>
      <TitleBar
        title="Routines"
        subtitle={
          isEmpty
            ? undefined
            : `${formatNumber(doneCount)} of ${formatNumber(statuses.length)} done today`
        }
        actions={[
          { icon: 'time-outline', label: 'History', onPress: openHistory },
          { icon: 'add', label: 'New routine', isPrimary: true, onPress: openNewRoutine },
        ]}
      />
      {isEmpty && isFetching ? (
        <StatusMessage title="Fetching your routines" />
      ) : (
        <ScrollPage>
          {isEmpty && <Introduction onCreate={openNewRoutine} />}
          {ROUTINE_KINDS.map((kind) => (
            <KindSection
              key={kind.value}
              kind={kind}
              statuses={statuses.filter(({ routine }) => routine.kind === kind.value)}
            />
          ))}
        </ScrollPage>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingTop: SPACING.md },
});

export default RoutinesScreen;
