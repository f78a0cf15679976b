import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DraftCards,
  EmptyState,
  IconButton,
  ListSection,
  NoOrdersState,
  OrderList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { useDraftEntries } from '../../../hooks/useDrafts';
import { useOrderList } from '../../../hooks/useOrders';
import { STATUSES_BY_TAB } from '../../../utils/orderStatus';
import { styles } from './styles';

function EmptyTab({ tab }) {
  const { t } = useTranslation();
  const title = t(`orders.empty.${tab}`);
  if (tab !== 'cancelled') return <NoOrdersState title={title} />;
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={title}
      message={t('orders.empty.cancelledMessage')}
    />
  );
}

export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'active';
  const query = useOrderList({ status: STATUSES_BY_TAB[tab] });
  const showsDrafts = useDraftEntries().length > 0 && tab === 'active';

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.orders')}
        query={query}
        action={
          <IconButton
            icon="magnify"
            label={t('orderSearch.title')}
            onPress={() => navigation.navigate('OrderSearch')}
          />
        }
      />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('orders.tabsLabel')}
          options={Object.keys(STATUSES_BY_TAB).map((value) => ({
            value,
            label: t(`orders.tabs.${value}`),
          }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <OrderList
        key={tab}
        query={query}
        header={
          showsDrafts ? (
            <ListSection>
              <DraftCards />
            </ListSection>
          ) : null
        }
        emptyState={showsDrafts ? null : <EmptyTab tab={tab} />}
      />
    </Screen>
  );
}
