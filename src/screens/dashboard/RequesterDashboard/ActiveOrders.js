import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, ListRow, NewRequestButton } from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { useOpenOrder } from '../../../hooks/useOpenRecord';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { COLORS } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { estimatePoints, findTierRule } from '../../../utils/points';
import { FigureRow } from '../FigureRow';
import { FlaggedOrdersLink, StatusLink } from '../StatusLink';
import { useOpenStatusList } from '../useOpenStatusList';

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

export function ActiveOrders({ dashboard: { statusCounts, awaitingConfirmation, wallet } }) {
  const { t } = useTranslation();
  const openStatusList = useOpenStatusList();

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
        />
      ) : null}
      <FigureRow
        figures={COUNTED_STATUSES.map((status) => ({
          value: formatNumber(statusCounts[status]),
          label: t(`dashboard.counts.${status}`),
          onPress: () => openStatusList(status),
        }))}
      />
      <NewRequestButton />
      <FlaggedOrdersLink count={statusCounts.flagged} />
    </>
  );
}
