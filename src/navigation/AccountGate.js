import { t } from 'i18next';
import { useEffect } from 'react';

import { showSuccessToast } from '../components';
import { queryClient } from '../config/queryClient';
import { AccountContext } from '../contexts/AccountContext';
import { DraftQueueProvider } from '../contexts/DraftQueueContext';
import { storeChangedOrder } from '../hooks/orderCache';
import { useAccountQuery } from '../hooks/useAccountQuery';
import { saveLanguage } from '../i18n/language';
import { AccountLoadingScreen } from '../screens/auth/AccountLoading/AccountLoadingScreen';
import { RoleSetupScreen } from '../screens/auth/RoleSetup/RoleSetupScreen';
import { AppLockGate } from './AppLockGate';
import { MainNavigator } from './MainNavigator';

function handleSentDraft(order, draft) {
  storeChangedOrder(queryClient, order);
  showSuccessToast(t(`drafts.sent.${draft.kind}`, { orderNumber: order.orderNumber }));
}

/** Loads the account of the current session, then shows Role Setup or the main screens. */
export function AccountGate() {
  const accountQuery = useAccountQuery();
  const account = accountQuery.data;
  const profileLanguage = account?.user?.language;

  useEffect(() => {
    if (profileLanguage) saveLanguage(profileLanguage);
  }, [profileLanguage]);

  if (!account) return <AccountLoadingScreen query={accountQuery} />;
  return (
    <AccountContext value={account}>
      {account.user ? (
        <DraftQueueProvider onSent={handleSentDraft}>
          <AppLockGate>
            <MainNavigator />
          </AppLockGate>
        </DraftQueueProvider>
      ) : (
        <RoleSetupScreen />
      )}
    </AccountContext>
  );
}
