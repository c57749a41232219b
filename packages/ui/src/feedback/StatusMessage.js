import { LAYOUT, SPACING } from '@daysheaf/config';
import { ScrollView, StyleSheet } from 'react-native';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import Spinner from './Spinner.js';

/** An empty, loading or error state. Without `icon` it shows a spinner; `children` are actions. */
const StatusMessage = ({ icon, title, description, children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
    {icon ? <Icon name={icon} size={64} tone="controlBorder" /> : <Spinner size="large" />}
    <Stack gap="xs" style={styles.texts}>
      {title && (
        <Text variant="subtitle" headingLevel={2} isCentred>
          {title}
        </Text>
      )}
      {description && (
        <Text tone="textMuted" isCentred>
          {description}
        </Text>
      )}
    </Stack>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  texts: { width: '100%', maxWidth: LAYOUT.formMaxWidth },
});

export default StatusMessage;
