import { SPACING } from '@daysheaf/config';
import { isSafeUrl } from '@daysheaf/core/isSafeUrl';
import { StyleSheet } from 'react-native';
import Text from '../../general/Text.js';
import ToolbarRow from './ToolbarRow.js';
import ToolButton from './ToolButton.js';

/** The address of the link at the caret, with its actions. */
const LinkBar = ({ url, onOpen, onRun }) => (
  <ToolbarRow label="Link at the cursor">
    <Text variant="small" tone="textMuted" numberOfLines={1} style={styles.url}>
      {url}
    </Text>
    {isSafeUrl(url) && (
      <ToolButton label="Open link" icon="open-outline" onPress={() => onOpen(url)} />
    )}
    <ToolButton label="Edit link" icon="pencil-outline" onPress={() => onRun('editLink')} />
    <ToolButton label="Remove link" icon="unlink-outline" onPress={() => onRun('removeLink')} />
  </ToolbarRow>
);

const styles = StyleSheet.create({ url: { flex: 1, paddingHorizontal: SPACING.ms } });

export default LinkBar;
