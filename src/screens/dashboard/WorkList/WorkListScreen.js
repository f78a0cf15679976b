import { useTranslation } from 'react-i18next';

import { Card, NoOrdersState, PagedList, Screen, ScreenHeader } from '../../../components';
import { useWorkList } from '../../../hooks/useOrders';
import { WorkRow } from '../WorkRow';

/** Lists a dealer's orders to dispatch, or those awaiting proof. */
export function WorkListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { status } = route.params;
  const query = useWorkList(status);
  return (
    <Screen>
      <ScreenHeader
        title={t(`dashboard.work.${status}`)}
        query={query}
        onBack={navigation.goBack}
      />
      <PagedList
        query={query}
        renderItem={(order) => (
          <Card>
            <WorkRow order={order} />
          </Card>
        )}
        emptyState={<NoOrdersState title={t('orders.empty.filtered')} />}
      />
    </Screen>
  );
}
