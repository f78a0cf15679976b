import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { DividedCard, Icon, OrderLinesRow, SectionHeader } from '../../../../components';
import { useRecentOrders } from '../../../../hooks/useOrders';
import { formatTimestampDay } from '../../../../utils/dates';
import { joinParts } from '../../../../utils/text';

const MAX_SUGGESTION_COUNT = 3;

export function OrderAgainList({ onSelect }) {
  const { t } = useTranslation();
  const distinctOrders = uniqBy(useRecentOrders().data, ({ lines, address }) =>
    JSON.stringify([lines, address]),
  );
  if (distinctOrders.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('newRequest.orderAgain')} />
      <DividedCard>
        {distinctOrders.slice(0, MAX_SUGGESTION_COUNT).map((order) => (
          <OrderLinesRow
            key={order.id}
            lines={order.lines}
            subtitle={joinParts(formatTimestampDay(order.createdAt), order.address)}
            trailing={<Icon name="repeat" />}
            onPress={() => onSelect(order)}
          />
        ))}
      </DividedCard>
    </>
  );
}
