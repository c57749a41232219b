import { Icon, Stack, Text } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';

/** The icon and status of a result of `describePace`. */
const PaceStatus = ({ pace: { icon, tone, status }, variant = 'small' }) => (
  <Stack direction="row" gap="xs">
    <Icon name={icon} size={16} tone={tone} />
    <Text variant={variant} tone={tone} style={styles.text}>
      {status}
    </Text>
  </Stack>
);

const styles = StyleSheet.create({ text: { flex: 1 } });

export default PaceStatus;
