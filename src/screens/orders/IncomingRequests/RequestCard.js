import { useTranslation } from 'react-i18next';

import {
  Badge,
  Caption,
  Card,
  Icon,
  OrderActionButton,
  OrderLinesRow,
  Row,
  Touchable,
} from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useOpenOrder } from '../../../hooks/useOpenRecord';
import { useOrderTexts } from '../../../hooks/useOrderTexts';
import { COLORS } from '../../../theme';
import { countDaysUntil, formatDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { styles } from './styles';

function DetailLine({ icon, text, children }) {
  return (
    <Row>
      <Icon name={icon} size={20} color={COLORS.textMuted} />
      <Caption numberOfLines={2} style={styles.fill}>
        {text}
      </Caption>
      {children}
    </Row>
  );
}

export function RequestCard({ order, index }) {
  const { t } = useTranslation();
  const openOrder = useOpenOrder();
  const { describeLineTotals, getCounterpartyName } = useOrderTexts();
  const hasJustMoved = useDoubleTapGuard(`${index}/${order.id}`);
  const isUrgent = countDaysUntil(order.preferredDate) <= 0;

  return (
    <Card>
      <Touchable style={styles.summary} onPress={() => openOrder(order)}>
        <OrderLinesRow
          lines={order.lines}
          subtitle={joinParts(getCounterpartyName(order), t(`roles.${order.counterparty.role}`))}
        />
        <DetailLine icon="map-marker-outline" text={order.address}>
          <Badge
            icon="calendar"
            tone={isUrgent ? 'warning' : 'primary'}
            label={formatDay(order.preferredDate)}
          />
        </DetailLine>
        {order.lines.length > 1 ? (
          <DetailLine icon="weight" text={describeLineTotals(order.lines)} />
        ) : null}
        {order.note ? <DetailLine icon="note-text-outline" text={order.note} /> : null}
      </Touchable>
      {/* The list recycles cards, so the key resets the buttons' state for each order. */}
      <Row key={order.id}>
        <OrderActionButton
          order={order}
          action="decline"
          variant="outline"
          isCompact
          style={styles.fill}
        />
        <OrderActionButton
          order={order}
          action="accept"
          isInert={hasJustMoved}
          isCompact
          style={styles.fill}
        />
      </Row>
    </Card>
  );
}
