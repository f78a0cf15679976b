import { useTranslation } from 'react-i18next';

import { NoOrdersState, OrderList, Screen, ScreenHeader } from '../../../components';
import { useOrderList } from '../../../hooks/useOrders';

/** Lists the orders behind one of the dashboard's counts. */
export function FilteredOrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { title, filters } = route.params;
  const query = useOrderList(filters);
  return (
    <Screen>
      <ScreenHeader title={title} query={query} onBack={navigation.goBack} />
      <OrderList query={query} emptyState={<NoOrdersState title={t('orders.empty.filtered')} />} />
    </Screen>
  );
}
