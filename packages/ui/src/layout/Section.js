import { View } from 'react-native';
import SectionHeading from '../headers/SectionHeading.js';
import Stack from './Stack.js';

/** A titled region of a page. */
const Section = ({ title, count, tone, style, children }) => (
  <View role="region" aria-label={title} style={style}>
    <SectionHeading title={title} count={count} tone={tone} />
    <Stack>{children}</Stack>
  </View>
);

export default Section;
