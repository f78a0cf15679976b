import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Caption, Icon, Screen, ScreenHeader } from '../../../../components';
import { useAdapters } from '../../../../contexts/AdaptersContext';
import { usePinCodeArea } from '../../../../hooks/useCatalog';
import { useLocationWatch } from '../../../../hooks/useLocationWatch';
import { useRecentOrders } from '../../../../hooks/useOrders';
import { calculateDistanceM } from '../../../../utils/distance';
import { calculateAreaViewport, calculateViewport } from '../../../../utils/mapViewport';
import { styles } from '../styles';

// About 2 km. On a wider map a fingertip covers more than the verification circle.
const MAX_PICKING_SPAN_DEGREES = 0.02;
// A map reports a centre slightly off the one that it was given.
const MIN_MOVE_M = 5;

function FirstFixListener({ onFix }) {
  useLocationWatch(onFix);
  return null;
}

/**
 * Lets the user move a map under a fixed pin. Without `initialPin`, the map starts at the latest
 * order's site, the phone's position or the area of `pinCode`. That is not this site, so the map
 * must then be moved.
 */
export function SitePicker({ initialPin, pinCode, onPick, onBack }) {
  const { t } = useTranslation();
  const { SiteMap } = useAdapters();
  const latestSitePin = useRecentOrders().data?.[0]?.sitePin;
  const [startPin, setStartPin] = useState(initialPin ?? latestSitePin);
  const [movedViewport, setMovedViewport] = useState(null);
  const areaQuery = usePinCodeArea(pinCode, { enabled: !startPin });
  const startViewport = startPin
    ? calculateViewport(startPin)
    : calculateAreaViewport(areaQuery.data?.center);
  const { center, spanDegrees } = movedViewport ?? startViewport;

  const isZoomedIn = spanDegrees <= MAX_PICKING_SPAN_DEGREES;
  const isPositioned =
    Boolean(initialPin) || calculateDistanceM(startViewport.center, center) > MIN_MOVE_M;

  function startAtFix({ pin }) {
    setStartPin(pin);
    setMovedViewport(null);
  }

  return (
    <Screen
      footer={
        <>
          <Caption align="center">
            {isZoomedIn ? t('sitePin.moveMap') : t('sitePin.zoomIn')}
          </Caption>
          <Button
            icon="map-marker-check"
            label={t('sitePin.confirm')}
            isDisabled={!isZoomedIn || !isPositioned}
            onPress={() => onPick(center)}
          />
        </>
      }
    >
      <ScreenHeader title={t('sitePin.mapTitle')} onBack={onBack} />
      {startPin || isZoomedIn ? null : <FirstFixListener onFix={startAtFix} />}
      <View style={styles.pickerMap}>
        <SiteMap
          key={JSON.stringify(startViewport)}
          viewport={startViewport}
          onViewportChange={setMovedViewport}
        />
        <View style={styles.pickerPin}>
          <Icon name="map-marker" size={48} />
        </View>
      </View>
    </Screen>
  );
}
