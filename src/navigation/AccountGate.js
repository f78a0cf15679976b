import { useEffect } from 'react';

import { AccountContext } from '../contexts/AccountContext';
import { useAccountQuery } from '../hooks/useAccountQuery';
import { saveLanguage } from '../i18n/language';
import { AccountLoadingScreen } from '../screens/auth/AccountLoading/AccountLoadingScreen';
import { RoleSetupScreen } from '../screens/auth/RoleSetup/RoleSetupScreen';
import { AppLockGate } from './AppLockGate';
import { DraftQueueProvider } from './DraftQueueProvider';
import { MainNavigator } from './MainNavigator';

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
        <DraftQueueProvider>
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
