import { SPACING } from '@daysheaf/config';
import { markMessages } from '@daysheaf/store/mail';
import { Card, useFormatter } from '@daysheaf/ui';
import { MailRow } from '@daysheaf/ui/mail';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatListTime } from '../../../shared/formatListTime.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { getDisplayName, getSubjectText } from '../mailTexts.js';
import MessageContent from './MessageContent.js';
import ReplyButtons from './ReplyButtons.js';
import { useMessageBody } from './useMessageBody.js';

const ExpandedItem = ({ message }) => {
  const bodyState = useMessageBody(message);
  return (
    <Card style={styles.expandedCard}>
      <MessageContent message={message} {...bodyState} />
      <ReplyButtons message={message} body={bodyState.body} />
    </Card>
  );
};

/** Another message of the open conversation, which expands in place. */
const ConversationItem = ({ message }) => {
  const dispatch = useReportingDispatch();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <ExpandedItem message={message} />;

  const expandMessage = () => {
    setIsExpanded(true);
    if (message.unread) dispatch(markMessages([message], { unread: false }));
  };
  return (
    <Card>
      <MailRow
        name={getDisplayName(message.from)}
        subject={getSubjectText(message)}
        snippet={message.snippet}
        timeText={formatListTime(message.receivedAt, formatter)}
        markers={[]}
        isUnread={message.unread}
        onOpen={expandMessage}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ expandedCard: { gap: SPACING.sm, padding: SPACING.ms } });

export default ConversationItem;
