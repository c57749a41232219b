import { ServiceError } from '@daysheaf/core';
import { finishAccountConnection, startAccountConnection } from '@daysheaf/store';
import { Dialog, showToast } from '@daysheaf/ui';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { describeProviderFailure } from '../../shared/describeProviderFailure.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import AdminConsentDialog from './AdminConsentDialog.js';
import ConnectDialog from './ConnectDialog.js';
import { PROVIDERS } from './providers.js';

const announceConnection = () => showToast({ message: 'Account connected' });

/**
 * Connects and reconnects accounts. On the web, a consent page's result arrives in the route
 * parameters `connection` and `failure`.
 * @returns {{
 *   connect: (provider: string, account?: object) => void,
 *   pendingId: string | null,
 *   connectionDialog: import('react').ReactNode,
 * }} `pendingId` is the account or provider that is being connected, or `result`.
 */
export function useAccountConnection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { browser } = useServices();
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const [form, setForm] = useState(null);
  const [isApprovalHelpOpen, setIsApprovalHelpOpen] = useState(false);

  const applyResult = async (result) => {
    // Microsoft's "Need admin approval" page can return as a plain cancellation.
    if (result.failure === 'cancelled' && result.provider === 'microsoft') {
      showToast({
        message: 'Not connected. Did Microsoft ask for an administrator’s approval?',
        action: { label: 'Get help', onPress: () => setIsApprovalHelpOpen(true) },
      });
    }
    if (result.failure === 'adminConsentRequired') setIsApprovalHelpOpen(true);
    else if (result.failure) throw new ServiceError(result.failure, 'The consent page failed.');
    if (!result.connection) return;
    await dispatch(finishAccountConnection(result.connection));
    announceConnection();
  };

  const applyRouteResult = useEffectEvent(() => {
    navigation.replaceParams({});
    runAction('result', () => applyResult(params));
  });
  const hasRouteResult = Boolean(params?.connection ?? params?.failure);
  useEffect(() => {
    if (hasRouteResult) applyRouteResult();
  }, [hasRouteResult]);

  const connect = (provider, account) => {
    setIsApprovalHelpOpen(false);
    if (PROVIDERS[provider].form) {
      setForm({ provider, account });
      return;
    }
    runAction(account?.id ?? provider, async () => {
      const request = { provider, returnUrl: browser.accountReturnUrl };
      const url = await dispatch(
        startAccountConnection({ ...request, ...(account && { accountId: account.id }) }),
      );
      await applyResult(await browser.openConsentPage(url));
    });
  };

  const handleFormConnected = () => {
    setForm(null);
    announceConnection();
  };

  const renderDialog = () => {
    if (form) {
      return (
        <ConnectDialog {...form} onConnected={handleFormConnected} onClose={() => setForm(null)} />
      );
    }
    if (isApprovalHelpOpen) {
      return (
        <AdminConsentDialog
          onUseLink={() => connect('subscription')}
          onClose={() => setIsApprovalHelpOpen(false)}
        />
      );
    }
    if (!failure) return null;
    return (
      <Dialog
        title="The account wasn’t connected"
        message={describeProviderFailure(failure.reason)}
        actions={[{ label: 'Close', onPress: clearFailure }]}
        onClose={clearFailure}
      />
    );
  };

  return { connect, pendingId: pendingName, connectionDialog: renderDialog() };
}
