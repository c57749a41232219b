import { SPACING } from '@daysheaf/config';
import { ContentColumn } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import RunButton from './RunButton.js';

/** The footer of the Run screen. Its main control keeps the focus from the first step to Done. */
const RunControls = ({ run, isOpen, onAction, onClose }) => {
  const nextLabel = run.stepIndex === run.steps.length - 1 ? 'Finish' : 'Next';
  return (
    <ContentColumn direction="row" style={styles.row}>
      {isOpen && (
        <RunButton
          icon="play-skip-back-outline"
          label="Back"
          isDisabled={run.stepIndex === 0}
          onPress={() => onAction('back')}
        />
      )}
      <RunButton
        variant="primary"
        label={isOpen ? nextLabel : 'Done'}
        onPress={isOpen ? () => onAction('next') : onClose}
      />
      {isOpen && (
        <RunButton icon="play-skip-forward-outline" label="Skip" onPress={() => onAction('skip')} />
      )}
    </ContentColumn>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.xs },
});

export default RunControls;
