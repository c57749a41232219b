import { Card, ListRow, Notice, useFormatter } from '@daysheaf/ui';
import { Platform } from 'react-native';

const NOUNS = { tasks: 'task', events: 'event', notes: 'note', images: 'image' };

// A share sheet does not report whether the file was saved.
const DESTINATION =
  Platform.OS === 'web'
    ? 'It’s in your browser’s downloads.'
    : 'If you closed the share sheet without saving it, export again.';

const ExportResult = ({ fileName, byteCount, counts, warnings }) => {
  const { formatByteCount, formatCount } = useFormatter();
  const amounts = Object.entries(NOUNS)
    .filter(([kind]) => counts[kind] > 0)
    .map(([kind, noun]) => formatCount(counts[kind], noun));
  const contents = [formatByteCount(byteCount), ...amounts].join(' · ');
  const isComplete = warnings.length === 0;

  return (
    <>
      <Card role="status">
        <ListRow
          icon={isComplete ? 'checkmark-circle' : 'warning'}
          tone={isComplete ? 'success' : 'warning'}
          title={isComplete ? 'Your export is ready' : 'Your export is incomplete'}
          description={`${fileName}\n${contents}\n${DESTINATION}`}
        />
      </Card>
      {warnings.map((warning) => (
        <Notice key={warning} severity="warning" message={warning} />
      ))}
    </>
  );
};

export default ExportResult;
