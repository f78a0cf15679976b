import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Notice, Row, Touchable, VerdictCard } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { COLORS } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { findLocationFlagReason } from '../../../utils/verification';
import { listPhotoSources } from './photoSources';
import { styles } from './styles';

// The server writes this note on a POD that has no position and no typed note.
const NO_LOCATION_NOTE = 'location unavailable';

function PodVerdict({ order: { pod, sitePin, flagReasons } }) {
  const { t } = useTranslation();
  const flagReason = findLocationFlagReason(flagReasons);
  return (
    <VerdictCard
      title={t(`verdict.titles.${flagReason ?? 'verified'}`)}
      tone={flagReason ? 'warning' : 'success'}
      sitePin={sitePin}
      fix={
        pod.capturedPin && {
          pin: pod.capturedPin,
          accuracyM: pod.accuracyM,
          isMockLocation: pod.isMockLocation,
        }
      }
      distanceM={pod.distanceM}
    />
  );
}

function FlagReasons({ flagReasons }) {
  const { t } = useTranslation();
  const { maxDistanceM, maxAccuracyM } = useProgramRules().verification;
  const limits = {
    maxDistance: formatDistance(maxDistanceM),
    maxAccuracy: formatDistance(maxAccuracyM),
  };
  const explanations = flagReasons.map((reason) => t(`flagReasons.${reason}`, limits));
  return (
    <Notice
      icon="flag"
      tone="warning"
      title={t('orderDetail.whyFlagged')}
      message={explanations.join('\n')}
    />
  );
}

function PodPhotos({ pod, onOpenPhoto }) {
  const { t } = useTranslation();
  const sources = listPhotoSources(pod);
  return (
    <Row>
      {sources.map((source, index) => (
        <Touchable
          key={source.cacheKey}
          aria-label={t('photos.position', { position: index + 1, total: sources.length })}
          style={[styles.photo, sources.length === 1 && styles.onlyPhoto]}
          onPress={() => onOpenPhoto(index)}
        >
          <Icon name="image-outline" size={32} color={COLORS.borderStrong} />
          <Image source={source} alt="" style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
    </Row>
  );
}

/** The pins and photos of a deleted requester's order are erased, so each part is optional. */
export function DeliveryProof({ order, onOpenPhoto }) {
  const { t } = useTranslation();
  const { pod, sitePin, flagReasons } = order;
  return (
    <>
      {pod && sitePin ? <PodVerdict order={order} /> : null}
      {flagReasons.length > 0 ? <FlagReasons flagReasons={flagReasons} /> : null}
      {pod?.photoKeys.length > 0 ? <PodPhotos pod={pod} onOpenPhoto={onOpenPhoto} /> : null}
      {pod?.note ? (
        <Notice
          icon="note-text-outline"
          title={t('orderDetail.dealerNote')}
          message={pod.note === NO_LOCATION_NOTE ? t('orderDetail.noLocationNote') : pod.note}
        />
      ) : null}
    </>
  );
}
