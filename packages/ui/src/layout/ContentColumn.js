import { LAYOUT } from '@daysheaf/config';
import { StyleSheet } from 'react-native';
import Stack from './Stack.js';

/** A `Stack` that is centred at the reading width. */
const ContentColumn = ({ style, ...stackProps }) => (
  <Stack style={[styles.column, style]} {...stackProps} />
);

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: LAYOUT.contentMaxWidth, alignSelf: 'center' },
});

export default ContentColumn;
