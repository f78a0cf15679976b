import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../contexts/AccountContext';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { useIsInForeground } from './useIsInForeground';
import { useStoredValue } from './useStoredValue';

const MAX_BACKGROUND_MS = 5 * 60_000;
const MAX_FAILURE_COUNT = 3;

function useBiometricAvailability() {
  const { biometrics } = useAdapters();
  const isInForeground = useIsInForeground();
  const [availability, setAvailability] = useState(undefined);

  useEffect(() => {
    if (isInForeground) biometrics.getAvailability().then(setAvailability);
  }, [biometrics, isInForeground]);

  return availability;
}

/** Authentication is due after a cold start and after more than 5 minutes in the background. */
function useIsAuthenticationDue() {
  const { isRestored } = useSession();
  const [isDue, setIsDue] = useState(isRestored);

  useEffect(() => {
    let backgroundStartTime = null;
    return focusManager.subscribe((isInForeground) => {
      if (!isInForeground) {
        backgroundStartTime = Date.now();
      } else if (backgroundStartTime !== null) {
        const elapsedMs = Date.now() - backgroundStartTime;
        // A negative duration means that the clock was set back.
        if (elapsedMs > MAX_BACKGROUND_MS || elapsedMs < 0) setIsDue(true);
      }
    });
  }, []);

  return [isDue, setIsDue];
}

/** Holds the biometric lock of the current user on this phone. Screens use `useAppLock`. */
export function useAppLockController() {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const user = useCurrentUser();
  const availability = useBiometricAvailability();
  const [isAuthenticationDue, setIsAuthenticationDue] = useIsAuthenticationDue();
  const [settings, storeSettings] = useStoredValue(`app-lock/${user.id}`);
  const isEnabled = settings?.isEnabled ?? false;
  const failureCount = settings?.failureCount ?? 0;

  const hasOutdatedFailures = failureCount > 0 && !isAuthenticationDue;
  const skipsOffer =
    settings === null && availability !== undefined && availability !== 'available';

  // Code sign-in clears earlier failures. Enrolling later must not show the offer over a form.
  useEffect(() => {
    if (hasOutdatedFailures || skipsOffer) storeSettings({ isEnabled, failureCount: 0 });
  }, [hasOutdatedFailures, skipsOffer, isEnabled, storeSettings]);

  function showPrompt() {
    return biometrics.showPrompt({
      promptMessage: t('appLock.prompt'),
      cancelLabel: t('common.cancel'),
    });
  }

  function recordSuccess() {
    setIsAuthenticationDue(false);
    return storeSettings({ isEnabled: true, failureCount: 0 });
  }

  /** @returns {Promise<boolean>} False when the prompt did not succeed. */
  async function enableLock() {
    const isAuthenticated = (await showPrompt()) === 'success';
    if (isAuthenticated) await recordSuccess();
    return isAuthenticated;
  }

  async function unlockApp() {
    const result = await showPrompt();
    if (result === 'success') await recordSuccess();
    if (result === 'failure') await storeSettings({ isEnabled, failureCount: failureCount + 1 });
    if (result === 'unavailable') {
      await storeSettings({ isEnabled, failureCount: MAX_FAILURE_COUNT });
    }
  }

  return {
    isLoading: settings === undefined || availability === undefined,
    isOfferPending: settings === null && availability === 'available',
    isLocked: isEnabled && isAuthenticationDue,
    isEnabled,
    availability,
    failureCount,
    remainingAttemptCount: MAX_FAILURE_COUNT - failureCount,
    enableLock,
    disableLock: () => storeSettings({ isEnabled: false, failureCount: 0 }),
    unlockApp,
  };
}
