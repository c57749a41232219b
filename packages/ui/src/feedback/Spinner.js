import { ActivityIndicator } from 'react-native';
import { useColours } from '../theme/ThemeProvider.js';

/** An indeterminate progress indicator. */
const Spinner = ({ size }) => (
  <ActivityIndicator aria-label="Loading" size={size} color={useColours().accent} />
);

export default Spinner;
