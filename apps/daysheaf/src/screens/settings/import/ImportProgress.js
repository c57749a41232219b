import { LAYOUT } from '@daysheaf/config';
import { Button, ProgressMeter, StatusMessage } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';

const MESSAGES = {
  reading: { title: 'Reading your files', description: 'Nothing is added until you confirm.' },
  waiting: {
    title: 'Waiting for your account to sync',
    description:
      'This device has to sync once to see what you already have. Check your connection if this takes long.',
  },
  writing: {
    icon: 'enter-outline',
    title: 'Importing',
    description: 'You can use the rest of Daysheaf meanwhile. Keep the app open.',
  },
  undoing: {
    icon: 'arrow-undo-outline',
    title: 'Taking the import back',
    description: 'Keep the app open.',
  },
};

const ImportProgress = ({ session, snapshot: { step, progress } }) => (
  <StatusMessage {...MESSAGES[step]}>
    {(MESSAGES[step].icon || (step === 'reading' && progress > 0)) && (
      <View style={styles.meter}>
        <ProgressMeter
          label={`${progress}%`}
          accessibleName={MESSAGES[step].title}
          value={progress}
          total={100}
        />
      </View>
    )}
    {step !== 'undoing' && (
      <Button variant="secondary" label="Cancel" onPress={() => session.cancel()} />
    )}
  </StatusMessage>
);

const styles = StyleSheet.create({ meter: { width: '100%', maxWidth: LAYOUT.formMaxWidth } });

export default ImportProgress;
