import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Caption, LocationRecoveryButton, Notice, VerdictCard } from '../../../components';
import { COLORS } from '../../../theme';
import { styles } from './styles';
import { MAX_PHOTO_COUNT } from './usePodCapture';

const TONES_BY_STATE = { locating: 'primary', verified: 'success', mock_location: 'danger' };

/** Shows, before Submit, the verdict that the server will give, and how to improve it. */
export function LocationVerdict({ sitePin, capture }) {
  const { t } = useTranslation();
  const { locationState, fix, distanceM, photos, wouldNewPhotoVerify, restartWatch } = capture;
  const isVerifiedByPhoto = locationState === 'verified' && photos.length > 0;

  return (
    <>
      <VerdictCard
        title={t(`location.states.${locationState}`)}
        tone={TONES_BY_STATE[locationState] ?? 'warning'}
        sitePin={sitePin}
        fix={fix}
        distanceM={distanceM}
      >
        {locationState === 'locating' ? (
          <ActivityIndicator color={COLORS.primary} style={styles.spinner} />
        ) : null}
      </VerdictCard>
      {wouldNewPhotoVerify ? (
        <Notice
          icon="camera-marker"
          tone="success"
          message={
            photos.length < MAX_PHOTO_COUNT
              ? t('capturePod.newPhotoVerifies')
              : t('capturePod.retakeVerifies')
          }
        />
      ) : (
        <>
          <Caption>
            {isVerifiedByPhoto
              ? t('capturePod.positionSaved')
              : t(`capturePod.advice.${locationState}`)}
          </Caption>
          <LocationRecoveryButton state={locationState} onRetry={restartWatch} />
        </>
      )}
    </>
  );
}
