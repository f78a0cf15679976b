import { useTranslation } from 'react-i18next';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useOrderTexts } from '../../hooks/useOrderTexts';
import { COLORS } from '../../theme';
import { formatTimestampDay } from '../../utils/dates';
import { formatRupees, formatSignedNumber } from '../../utils/numbers';
import { REWARD_ICONS } from '../../utils/redemptions';
import { joinParts } from '../../utils/text';
import { AppText } from '../basics/AppText';
import { IconTile } from '../basics/IconTile';
import { ListRow } from '../layout/ListRow';
import { ProductTile } from '../orders/ProductArtwork';

function useTransactionContent({ type, order, redemption, reason }) {
  const { t } = useTranslation();
  const { describeTotals } = useOrderTexts();

  switch (type) {
    case 'earn':
      return {
        leading: <ProductTile productLine={order.productLine} />,
        title: describeTotals(order),
        detail: t('orders.number', { orderNumber: order.orderNumber }),
      };
    case 'redeem':
      return {
        leading: <IconTile icon={REWARD_ICONS[redemption.kind]} />,
        title: t(`rewardKinds.${redemption.kind}.name`),
        detail: formatRupees(redemption.rupees),
      };
    case 'reversal':
      return {
        leading: <IconTile icon="undo-variant" />,
        title: t('transactions.reversal'),
        detail: t(`rewardKinds.${redemption.kind}.failed`),
      };
    default:
      return {
        leading: <IconTile icon="plus-minus-variant" />,
        title: t('transactions.adjust'),
        detail: reason,
      };
  }
}

export function TransactionRow({ transaction }) {
  const openRecord = useOpenRecord();
  const { leading, title, detail } = useTransactionContent(transaction);
  const hasRecord = Boolean(transaction.orderId ?? transaction.redemptionId);

  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={joinParts(formatTimestampDay(transaction.createdAt), detail)}
      maxSubtitleLines={0}
      trailing={
        <AppText variant="bodyStrong" color={transaction.points > 0 ? COLORS.success : COLORS.text}>
          {formatSignedNumber(transaction.points)}
        </AppText>
      }
      onPress={hasRecord ? () => openRecord(transaction) : undefined}
    />
  );
}
