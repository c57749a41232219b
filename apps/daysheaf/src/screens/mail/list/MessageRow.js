import { preloadMessage } from '@daysheaf/store/mail';
import { Card, useFormatter } from '@daysheaf/ui';
import { MailRow } from '@daysheaf/ui/mail';
import SwipeRow from '@daysheaf/ui/SwipeRow';
import { memo, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { formatListTime } from '../../../shared/formatListTime.js';
import { pickActions } from '../actions/createMessageActions.js';
import { getMailbox } from '../mailboxes.js';
import { describeRecipients, getDisplayName, getSubjectText } from '../mailTexts.js';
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
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const openMessage = useOpenMessage();
  const swipeProps = useMemo(() => {
    const actions = getActions([message]);
    return {
      leadingAction: actions.read,
      trailingActions: pickActions(actions, ['file', 'delete']),
    };
  }, [getActions, message]);
  const markers = useMemo(
    () => listMarkers(message, listFolderId, formatter),
    [message, listFolderId, formatter],
  );
  const isOutgoing = ['sent', 'drafts'].includes(message.folderId);
  const isSnoozed = listFolderId === 'snoozed' && message.snoozedUntil;

  return (
    <Card>
      <SwipeRow contentKey={message.key} {...swipeProps}>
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
          markers={markers}
          isUnread={message.unread}
          hoverActions={swipeProps.trailingActions}
          onPreload={() => dispatch(preloadMessage(message))}
          onOpen={() => openMessage(message)}
          onToggle={() => onToggle(message.key)}
        />
      </SwipeRow>
    </Card>
  );
};

export default memo(MessageRow);
