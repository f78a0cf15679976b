import { useTranslation } from 'react-i18next';

import { Caption, Card, Notice, OrderLinesRow, OrderProgress } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { getReaderSide, ORDER_STATUSES } from '../../../utils/orderStatus';
import { translateReason } from '../../../utils/suggestedReasons';

/** The order's status and, if its latest change had one, the reason. */
export function StatusCard({ order, detail }) {
  const { t } = useTranslation();
  const latestEvent = detail?.events.at(-1);
  const isOwnEvent = latestEvent?.actor === getReaderSide(order);
  return (
    <>
      <Card>
        <OrderLinesRow lines={order.lines} subtitle={formatDateTime(order.updatedAt)} />
        <OrderProgress order={order} />
        {detail?.autoCompleteAt ? (
          <Caption>
            {t('orderDetail.autoComplete', { time: formatDateTime(detail.autoCompleteAt) })}
          </Caption>
        ) : null}
        {latestEvent?.status === 'cancelled' ? (
          <Caption>
            {t(`orderDetail.cancelledBy.${isOwnEvent ? 'reader' : latestEvent.actor}`)}
          </Caption>
        ) : null}
      </Card>
      {latestEvent?.reason ? (
        <Notice
          icon="message-text-outline"
          tone={ORDER_STATUSES[order.status].tone}
          title={t(`orderDetail.reasonBy.${latestEvent.actor}`)}
          message={translateReason(latestEvent.reason)}
        />
      ) : null}
    </>
  );
}
