import { usePolledValue } from './usePolledValue.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function describeTrigger({ type, fireAt, weekday, hour, minute }) {
  if (type === 'date') return new Date(fireAt).toLocaleString();
  const time = `${hour}:${String(minute).padStart(2, '0')}`;
  return `Every ${type === 'daily' ? 'day' : WEEKDAY_NAMES[weekday - 1]} ${time}`;
}

const compareFireTimes = (first, second) =>
  (first.trigger.fireAt ?? 0) - (second.trigger.fireAt ?? 0);

/** The notifier's pending requests in this tab: the repeating ones, then the others by time. */
export default function NotificationsSection({ notifier }) {
  const { value: requests = [] } = usePolledValue(notifier.listPending);
  return (
    <fieldset>
      <legend>
        Pending notifications: {requests.length} of {notifier.capacity}
      </legend>
      <p>
        To allow system notifications, set the notification permission to <code>browser</code>.
      </p>
      {[...requests].sort(compareFireTimes).map(({ id, kind, title, trigger }) => (
        <p key={id}>
          <code>{describeTrigger(trigger)}</code> {kind}: {title}
        </p>
      ))}
    </fieldset>
  );
}
