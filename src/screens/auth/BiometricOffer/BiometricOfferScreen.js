import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollContent, showErrorToast } from '../../../components';
import { useAppLock } from '../../../contexts/AppLockContext';
import { BrandHero } from '../BrandHero';

export function BiometricOfferScreen() {
  const { t } = useTranslation();
  const { enableLock, disableLock } = useAppLock();

  async function acceptOffer() {
    if (!(await enableLock())) showErrorToast(t('appLock.notEnabled'));
  }

  return (
    <Screen
      hasHero
      footer={
        <>
          <Button label={t('appLock.accept')} onPress={acceptOffer} />
          <Button variant="text" label={t('appLock.skip')} onPress={disableLock} />
        </>
      }
    >
      <ScrollContent hero={<BrandHero />}>
        <EmptyState
          icon="fingerprint"
          title={t('appLock.offerTitle')}
          message={t('appLock.offerMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
