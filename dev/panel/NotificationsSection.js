import { usePolledValue } from './usePolledValue.js';

const compareFireTimes = (first, second) => first.trigger.fireAt - second.trigger.fireAt;

/** The notifier's pending requests in this tab, soonest first. */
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
          <code>{new Date(trigger.fireAt).toLocaleString()}</code> {kind}: {title}
        </p>
      ))}
    </fieldset>
  );
}
