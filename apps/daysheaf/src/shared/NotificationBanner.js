import { Notice } from '@daysheaf/ui';
import { usePermissionProblem } from './usePermissionProblem.js';

/** Shows what keeps this device from notifying, if anything does. It takes a `Notice`'s props. */
const NotificationBanner = (noticeProps) => {
  const problem = usePermissionProblem();
  return problem && <Notice {...problem} {...noticeProps} />;
};

export default NotificationBanner;
