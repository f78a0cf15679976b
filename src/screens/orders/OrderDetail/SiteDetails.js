import { useTranslation } from 'react-i18next';

import {
  AppText,
  Caption,
  Card,
  Divider,
  Icon,
  MapPreview,
  Row,
  SectionHeader,
  ValueRow,
} from '../../../components';
import { COLORS } from '../../../theme';
import { formatDay } from '../../../utils/dates';
import { getReaderSide } from '../../../utils/orderStatus';
import { findLocationFlagReason } from '../../../utils/verification';

function SiteAndDeliveryMap({ sitePin, detail }) {
  const { t } = useTranslation();
  const deliveryPin = detail?.pod?.capturedPin;
  if (!deliveryPin) return <MapPreview sitePin={sitePin} />;

  const deliveryColor = findLocationFlagReason(detail.flagReasons)
    ? COLORS.warning
    : COLORS.success;
  return (
    <>
      <MapPreview sitePin={sitePin} deliveryPin={deliveryPin} deliveryColor={deliveryColor} />
      <Row isWrapping>
        <Icon name="map-marker" size={18} />
        <Caption>{t('orderDetail.sitePin')}</Caption>
        <Icon name="map-marker" size={18} color={deliveryColor} />
        <Caption>{t('orderDetail.deliveryPin')}</Caption>
      </Row>
    </>
  );
}

export function SiteDetails({ order, detail }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('orderDetail.site')} />
      <Card>
        {order.sitePin ? <SiteAndDeliveryMap sitePin={order.sitePin} detail={detail} /> : null}
        <AppText variant="label" selectable>
          {order.address ?? t('orderDetail.addressErased')}
        </AppText>
        <Divider />
        <ValueRow label={t('fields.pinCode')} value={order.pinCode} />
        <ValueRow label={t('fields.preferredDate')} value={formatDay(order.preferredDate)} />
        {detail?.vehicleNumber && getReaderSide(order) === 'dealer' ? (
          <ValueRow label={t('orderDetail.ownVehicle')} value={detail.vehicleNumber} />
        ) : null}
        {order.note ? (
          <>
            <Divider />
            <Caption>{t('orderDetail.requesterNote')}</Caption>
            <AppText>{order.note}</AppText>
          </>
        ) : null}
      </Card>
    </>
  );
}
