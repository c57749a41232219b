import { SPACING } from '@daysheaf/config';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider.js';

// In a browser, a press on a button would move the focus out of the note.
const keepFocus = (event) => event.preventDefault();

/** A row of the editor's controls, named `label`. */
const ToolbarRow = ({ label, style, children }) => (
  <View role="group" aria-label={label} style={[useStyles().row, style]} onMouseDown={keepFocus}>
    {children}
  </View>
);

const useStyles = createStylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.chrome,
  },
}));

export default ToolbarRow;
