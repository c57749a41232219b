import { Card, useFormatter } from '@daysheaf/ui';
import { MailRow, SwipeRow } from '@daysheaf/ui/mail';
import { memo, useMemo } from 'react';
import { pickActions } from '../actions/createMessageActions.js';
import { getMailbox } from '../mailboxes.js';
import {
  describeRecipients,
  formatListTime,
  getDisplayName,
  getSubjectText,
} from '../mailTexts.js';
import { useOpenMessage } from '../useOpenMessage.js';

function listMarkers(message, listFolderId, { formatInstant }) {
  const { folderId, snoozedUntil, hasAttachments, flagged } = message;
  const { icon, name } = getMailbox(folderId);
  return [
    folderId !== listFolderId && !snoozedUntil && { icon, label: `in ${name}` },
    snoozedUntil && {
      icon: 'alarm',
      label: `snoozed until ${formatInstant(snoozedUntil)}`,
      tone: 'accent',
    },
    hasAttachments && { icon: 'attach', label: 'has attachments' },
    flagged && { icon: 'flag', label: 'flagged', tone: 'warning' },
  ].filter(Boolean);
}

const MessageRow = ({ message, listFolderId, getActions, onToggle, ...rowProps }) => {
  const formatter = useFormatter();
  const openMessage = useOpenMessage();
  const swipeProps = useMemo(() => {
    const actions = getActions([message]);
    return {
      leadingAction: actions.read,
      trailingActions: pickActions(actions, ['file', 'delete']),
    };
  }, [getActions, message]);
  const isOutgoing = ['sent', 'drafts'].includes(message.folderId);
  const isSnoozed = listFolderId === 'snoozed' && message.snoozedUntil;

  return (
    <Card>
      {/* FlashList reuses a row for other messages, which must not inherit an open swipe. */}
      <SwipeRow key={message.key} {...swipeProps}>
        <MailRow
          {...rowProps}
          name={isOutgoing ? describeRecipients(message.to) : getDisplayName(message.from)}
          subject={getSubjectText(message)}
          snippet={message.snippet}
          timeText={
            isSnoozed
              ? formatter.formatInstant(message.snoozedUntil)
              : formatListTime(message.receivedAt, formatter)
          }
          markers={listMarkers(message, listFolderId, formatter)}
          isUnread={message.unread}
          hoverActions={swipeProps.trailingActions}
          onOpen={() => openMessage(message)}
          onToggle={() => onToggle(message.key)}
        />
      </SwipeRow>
    </Card>
  );
};

export default memo(MessageRow);
