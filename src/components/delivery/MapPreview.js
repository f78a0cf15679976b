import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProgramRules } from '../../contexts/AccountContext';
import { useAdapters } from '../../contexts/AdaptersContext';
import { COLORS, RADII } from '../../theme';
import { calculateViewport } from '../../utils/mapViewport';

/** A still map of the site, its verification circle and, if given, the delivery. */
export function MapPreview({ sitePin, deliveryPin, deliveryColor }) {
  const { t } = useTranslation();
  const { SiteMap } = useAdapters();
  const { maxDistanceM } = useProgramRules().verification;
  const viewport = calculateViewport(sitePin, deliveryPin);

  return (
    <View accessible role="img" aria-label={t('location.mapLabel')} style={styles.frame}>
      <SiteMap
        // The map reads its viewport once, on mount.
        key={JSON.stringify(viewport)}
        viewport={viewport}
        sitePin={sitePin}
        radiusM={maxDistanceM}
        deliveryPin={deliveryPin}
        deliveryColor={deliveryColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 148,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: COLORS.track,
    pointerEvents: 'none',
  },
});
