import { purchasePlan, restorePurchase, selectEntitlement, selectSession } from '@daysheaf/store';
import { Button, FlowPage, IconButton, Notice, Spinner, Stack } from '@daysheaf/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import ReauthenticationNotice from '../../shared/ReauthenticationNotice.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import AccountFooter from './AccountFooter.js';
import PlanChoice from './PlanChoice.js';

const FIRST_PLAN_TEXTS = {
  title: 'Choose your plan',
  description: 'One plan opens every tool on all your devices, online or off, with no ads.',
};
const ENDED_PLAN_TEXTS = {
  title: 'Your plan has ended',
  description: 'Everything you saved is safe and still syncs. Choose a plan to open it again.',
};

const PaywallScreen = ({ onOpenSettings }) => {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const { user } = useSelector(selectSession);
  const entitlement = useSelector(selectEntitlement);
  const planRequest = useAsyncAction();
  const { runAction, pendingName, failure: purchaseFailure } = useAsyncAction();
  const [plans, setPlans] = useState(null);
  const failure = purchaseFailure ?? planRequest.failure;

  const loadPlans = useEffectEvent(() =>
    planRequest.runAction('plans', async () => setPlans(await billing.getPlans({ user }))),
  );
  useEffect(() => {
    loadPlans();
  }, []);

  return (
    <FlowPage
      {...(entitlement ? ENDED_PLAN_TEXTS : FIRST_PLAN_TEXTS)}
      headerAction={
        <IconButton icon="settings-outline" label="Settings" onPress={onOpenSettings} />
      }
    >
      <ReauthenticationNotice />
      <Stack>
        {failure && (
          <Notice
            severity="error"
            message={failure.message}
            action={{ label: 'Try again', onPress: failure.retry }}
          />
        )}
        {planRequest.pendingName && <Spinner size="large" />}
        {plans?.length === 0 && (
          <Notice message="Purchases are unavailable right now. Daysheaf opens by itself as soon as your account has a plan." />
        )}
        {plans?.length > 0 && (
          <PlanChoice
            plans={plans}
            isPurchasing={pendingName === 'purchase'}
            onPurchase={(planId) => runAction('purchase', () => dispatch(purchasePlan(planId)))}
          />
        )}
        <Button
          variant="plain"
          label="Restore purchase"
          isBusy={pendingName === 'restore'}
          onPress={() => runAction('restore', () => dispatch(restorePurchase()))}
        />
      </Stack>
      <AccountFooter />
    </FlowPage>
  );
};

export default PaywallScreen;
