import { Dialog, Stack, useFormatter } from '@daysheaf/ui';
import EventRow from './EventRow.js';

/** Lists the events for which a grid has no room. */
const OverflowDialog = ({ item: { day, hiddenOccurrences }, onClose }) => {
  const { formatDate, formatCount } = useFormatter();
  return (
    <Dialog
      title={formatDate(day.date, 'long')}
      message={formatCount(hiddenOccurrences.length, 'more event')}
      actions={[{ label: 'Close', onPress: onClose }]}
      onClose={onClose}
    >
      <Stack>
        {hiddenOccurrences.map((occurrence) => (
          <EventRow key={occurrence.key} occurrence={occurrence} dayRange={day} onOpen={onClose} />
        ))}
      </Stack>
    </Dialog>
  );
};

export default OverflowDialog;
