import { useTranslation } from 'react-i18next';

import { useOrderTexts } from '../../hooks/useOrderTexts';
import { joinParts } from '../../utils/text';
import { ListRow } from '../layout/ListRow';
import { ProductTile } from './ProductArtwork';

/** A ListRow with the picture and description of order lines. */
export function OrderLinesRow({ lines, ...rowProps }) {
  const { describeLines } = useOrderTexts();
  return (
    <ListRow
      leading={<ProductTile productLine={lines[0].productLine} />}
      title={describeLines(lines)}
      {...rowProps}
    />
  );
}

/** An OrderLinesRow whose subtitle is the order's number and other party. */
export function OrderRow({ order }) {
  const { t } = useTranslation();
  const { getCounterpartyName } = useOrderTexts();
  return (
    <OrderLinesRow
      lines={order.lines}
      subtitle={joinParts(
        t('orders.number', { orderNumber: order.orderNumber }),
        getCounterpartyName(order),
      )}
    />
  );
}
