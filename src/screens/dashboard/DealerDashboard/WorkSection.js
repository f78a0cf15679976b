import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import {
  Badge,
  Button,
  Caption,
  DividedCard,
  OrderActionButton,
  OrderLinesRow,
  Row,
  SectionHeader,
} from '../../../components';
import { usePodDraftEntry } from '../../../hooks/useDrafts';
import { useOpenOrder } from '../../../hooks/useOpenRecord';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { COLORS } from '../../../theme';
import { countDaysUntil } from '../../../utils/dates';
import { describeDueDate } from '../../../utils/orderStatus';

function WorkRow({ order, action, children }) {
  const openOrder = useOpenOrder();
  const { describeLoad } = useOrderTexts();
  return (
    <Row>
      <View style={styles.orderSummary}>
        <OrderLinesRow
          lines={order.lines}
          title={describeLoad(order.lines)}
          subtitle={order.address}
          maxSubtitleLines={2}
          onPress={() => openOrder(order)}
        >
          {children}
        </OrderLinesRow>
      </View>
      {action}
    </Row>
  );
}

export function AwaitingProofRow({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = usePodDraftEntry(order.id) ? (
    <Badge icon="cloud-upload-outline" label={t('drafts.podSaved')} />
  ) : (
    <Button
      isCompact
      icon="camera"
      label={t('dashboard.capture')}
      onPress={() => navigation.navigate('CapturePod', { order })}
    />
  );
  return <WorkRow order={order} action={action} />;
}

export function ToDispatchRow({ order }) {
  const isOverdue = countDaysUntil(order.preferredDate) < 0;
  return (
    <WorkRow
      order={order}
      action={<OrderActionButton order={order} action="dispatch" variant="outline" isCompact />}
    >
      <Caption color={isOverdue ? COLORS.danger : COLORS.textMuted}>
        {describeDueDate(order.preferredDate)}
      </Caption>
    </WorkRow>
  );
}

/** The first `orders` of the `totalCount` that match `filters`. */
export function WorkSection({ title, orders, totalCount, filters, OrderComponent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (orders.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={t('common.seeAllCount', { total: totalCount })}
        onAction={() => navigation.navigate('FilteredOrders', { title, filters })}
      />
      <DividedCard>
        {orders.map((order) => (
          <OrderComponent key={order.id} order={order} />
        ))}
      </DividedCard>
    </>
  );
}
