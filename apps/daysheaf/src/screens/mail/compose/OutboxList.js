import { selectOutbox } from '@daysheaf/store/mail';
import { ScrollPage, Stack, StatusMessage } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import OutboxCard from './OutboxCard.js';

/** The messages that have yet to be sent, or whose sending failed. */
const OutboxList = () => {
  const entries = useSelector(selectOutbox);
  if (entries.length === 0) {
    return (
      <StatusMessage
        icon="paper-plane-outline"
        title="Nothing is waiting to be sent"
        description="A message stays here until your mail provider has accepted it."
      />
    );
  }
  return (
    <ScrollPage>
      <Stack gap="ms">
        {entries.map((entry) => (
          <OutboxCard key={entry.id} entry={entry} />
        ))}
      </Stack>
    </ScrollPage>
  );
};

export default OutboxList;
