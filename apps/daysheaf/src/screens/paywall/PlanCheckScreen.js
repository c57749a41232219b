import { selectSyncStatus, syncNow } from '@daysheaf/store';
import { FlowPage, Notice, Spinner } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { describeFailure } from '../../shared/describeFailure.js';
import ReauthenticationNotice from '../../shared/ReauthenticationNotice.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import AccountFooter from './AccountFooter.js';

/** Shown on a new device until the first sync has told whether the account has a plan. */
const PlanCheckScreen = () => {
  const dispatch = useReportingDispatch();
  const { state, errorReason } = useSelector(selectSyncStatus);
  return (
    <FlowPage title="Getting your day ready" description="Fetching your plan and your settings.">
      <ReauthenticationNotice />
      {state === 'offline' || state === 'error' ? (
        <Notice
          severity="warning"
          message={describeFailure({ reason: errorReason ?? state })}
          action={{ label: 'Try again', onPress: () => dispatch(syncNow()) }}
        />
      ) : (
        <Spinner size="large" />
      )}
      <AccountFooter />
    </FlowPage>
  );
};

export default PlanCheckScreen;
