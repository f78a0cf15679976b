import { useNavigation } from '@react-navigation/native';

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
  return (summary) => navigation.navigate('OrderDetail', { orderId: summary.id, summary });
}
