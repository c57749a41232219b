import {
  loadConversation,
  markMessages,
  selectConversation,
  selectMessage,
} from '@daysheaf/store/mail';
import { DetailPane, Icon, Section, Stack, Text, useFormatter } from '@daysheaf/ui';
import { AccountBadge } from '@daysheaf/ui/mail';
import { useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { pickActions } from '../actions/createMessageActions.js';
import { useMessageActions } from '../actions/useMessageActions.js';
import { getSubjectText } from '../mailTexts.js';
import { useAccountBadges } from '../useAccountBadges.js';
import BodyStatus from './BodyStatus.js';
import ConversationItem from './ConversationItem.js';
import MessageContent from './MessageContent.js';
import ReplyButtons from './ReplyButtons.js';
import { useMessageBody } from './useMessageBody.js';

const NO_MESSAGES = [];

const SubjectHeading = ({ message, otherMessages }) => {
  const { formatCount, formatNumber } = useFormatter();
  const badge = useAccountBadges()[message.accountId];
  const newerCount = otherMessages.filter((other) => other.receivedAt > message.receivedAt).length;
  const facts = [
    message.flagged && 'Flagged',
    otherMessages.length > 0 && formatCount(otherMessages.length + 1, 'message'),
    newerCount > 0 && `${formatNumber(newerCount)} newer below`,
  ];
  return (
    <Stack gap="xs">
      <Text variant="title" headingLevel={3} selectable>
        {getSubjectText(message)}
      </Text>
      <Stack direction="wrap">
        {badge && <AccountBadge {...badge} />}
        {message.flagged && <Icon name="flag" size={16} tone="warning" />}
        <Text variant="caption" tone="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Stack>
  );
};

const OpenMessage = ({ link, onClose }) => {
  const dispatch = useReportingDispatch();
  const message = useSelector((state) => selectMessage(state, link));
  // The text is painted before the cache is scanned for the conversation and the mark is applied.
  const isPainted = useDeferredValue(link.reference, null) === link.reference;
  const conversation = useSelector((state) =>
    isPainted ? selectConversation(state, link) : NO_MESSAGES,
  );
  const bodyState = useMessageBody(link, isPainted);
  const { getActions, actionSheet } = useMessageActions();

  const handleFound = useEffectEvent(() => {
    if (message.unread) dispatch(markMessages([message], { unread: false }));
    dispatch(loadConversation(link));
  });
  const isFound = message !== null;
  useEffect(() => {
    if (isFound && isPainted) handleFound();
  }, [link.reference, isFound, isPainted]);

  if (!isFound) {
    return (
      <DetailPane isExpanded title="Message" onClose={onClose}>
        <BodyStatus {...bodyState} />
      </DetailPane>
    );
  }
  const otherMessages = conversation.filter(({ reference }) => reference !== link.reference);
  return (
    <DetailPane
      isExpanded
      title="Message"
      contentKey={message.key}
      actions={pickActions(getActions([message]), ['file', 'delete', 'snooze', 'more'])}
      footer={<ReplyButtons message={message} body={bodyState.body} />}
      onClose={onClose}
    >
      <Stack gap="ms">
        <SubjectHeading message={message} otherMessages={otherMessages} />
        <MessageContent message={message} {...bodyState} />
      </Stack>
      {otherMessages.length > 0 && (
        <Section title="Rest of this conversation" count={otherMessages.length}>
          {otherMessages.reverse().map((other) => (
            <ConversationItem key={other.reference} message={other} />
          ))}
        </Section>
      )}
      {actionSheet}
    </DetailPane>
  );
};

/** The message that the route names, above the rest of its conversation. */
const MessageScreen = ({ params: { reference = '', folder: folderId = 'inbox' }, onClose }) => {
  const accountId = useRoute().params.id;
  const link = useMemo(
    () => ({ accountId, reference, folderId }),
    [accountId, reference, folderId],
  );
  return <OpenMessage link={link} onClose={onClose} />;
};

export default MessageScreen;
