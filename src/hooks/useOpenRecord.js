import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Returns a function that opens what a transaction, notification or push message refers to. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return ({ orderId, redemptionId }) => {
    if (orderId) navigation.navigate('OrderDetail', { orderId });
    else if (redemptionId) navigation.navigate('RedemptionDetail', { redemptionId });
    else navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true });
  };
}

/** Returns a function that opens an order, whose summary is shown until its details load. */
export function useOpenOrder() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (summary) => {
    const queryKey = queryKeys.order(summary.id);
    const cachedOrder = queryClient.getQueryData(queryKey);
    // Cached details take precedence over the summary, so older ones would show an earlier status.
    if (cachedOrder && Date.parse(cachedOrder.updatedAt) < Date.parse(summary.updatedAt)) {
      queryClient.resetQueries({ queryKey });
    }
    navigation.navigate('OrderDetail', { orderId: summary.id, summary });
  };
}
