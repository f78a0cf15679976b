import { OverlayHost } from '../components';
import { AppLockContext } from '../contexts/AppLockContext';
import { useAppLockController } from '../hooks/useAppLockController';
import { BiometricOfferScreen } from '../screens/auth/BiometricOffer/BiometricOfferScreen';
import { UnlockScreen } from '../screens/auth/Unlock/UnlockScreen';

/** Offers the biometric lock once, and covers `children` while the app is locked. */
export function AppLockGate({ children }) {
  const appLock = useAppLockController();
  if (appLock.isLoading) return null;

  return (
    <AppLockContext value={appLock}>
      {appLock.isOfferPending ? (
        <BiometricOfferScreen />
      ) : (
        <OverlayHost overlay={appLock.isLocked ? <UnlockScreen /> : null}>{children}</OverlayHost>
      )}
    </AppLockContext>
  );
}
