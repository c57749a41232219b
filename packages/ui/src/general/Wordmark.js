import Stack from '../layout/Stack.js';
import BrandMark from './BrandMark.js';
import Text from './Text.js';

/** The app icon beside the app name. As a logo, it does not follow the font size setting. */
const Wordmark = () => (
  <Stack direction="row">
    <BrandMark size={28} />
    <Text variant="brand" allowFontScaling={false}>
      Daysheaf
    </Text>
  </Stack>
);

export default Wordmark;
