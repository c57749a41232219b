import { selectMailSummary } from '@daysheaf/store';
import { Button, ListGroup, ListRow, Section, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { formatListTime } from '../../shared/formatListTime.js';
import { getDisplayName, getSubjectText } from './mailTexts.js';
import { useOpenMessage } from './useOpenMessage.js';

/** Today's card with the newest unread messages. */
const UnreadCard = () => {
  const formatter = useFormatter();
  const openMessage = useOpenMessage();
  const { openTool } = useAppNavigation();
  const { unreadCount, newestUnread } = useSelector(selectMailSummary) ?? {};
  if (!unreadCount) return null;

  const hiddenCount = unreadCount - newestUnread.length;
  return (
    <Section title="Unread mail" count={unreadCount}>
      {newestUnread.length > 0 && (
        <ListGroup>
          {newestUnread.map((message) => (
            <ListRow
              key={message.key}
              icon="mail-unread-outline"
              title={getSubjectText(message)}
              description={`${getDisplayName(message.from)} · ${formatListTime(message.receivedAt, formatter)}`}
              onPress={() => openMessage(message)}
            />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={`${formatter.formatNumber(hiddenCount)} more in Mail`}
          onPress={() => openTool('mail', { filter: 'unread' })}
        />
      )}
    </Section>
  );
};

export default UnreadCard;
