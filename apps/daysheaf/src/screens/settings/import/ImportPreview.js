import { LAYOUT, SPACING } from '@daysheaf/config';
import {
  Button,
  ChoiceCard,
  createStylesHook,
  ListGroup,
  ListRow,
  Notice,
  ScrollPage,
  Section,
  Stack,
  Text,
  useFormatter,
} from '@daysheaf/ui';
import { View } from 'react-native';
import ImportOverview from './ImportOverview.js';
import { SAMPLE_DESCRIBERS } from './importTexts.js';
import RemarkGroups from './RemarkGroups.js';

const DateQuestion = ({ question, dateOrder, onAnswer }) => {
  const { formatDate } = useFormatter();
  const options = [
    { value: 'dayFirst', date: question.dayFirstDate, description: 'Day first' },
    { value: 'monthFirst', date: question.monthFirstDate, description: 'Month first' },
  ];
  return (
    <Section title={`Which date is ${question.text}?`}>
      <Text variant="small" tone="textMuted">
        The dates in “{question.fileName}” can be read both ways. Your answer applies to all of
        them.
      </Text>
      <Stack role="radiogroup" aria-label="Date order">
        {options.map(({ value, date, description }) => (
          <ChoiceCard
            key={value}
            title={formatDate(date.slice(0, 10), 'full')}
            description={description}
            isSelected={value === dateOrder}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Stack>
    </Section>
  );
};

const Samples = ({ samples }) => {
  const formatter = useFormatter();
  return Object.entries(SAMPLE_DESCRIBERS)
    .filter(([kind]) => samples[kind].length > 0)
    .map(([kind, describe]) => (
      <ListGroup key={kind} title={`Sample ${kind}`}>
        {samples[kind].map((fields, index) => {
          const { details, ...row } = describe(fields, formatter);
          const description = details.filter(Boolean).join(' · ') || undefined;
          return <ListRow key={index} {...row} description={description} />;
        })}
      </ListGroup>
    ));
};

function getTitle({ hasChanges, isRestore }, isUnanswered) {
  if (isUnanswered) return 'One question first';
  if (!hasChanges) return 'Nothing new to import';
  return isRestore ? 'Ready to restore' : 'Ready to import';
}

/** What an import would do, with the buttons that start or drop it. */
const ImportPreview = ({ session, snapshot: { step, preview, entries, otherTabImportId } }) => {
  const styles = useStyles();
  const { formatCount } = useFormatter();
  const { overview, remarks, samples, dateQuestion, dateOrder, fileNames } = preview;
  const isUnanswered = Boolean(dateQuestion && !dateOrder);
  // An import that was interrupted after its last record has only its summary left to store.
  const hasWork =
    overview.hasChanges || isUnanswered || entries.some(({ status }) => status === 'writing');

  return (
    <>
      <ScrollPage tabIndex={0}>
        <ImportOverview
          title={getTitle(overview, isUnanswered)}
          subtitle={fileNames.length === 1 ? fileNames[0] : formatCount(fileNames.length, 'file')}
          overview={overview}
          remarks={isUnanswered ? null : remarks}
        />
        {otherTabImportId && <Notice message="Wait for the import in another tab to finish." />}
        {dateQuestion && (
          <DateQuestion
            question={dateQuestion}
            dateOrder={dateOrder}
            onAnswer={(value) => session.answerDateQuestion(value)}
          />
        )}
        {!isUnanswered && step === 'preview' && (
          <>
            <Samples samples={samples} />
            <RemarkGroups title="Worth checking" remarks={remarks.inferences} />
            <RemarkGroups title="Will be skipped" remarks={remarks.skipped} />
            <RemarkGroups title="Won’t be carried over" remarks={remarks.omissions} />
          </>
        )}
      </ScrollPage>
      <View style={styles.footer}>
        <Stack direction="row" style={styles.actions}>
          <View style={styles.action}>
            <Button
              variant="secondary"
              label={hasWork ? 'Cancel' : 'Close'}
              onPress={() => session.close()}
            />
          </View>
          {hasWork && (
            <View style={styles.action}>
              <Button
                label={overview.isRestore ? 'Restore' : 'Import'}
                isBusy={step === 'reading'}
                isDisabled={isUnanswered || otherTabImportId !== null}
                onPress={() => session.confirm()}
              />
            </View>
          )}
        </Stack>
      </View>
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  footer: { borderTopWidth: 1, borderTopColor: colours.border },
  actions: {
    width: '100%',
    maxWidth: LAYOUT.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.ms,
  },
  action: { flex: 1 },
}));

export default ImportPreview;
