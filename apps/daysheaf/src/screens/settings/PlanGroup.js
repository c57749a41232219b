import { getLocalDate } from '@daysheaf/core';
import { restorePurchase, selectAccess, selectEntitlement } from '@daysheaf/store';
import { ListGroup, ListRow, showToast, useFormatter } from '@daysheaf/ui';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import ManageSubscriptionRow from './ManageSubscriptionRow.js';

const PLAN_TITLES = { monthly: 'Monthly plan', yearly: 'Yearly plan' };
const STATUS_PREFIXES = {
  trial: 'Free trial until',
  active: 'Active until',
  grace: 'Your payment didn’t go through. Daysheaf stays open until',
};

const PlanRow = () => {
  const { timeZone, formatDate } = useFormatter();
  const { openTool } = useAppNavigation();
  const entitlement = useSelector(selectEntitlement);
  if (useSelector(selectAccess) !== 'granted') {
    return (
      <ListRow
        icon="card-outline"
        title="No active plan"
        description="See the plans"
        trailingIcon="chevron-forward"
        onPress={() => openTool('today')}
      />
    );
  }
  const expiryDate = formatDate(getLocalDate(entitlement.expiresAt, timeZone), 'withYear');
  return (
    <ListRow
      icon="card-outline"
      title={PLAN_TITLES[entitlement.plan]}
      description={`${STATUS_PREFIXES[entitlement.status]} ${expiryDate}`}
    />
  );
};

const PlanGroup = () => {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();

  const restorePlan = () =>
    runAction('restore', async () => {
      await dispatch(restorePurchase());
      showToast({ message: 'Your plan is up to date.' });
    });

  return (
    <ListGroup title="Plan">
      <PlanRow />
      <ManageSubscriptionRow />
      <ListRow
        icon="refresh-outline"
        title="Restore purchase"
        description={pendingName ? 'Checking…' : failure?.message}
        onPress={restorePlan}
      />
    </ListGroup>
  );
};

export default PlanGroup;
