import { Notice, Spinner } from '@daysheaf/ui';
import { describeLoadFailure } from './describeLoadFailure.js';

/** Stands in for a body that is loading or has failed to load. */
const BodyStatus = ({ failureReason, onRetry }) =>
  failureReason ? (
    <Notice
      severity="warning"
      message={describeLoadFailure('This message', failureReason)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  ) : (
    <Spinner size="large" />
  );

export default BodyStatus;
