import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Caption, OrderActionButton, OrderLinesRow, Row } from '../../components';
import { usePodDraftEntry } from '../../hooks/useDrafts';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenOrder } from '../../hooks/useOpenRecord';
import { useOrderTexts } from '../../hooks/useOrderTexts';
import { COLORS } from '../../theme';
import { countDaysUntil } from '../../utils/dates';
import { describeDueDate } from '../../utils/orderStatus';

const MIN_ROW_WIDTH = 330;

function WorkAction({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftEntry = usePodDraftEntry(order.id);

  if (order.allowedActions.includes('dispatch')) {
    return <OrderActionButton order={order} action="dispatch" variant="outline" isCompact />;
  }
  if (draftEntry) return <Badge icon="cloud-upload-outline" label={t('drafts.podSaved')} />;
  return (
    <Button
      isCompact
      icon="camera"
      label={t('dashboard.capture')}
      onPress={() => navigation.navigate('CapturePod', { order })}
    />
  );
}

/** A dealer's accepted or dispatched order, with the action that it waits for. */
export function WorkRow({ order }) {
  const openOrder = useOpenOrder();
  const { describeLineTotals } = useOrderTexts();
  const isNarrow = useIsNarrow(MIN_ROW_WIDTH);
  const isOverdue = countDaysUntil(order.preferredDate) < 0;

  return (
    <Row style={isNarrow && styles.stacked}>
      <View style={!isNarrow && styles.summary}>
        <OrderLinesRow
          lines={order.lines}
          title={describeLineTotals(order.lines)}
          subtitle={order.address}
          maxSubtitleLines={2}
          onPress={() => openOrder(order)}
        >
          {order.status === 'accepted' ? (
            <Caption color={isOverdue ? COLORS.danger : COLORS.textMuted}>
              {describeDueDate(order.preferredDate)}
            </Caption>
          ) : null}
        </OrderLinesRow>
      </View>
      {/* A list recycles rows, so the key resets the button's state for each order. */}
      <WorkAction key={order.id} order={order} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
