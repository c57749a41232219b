import { profileCollection, togglePinnedTool } from '@daysheaf/core';
import { selectDevicePreference, setDevicePreference } from '@daysheaf/store';
import {
  Button,
  ChoiceCard,
  FlowPage,
  ProgressMeter,
  Stack,
  TileGrid,
  useFormatter,
} from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTools } from '../../context/ToolsContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { QUESTIONS } from './questions.js';

const MIN_CHOICE_WIDTH = 150;

const selectAnswers = (state) =>
  selectDevicePreference(state, 'onboardingAnswers') ?? profileCollection.defaults;

/** One onboarding question. The answers stay on the device until an account is created. */
const OnboardingScreen = ({ route, navigation }) => {
  const dispatch = useReportingDispatch();
  const answers = useSelector(selectAnswers);
  const questionIndex = Math.max(
    0,
    QUESTIONS.findIndex(({ id }) => id === route.params?.question),
  );
  const { field, title, description, listOptions } = QUESTIONS[questionIndex];
  const options = listOptions({ tools: useTools(), formatter: useFormatter() });
  const answer = answers[field];
  const isMultipleChoice = Array.isArray(answer);

  const saveAnswer = (value) =>
    dispatch(setDevicePreference('onboardingAnswers', { ...answers, [field]: value }));

  const showNextStep = () => {
    if (!navigation.isFocused()) return;
    saveAnswer(answer);
    const nextQuestion = QUESTIONS[questionIndex + 1];
    if (nextQuestion) navigation.push('Welcome', { question: nextQuestion.id });
    else navigation.navigate('SignIn', { account: 'new' });
  };

  // After a reload, the stack holds only the current question.
  const showPreviousStep = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.setParams({ question: QUESTIONS[questionIndex - 1].id });

  const choices = options.map(({ value, label, icon, description: optionDescription }) => (
    <ChoiceCard
      key={label}
      role={isMultipleChoice ? 'checkbox' : 'radio'}
      icon={icon}
      title={label}
      description={optionDescription}
      isCompact={isMultipleChoice}
      isSelected={isMultipleChoice ? answer.includes(value) : answer === value}
      onPress={() => saveAnswer(isMultipleChoice ? togglePinnedTool(answer, value) : value)}
    />
  ));

  return (
    <FlowPage
      title={title}
      description={description}
      headerAction={
        <Button variant="plain" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      }
      progress={
        <ProgressMeter
          label={`${questionIndex + 1} of ${QUESTIONS.length}`}
          value={questionIndex + 1}
          total={QUESTIONS.length}
        />
      }
      footer={
        <Stack direction="row">
          {questionIndex > 0 && (
            <Button variant="secondary" label="Back" onPress={showPreviousStep} />
          )}
          <View style={styles.mainButton}>
            <Button label="Continue" onPress={showNextStep} />
          </View>
        </Stack>
      }
    >
      {isMultipleChoice ? (
        <TileGrid role="group" aria-label={title} minTileWidth={MIN_CHOICE_WIDTH}>
          {choices}
        </TileGrid>
      ) : (
        <Stack role="radiogroup" aria-label={title}>
          {choices}
        </Stack>
      )}
    </FlowPage>
  );
};

const styles = StyleSheet.create({ mainButton: { flex: 1 } });

export default OnboardingScreen;
