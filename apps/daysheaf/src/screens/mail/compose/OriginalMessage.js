import { SPACING } from '@daysheaf/config';
import { createStylesHook, IconButton, ListRow, Text } from '@daysheaf/ui';
import { useState } from 'react';

/** The message that a draft quotes or forwards, collapsed until it is asked for. */
const OriginalMessage = ({ draft: { quote, source }, onChange }) => {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = quote ? 'Quoted message' : 'Forwarded message';
  const removeOriginal = () =>
    onChange(quote ? { quote: null } : { source: { ...source, preamble: null, text: '' } });
  return (
    <>
      <ListRow
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        title={title}
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        accessory={
          <IconButton
            icon="close"
            label={`Remove ${title.toLowerCase()}`}
            onPress={removeOriginal}
          />
        }
      />
      {isExpanded && (
        <Text variant="small" tone="textMuted" selectable style={styles.text}>
          {quote ? `${quote.attribution}\n\n${quote.text}` : `${source.preamble}\n\n${source.text}`}
        </Text>
      )}
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  text: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.ms,
    borderLeftWidth: 2,
    borderLeftColor: colours.controlBorder,
  },
}));

export default OriginalMessage;
