import { selectAccess, selectEntitlement, selectSession } from '@daysheaf/store';
import { Dialog, ListRow } from '@daysheaf/ui';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const ROW_PROPS = { icon: 'storefront-outline', title: 'Manage subscription' };

const StoreDialog = ({ onClose }) => {
  const dispatch = useReportingDispatch();
  const { billing, browser } = useServices();
  const pages = billing.listSubscriptionPages(useSelector(selectSession));
  const storeActions = pages.map(({ storeName, url }) => ({
    label: `Open ${storeName}`,
    onPress: async () => (await dispatch(() => browser.openUrl(url))) && onClose(),
  }));
  const advice =
    pages.length > 1
      ? 'It can’t be changed here, so choose that store.'
      : `If that wasn’t ${pages[0].storeName}, use the device that you subscribed on.`;
  return (
    <Dialog
      title={ROW_PROPS.title}
      message={`You change or cancel a subscription in the store where you bought it. ${advice}`}
      actions={[{ label: 'Close', onPress: onClose }, ...storeActions]}
      onClose={onClose}
    />
  );
};

/** Leads to the store of a bought plan, or says why there is nothing to cancel. */
const ManageSubscriptionRow = () => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const entitlement = useSelector(selectEntitlement);
  const access = useSelector(selectAccess);

  if (entitlement ? entitlement.isGranted : access === 'denied') {
    const description =
      access === 'granted'
        ? 'Your plan was given to you. It doesn’t renew, so there is nothing to cancel.'
        : 'This account has no subscription, so there is nothing to cancel.';
    return <ListRow {...ROW_PROPS} description={description} />;
  }
  // A store can go on retrying the payment of a plan that has expired.
  return (
    <>
      <ListRow
        {...ROW_PROPS}
        description="Change or cancel it in the store where you subscribed"
        trailingIcon="open-outline"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <StoreDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
};

export default ManageSubscriptionRow;
