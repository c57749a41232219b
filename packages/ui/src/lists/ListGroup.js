import { Children } from 'react';
import { View } from 'react-native';
import SectionHeading from '../headers/SectionHeading.js';
import { createStylesHook } from '../theme/ThemeProvider.js';
import Card from './Card.js';

/** Rows in one card, with dividers between them and an optional heading. */
const ListGroup = ({ title, children }) => {
  const styles = useStyles();
  return (
    <View>
      {title && <SectionHeading title={title} />}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
}));

export default ListGroup;
