import { SPACING } from '@daysheaf/config';
import { Text } from '@daysheaf/ui';
import { StyleSheet, View } from 'react-native';

/** One line of a message's header: a label, its control, and an error below them. */
const HeaderRow = ({ label, error, children }) => (
  <View style={styles.container}>
    <View style={styles.row}>
      <Text tone={error ? 'error' : 'textMuted'} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
    {error && (
      <Text role="alert" variant="small" tone="error" style={styles.error}>
        {error}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { minWidth: 48, paddingRight: SPACING.sm, paddingVertical: 10 },
  error: { paddingBottom: SPACING.sm },
});

export default HeaderRow;
