import { ServiceError } from '@daysheaf/core';
import { finishAccountConnection, selectRecord, startAccountConnection } from '@daysheaf/store';
import { Dialog, showToast } from '@daysheaf/ui';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { describeProviderFailure } from '../../shared/describeProviderFailure.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import AdminConsentDialog from './AdminConsentDialog.js';
import ConnectDialog from './ConnectDialog.js';
import MailConnectDialog from './MailConnectDialog.js';
import { findMissingService, PROVIDERS } from './providers.js';

function describeConnection(account) {
  const missingService = account && findMissingService(account);
  return missingService ? `Account connected, without ${missingService}` : 'Account connected';
}

/**
 * Connects and reconnects accounts. On the web, a consent page's result arrives in the route
 * parameters `connection` and `failure`.
 * @returns {{
 *   connect: (provider: string, options?: {account?: object, omitsMail?: boolean}) => void,
 *   pendingId: string | null,
 *   connectionDialog: import('react').ReactNode,
 * }} `pendingId` is the account or provider that is being connected, or `result`.
 */
export function useAccountConnection() {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { browser } = useServices();
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const [form, setForm] = useState(null);
  const [isApprovalHelpOpen, setIsApprovalHelpOpen] = useState(false);

  const closeDialogs = () => {
    setForm(null);
    setIsApprovalHelpOpen(false);
  };

  const finishConnection = async (connectThunk) => {
    const accountId = await dispatch(connectThunk);
    showToast({
      message: describeConnection(selectRecord(store.getState(), 'accounts', accountId)),
    });
  };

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
    if (result.connection) await finishConnection(finishAccountConnection(result.connection));
  };

  const applyRouteResult = useEffectEvent(() => {
    navigation.replaceParams({});
    runAction('result', () => applyResult(params));
  });
  const hasRouteResult = Boolean(params?.connection ?? params?.failure);
  useEffect(() => {
    if (hasRouteResult) applyRouteResult();
  }, [hasRouteResult]);

  const requestConsent = (request) => {
    closeDialogs();
    runAction(request.accountId ?? request.provider, async () => {
      const returnUrl = browser.accountReturnUrl;
      const url = await dispatch(startAccountConnection({ ...request, returnUrl }));
      await applyResult(await browser.openConsentPage(url));
    });
  };

  const connect = (provider, { account, omitsMail = false } = {}) => {
    if (PROVIDERS[provider].hasConsentPage) {
      requestConsent({ provider, omitsMail, ...(account && { accountId: account.id }) });
    } else {
      closeDialogs();
      setForm({ provider, account });
    }
  };

  const renderDialog = () => {
    if (form) {
      const FormDialog = form.provider === 'imap' ? MailConnectDialog : ConnectDialog;
      return (
        <FormDialog
          {...form}
          onConnect={(connectThunk) => finishConnection(connectThunk).then(closeDialogs)}
          onRequestConsent={requestConsent}
          onClose={closeDialogs}
        />
      );
    }
    if (isApprovalHelpOpen) {
      return (
        <AdminConsentDialog
          onUseLink={() => connect('subscription')}
          onConnectCalendar={() => connect('microsoft', { omitsMail: true })}
          onClose={closeDialogs}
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
