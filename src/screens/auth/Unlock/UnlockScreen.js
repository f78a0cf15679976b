import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { Button, EmptyState, Screen, ScrollContent, showErrorToast } from '../../../components';
import { useCurrentUser } from '../../../contexts/AccountContext';
import { useAppLock } from '../../../contexts/AppLockContext';
import { useSignOut } from '../../../hooks/useAuth';
import { useBackButton } from '../../../hooks/useBackButton';
import { getFirstName } from '../../../utils/text';
import { BrandHero } from '../BrandHero';

export function UnlockScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { failureCount, remainingAttemptCount, unlockApp } = useAppLock();
  const unlock = useMutation({ mutationFn: unlockApp });
  const signOut = useSignOut();
  const hasAttemptsLeft = remainingAttemptCount > 0;
  useBackButton(BackHandler.exitApp);

  const promptOrSignOut = useEffectEvent(() => {
    if (hasAttemptsLeft) {
      unlock.mutate();
    } else {
      showErrorToast(t('appLock.signInAgain'));
      signOut.mutate();
    }
  });
  useEffect(() => {
    Keyboard.dismiss();
    promptOrSignOut();
  }, [hasAttemptsLeft]);

  return (
    <Screen
      hasHero
      footer={
        <>
          <Button
            label={t('appLock.unlock')}
            isLoading={unlock.isPending}
            isDisabled={!hasAttemptsLeft}
            onPress={unlock.mutate}
          />
          <Button
            variant="text"
            label={t('appLock.signInWithCode')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
        </>
      }
    >
      <ScrollContent hero={<BrandHero />}>
        <EmptyState
          icon="fingerprint"
          tone={failureCount > 0 ? 'danger' : 'primary'}
          title={t('appLock.welcome', { name: getFirstName(user.name) })}
          message={
            failureCount > 0
              ? t('appLock.failed', { count: remainingAttemptCount })
              : t('appLock.instruction')
          }
        />
      </ScrollContent>
    </Screen>
  );
}
