import { SPACING } from '@daysheaf/config';
import { StyleSheet, View } from 'react-native';

/** Lays out children in a column, a centred row or a wrapping row. `gap` is a key of `SPACING`. */
const Stack = ({ direction = 'column', gap = 'sm', style, ...viewProps }) => (
  <View style={[styles[direction], gapStyles[gap], style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

export default Stack;
