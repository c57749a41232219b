import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../theme/ThemeProvider.js';

/** While its value is true, each `PrivacyCover` shows. */
export const CoveredContext = createContext(false);

/** An opaque layer over its siblings, which stay mounted and focused. Each modal needs its own. */
const PrivacyCover = () => {
  const backgroundColor = useColours().background;
  if (!useContext(CoveredContext)) return null;
  return <View testID="privacy-cover" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
};

export default PrivacyCover;
