import { RADII } from '@daysheaf/config';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider.js';

/** A bordered surface that clips its content. */
const Card = ({ style, ...viewProps }) => <View style={[useStyles().card, style]} {...viewProps} />;

const useStyles = createStylesHook((colours) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.card,
    backgroundColor: colours.card,
  },
}));

export default Card;
