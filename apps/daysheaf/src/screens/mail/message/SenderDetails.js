import { RADII, SPACING } from '@daysheaf/config';
import { Icon, ListGroup, ListRow, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { Avatar } from '@daysheaf/ui/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRecipients, getDisplayName } from '../mailTexts.js';

const formatAddress = ({ name, address }) =>
  name && address ? `${name} <${address}>` : name || address;

/** The sender and the time. It expands to every address of the message. */
const SenderDetails = ({ message, body }) => {
  const { formatInstant } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = getDisplayName(message.from);
  const { to, cc, bcc, replyTo } = body ?? message;
  const fields = { From: [message.from], To: to, Cc: cc, Bcc: bcc, 'Replies go to': replyTo };
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Avatar name={name} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone="textMuted" numberOfLines={1}>
            {formatInstant(message.receivedAt)} · {describeRecipients(message.to)}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="textMuted" />
      </Touchable>
      {isExpanded && (
        <ListGroup>
          {Object.entries(fields)
            .filter(([, addresses]) => addresses?.length > 0)
            .map(([label, addresses]) => (
              <ListRow
                key={label}
                overline={label}
                title={addresses.map(formatAddress).join('\n')}
              />
            ))}
        </ListGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    borderRadius: RADII.card,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});

export default SenderDetails;
