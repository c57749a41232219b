import { View } from 'react-native';
import SectionHeading from '../headers/SectionHeading.js';
import Stack from './Stack.js';

/** A titled region of a page. */
const Section = ({ title, style, children, ...headingProps }) => (
  <View role="region" aria-label={title} style={style}>
    <SectionHeading title={title} {...headingProps} />
    <Stack>{children}</Stack>
  </View>
);

export default Section;
