import { View } from 'react-native';

/** A dot in a calendar's colour. */
const ColourDot = ({ colour, size = 12 }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colour }} />
);

export default ColourDot;
