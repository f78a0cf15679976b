import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Caption,
  FieldError,
  MapPreview,
  Notice,
  Row,
  SectionHeader,
} from '../../../../components';
import { useProgramRules } from '../../../../contexts/AccountContext';
import { formatDistance } from '../../../../utils/distance';
import { isAccurate } from '../../../../utils/verification';
import { copySiteValues } from '../requestValues';
import { styles } from '../styles';
import { PositionFinder } from './PositionFinder';
import { RecentSites } from './RecentSites';

// The search for a better fix stops at this accuracy.
const TARGET_ACCURACY_M = 30;

function PinAccuracy({ accuracyM }) {
  const { t } = useTranslation();
  const limits = useProgramRules().verification;
  const isFromPhone = accuracyM !== undefined;

  if (isFromPhone && !isAccurate(accuracyM, limits)) {
    const title =
      accuracyM === null
        ? t('sitePin.unknownAccuracy')
        : t('sitePin.poorAccuracy', { accuracy: formatDistance(accuracyM, limits.maxAccuracyM) });
    return (
      <Notice icon="alert" tone="warning" title={title} message={t('sitePin.poorAccuracyAdvice')} />
    );
  }
  return (
    <Row>
      <Badge
        icon="check-circle"
        tone="success"
        label={
          isFromPhone
            ? t('sitePin.pinnedWithin', { accuracy: formatDistance(accuracyM) })
            : t('sitePin.pinned')
        }
      />
    </Row>
  );
}

export function SitePinField({ onOpenMap }) {
  const { t } = useTranslation();
  const { maxDistanceM } = useProgramRules().verification;
  const { values, errors, setFieldValue, setValues } = useFormikContext();
  const [isLocating, setIsLocating] = useState(false);
  const { site } = values;

  function pinAtFix({ pin, accuracyM }) {
    setFieldValue('site', { pin, accuracyM });
    if (isAccurate(accuracyM, { maxAccuracyM: TARGET_ACCURACY_M })) setIsLocating(false);
  }

  function openMap() {
    setIsLocating(false);
    onOpenMap();
  }

  function reuseSite(order) {
    setIsLocating(false);
    const siteValues = copySiteValues(order);
    setValues({
      ...values,
      ...siteValues,
      projectName: values.projectName || siteValues.projectName,
    });
  }

  return (
    <>
      <SectionHeader title={t('sitePin.question')} />
      <Row isWrapping>
        <Button
          isCompact
          icon="crosshairs-gps"
          label={t('sitePin.pinHere')}
          style={styles.pinChoice}
          onPress={() => setIsLocating(true)}
        />
        <Button
          variant="outline"
          isCompact
          icon="map-outline"
          label={t('sitePin.useMap')}
          style={styles.pinChoice}
          onPress={openMap}
        />
      </Row>
      <FieldError message={errors.site} />
      {isLocating ? <PositionFinder onBetterFix={pinAtFix} /> : null}
      {site ? (
        <>
          <MapPreview sitePin={site.pin} />
          <PinAccuracy accuracyM={site.accuracyM} />
        </>
      ) : (
        <Caption>{t('sitePin.purpose', { maxDistance: formatDistance(maxDistanceM) })}</Caption>
      )}
      {!site || site.copiedAddress ? (
        <RecentSites selectedAddress={site?.copiedAddress} onSelect={reuseSite} />
      ) : null}
    </>
  );
}
