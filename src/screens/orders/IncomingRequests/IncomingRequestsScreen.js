import { useTranslation } from 'react-i18next';

import { NoOrdersState, PagedList, Screen, ScreenHeader } from '../../../components';
import { useOrderList } from '../../../hooks/useOrders';
import { RequestCard } from './RequestCard';

export function IncomingRequestsScreen() {
  const { t } = useTranslation();
  const query = useOrderList({ status: ['requested'] });
  return (
    <Screen>
      <ScreenHeader title={t('incomingRequests.title')} query={query} />
      <PagedList
        query={query}
        renderItem={(order, index) => <RequestCard order={order} index={index} />}
        emptyState={<NoOrdersState title={t('incomingRequests.emptyTitle')} />}
      />
    </Screen>
  );
}
