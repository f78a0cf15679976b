import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, ListRow } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { useOpenOrder } from '../../../hooks/useOpenRecord';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { COLORS, TONES } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { ORDER_STATUSES } from '../../../utils/orderStatus';
import { estimatePoints, findTierRule } from '../../../utils/points';
import { FigureRow } from '../FigureRow';
import { styles } from './styles';

const COUNTED_STATUSES = ['requested', 'accepted', 'dispatched'];

function ConfirmationPrompt({ order, tier }) {
  const { t } = useTranslation();
  const openOrder = useOpenOrder();
  const { getProductName } = useOrderTexts();
  const { multiplier } = findTierRule(useProgramRules().tiers, tier);
  return (
    <Card tone="accent">
      <ListRow
        leading={<Icon name="truck-check" size={28} color={COLORS.accentText} />}
        title={t('dashboard.delivered', { product: getProductName(order.lines[0].productLine) })}
        titleColor={COLORS.accentText}
        subtitle={t('dashboard.confirmToEarn', { count: estimatePoints(order.lines, multiplier) })}
        maxSubtitleLines={0}
        trailing={
          <Button isCompact label={t('dashboard.check')} onPress={() => openOrder(order)} />
        }
      />
    </Card>
  );
}

function StatusLink({ status, tone, title, onPress }) {
  const { color } = TONES[tone];
  return (
    <Card tone={tone} style={styles.statusLink} onPress={() => onPress(status)}>
      <ListRow
        leading={<Icon name={ORDER_STATUSES[status].icon} size={28} color={color} />}
        title={title}
        titleColor={color}
        trailing={<Icon name="chevron-right" color={color} />}
      />
    </Card>
  );
}

export function ActiveOrders({ dashboard: { statusCounts, awaitingConfirmation, wallet } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openOrders(status) {
    navigation.navigate('FilteredOrders', {
      title: t(`dashboard.counts.${status}`),
      filters: { status: [status] },
    });
  }

  return (
    <>
      {awaitingConfirmation.map((order) => (
        <ConfirmationPrompt key={order.id} order={order} tier={wallet.tier} />
      ))}
      {statusCounts.delivered > awaitingConfirmation.length ? (
        <StatusLink
          status="delivered"
          tone="accent"
          title={t('dashboard.allToConfirm', { total: statusCounts.delivered })}
          onPress={openOrders}
        />
      ) : null}
      <FigureRow
        figures={COUNTED_STATUSES.map((status) => ({
          value: formatNumber(statusCounts[status]),
          label: t(`dashboard.counts.${status}`),
          onPress: () => openOrders(status),
        }))}
      />
      {statusCounts.flagged > 0 ? (
        <StatusLink
          status="flagged"
          tone="warning"
          title={t('dashboard.beingChecked', { count: statusCounts.flagged })}
          onPress={openOrders}
        />
      ) : null}
    </>
  );
}
