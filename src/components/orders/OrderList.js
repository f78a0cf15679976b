import { useOpenOrder } from '../../hooks/useOpenRecord';
import { Card } from '../layout/Card';
import { PagedList } from '../layout/PagedList';
import { OrderProgress } from './OrderProgress';
import { OrderRow } from './OrderRow';

function OrderCard({ order }) {
  const openOrder = useOpenOrder();
  return (
    <Card onPress={() => openOrder(order)}>
      <OrderRow order={order} />
      <OrderProgress order={order} />
    </Card>
  );
}

/** A PagedList of order cards. */
export function OrderList(listProps) {
  return <PagedList renderItem={(order) => <OrderCard order={order} />} {...listProps} />;
}
