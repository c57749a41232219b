import { FONT_FAMILIES } from '@daysheaf/config';
import { createStylesHook, Text } from '@daysheaf/ui';
import { Text as NativeText } from 'react-native';

/** A `Text` of `{text, isMatch}` segments, whose matches are bold on a tint. */
const HighlightedText = ({ segments, ...textProps }) => {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
};

const useStyles = createStylesHook((colours) => ({
  match: {
    backgroundColor: colours.highlight,
    color: colours.text,
    fontFamily: FONT_FAMILIES.bold,
  },
}));

export default HighlightedText;
