import { RADII, SPACING } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import Text from '../general/Text.js';

const TINT_ALPHA = '33';

/** An account's name on a tint of its colour. */
const AccountBadge = ({ name, colour }) => (
  <Text
    variant="caption"
    numberOfLines={1}
    style={[styles.badge, { backgroundColor: colour + TINT_ALPHA }]}
  >
    {name}
  </Text>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '45%',
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tag,
  },
});

export default AccountBadge;
