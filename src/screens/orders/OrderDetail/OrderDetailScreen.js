import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DraftCard,
  OverlayHost,
  PhotoViewer,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components';
import { usePodDraftEntry } from '../../../hooks/useDrafts';
import { useOrder } from '../../../hooks/useOrders';
import { CounterpartyCard } from './CounterpartyCard';
import { DeliveryProof } from './DeliveryProof';
import { listFooterActions } from './footerActions';
import { OrderActions } from './OrderActions';
import { OrderLines } from './OrderLines';
import { AwardedPoints, EstimatedPoints } from './OrderPoints';
import { listPhotoSources } from './photoSources';
import { SiteDetails } from './SiteDetails';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';

/** `detail` is undefined while only the summary from a list is known. */
function OrderSections({ order, detail, draftEntry, onOpenPhoto }) {
  // The status would still ask for the photo that the draft holds.
  const isPodPending = draftEntry && order.allowedActions.includes('submit_pod');
  return (
    <>
      {detail?.points.isAwarded ? <AwardedPoints points={detail.points} /> : null}
      {draftEntry ? <DraftCard entry={draftEntry} /> : null}
      {isPodPending ? null : <StatusCard order={order} detail={detail} />}
      {detail ? <DeliveryProof order={detail} onOpenPhoto={onOpenPhoto} /> : null}
      <CounterpartyCard order={order} detail={detail} />
      {order.lines.length > 1 ? <OrderLines lines={order.lines} /> : null}
      <SiteDetails order={order} detail={detail} />
      {detail ? (
        <>
          <EstimatedPoints order={detail} />
          <Timeline order={detail} />
        </>
      ) : null}
    </>
  );
}

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId, summary } = route.params;
  const [photoIndex, setPhotoIndex] = useState(null);
  const query = useOrder(orderId);
  const draftEntry = usePodDraftEntry(orderId);
  const detail = query.data;
  const order = detail ?? summary;
  const actions = order && !draftEntry ? listFooterActions(order) : [];

  const photoViewer =
    photoIndex !== null && detail?.pod ? (
      <PhotoViewer
        sources={listPhotoSources(detail.pod)}
        index={photoIndex}
        onIndexChange={setPhotoIndex}
        onClose={() => setPhotoIndex(null)}
      />
    ) : null;

  return (
    <OverlayHost overlay={photoViewer}>
      <Screen
        footer={
          actions.length > 0 ? (
            <OrderActions order={order} detail={detail} actions={actions} />
          ) : null
        }
      >
        <ScreenHeader
          title={
            order ? t('orders.number', { orderNumber: order.orderNumber }) : t('orderDetail.title')
          }
          subtitle={order?.projectName}
          query={query}
          onBack={navigation.goBack}
        />
        {/* The key scrolls back to the top, where a new status is shown. */}
        <ScrollContent key={order?.status} onRefresh={query.refetch}>
          {order ? (
            <OrderSections
              order={order}
              detail={detail}
              draftEntry={draftEntry}
              onOpenPhoto={setPhotoIndex}
            />
          ) : null}
          {detail ? null : <QueryPlaceholder query={query} />}
        </ScrollContent>
      </Screen>
    </OverlayHost>
  );
}
