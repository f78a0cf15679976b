import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption, Card, Icon, SectionHeader } from '../../../components';
import { COLORS, TONES } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { isOrderActive, ORDER_STATUSES, ORDER_STEPS } from '../../../utils/orderStatus';
import { translateReason } from '../../../utils/suggestedReasons';
import { styles } from './styles';

function getMarker({ status, createdAt }) {
  if (!createdAt) return { icon: 'circle-outline', color: COLORS.borderStrong };
  if (ORDER_STEPS.includes(status)) return { icon: 'check-circle', color: COLORS.success };
  const { icon, tone } = ORDER_STATUSES[status];
  return { icon, color: TONES[tone].color };
}

/** An `event` without `createdAt` is a step still to come. */
function TimelineRow({ event, isLast }) {
  const { t } = useTranslation();
  const { icon, color } = getMarker(event);
  return (
    <View style={styles.timelineRow}>
      <View style={styles.timelineRail}>
        <Icon name={icon} color={color} />
        {isLast ? null : <View style={[styles.timelineConnector, { backgroundColor: color }]} />}
      </View>
      <View style={[styles.timelineBody, !isLast && styles.timelineGap]}>
        <View style={styles.timelineHeading}>
          <AppText variant="label" color={event.createdAt ? COLORS.text : COLORS.textMuted}>
            {t(`orders.status.${event.status}`)}
          </AppText>
          {event.createdAt ? <Caption>{formatDateTime(event.createdAt)}</Caption> : null}
        </View>
        {/* StatusCard shows the latest event's reason. */}
        {event.reason && !event.isLatest ? (
          <Caption>{translateReason(event.reason)}</Caption>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ order }) {
  const { t } = useTranslation();
  const upcomingSteps = isOrderActive(order)
    ? ORDER_STEPS.slice(ORDER_STATUSES[order.status].step)
    : [];
  const events = [
    ...order.events.map((event) => ({ ...event, isLatest: event === order.events.at(-1) })),
    ...upcomingSteps.map((status) => ({ status })),
  ];

  return (
    <>
      <SectionHeader title={t('orderDetail.timeline')} />
      <Card style={styles.timeline}>
        {events.map((event, index) => (
          <TimelineRow key={index} event={event} isLast={index === events.length - 1} />
        ))}
      </Card>
    </>
  );
}
