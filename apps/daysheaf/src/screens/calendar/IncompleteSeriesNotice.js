import { Notice, useFormatter } from '@daysheaf/ui';

/** Tells the user that the events in `eventIds` could not be expanded in full. */
const IncompleteSeriesNotice = ({ eventIds }) => {
  const { formatCount } = useFormatter();
  if (eventIds.length === 0) return null;
  return (
    <Notice
      severity="warning"
      message={`${formatCount(eventIds.length, 'repeating event')} can’t be shown in full here.`}
    />
  );
};

export default IncompleteSeriesNotice;
