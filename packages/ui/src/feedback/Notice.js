import { RADII, SPACING } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import Button from '../buttons/Button.js';
import Icon from '../general/Icon.js';
import Text from '../general/Text.js';
import Stack from '../layout/Stack.js';
import { useColours } from '../theme/ThemeProvider.js';

const SEVERITIES = {
  info: { role: 'status', icon: 'information-circle', tone: 'accent', fill: 'accentFaintFill' },
  warning: { role: 'alert', icon: 'warning', tone: 'warning', fill: 'warningFill' },
  error: { role: 'alert', icon: 'alert-circle', tone: 'error', fill: 'errorFill' },
};

/**
 * An inline message. `action` holds the `label` and `onPress` of an optional button. With
 * `isBanner` it has square corners, to span its container.
 */
const Notice = ({ severity = 'info', message, action, isBanner, style }) => {
  const { role, icon, tone, fill } = SEVERITIES[severity];
  const backgroundColor = useColours()[fill];
  return (
    <Stack
      direction="row"
      style={[styles.notice, !isBanner && styles.rounded, { backgroundColor }, style]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text role={role} variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  rounded: { borderRadius: RADII.card },
  message: { flex: 1, paddingVertical: SPACING.ms },
});

export default Notice;
