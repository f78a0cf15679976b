import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns a function that opens the list of the user's orders in one status. */
export function useOpenStatusList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (status) =>
    navigation.navigate('FilteredOrders', {
      title: t(`dashboard.counts.${status}`),
      filters: { status: [status] },
    });
}
