import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Caption,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useNotificationList } from '../../../hooks/useNotificationList';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { formatDateTime } from '../../../utils/dates';
import { ORDER_STATUSES } from '../../../utils/orderStatus';
import { REDEMPTION_STATES } from '../../../utils/redemptions';
import { styles } from './styles';

const APPEARANCE_BY_TYPE = {
  ...Object.fromEntries(
    Object.entries(ORDER_STATUSES).map(([status, appearance]) => [`order_${status}`, appearance]),
  ),
  points_awarded: { icon: 'star-four-points', tone: 'accent' },
  points_adjusted: { icon: 'plus-minus-variant', tone: 'primary' },
  tier_reached: { icon: 'medal-outline', tone: 'accent' },
  redemption_paid: REDEMPTION_STATES.paid,
  redemption_failed: REDEMPTION_STATES.failed,
};

// A newer server may send a type that this version of the app does not know.
const DEFAULT_APPEARANCE = { icon: 'bell-outline', tone: 'primary' };

function NotificationCard({ notification }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { icon, tone } = APPEARANCE_BY_TYPE[notification.type] ?? DEFAULT_APPEARANCE;
  return (
    <Card onPress={() => openRecord(notification)}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={notification.title}
        subtitle={notification.body}
        maxSubtitleLines={0}
      >
        <Row style={styles.footer}>
          <Caption>{formatDateTime(notification.createdAt)}</Caption>
          {notification.isRead ? null : (
            <Badge icon="circle-medium" tone="accent" label={t('notifications.new')} />
          )}
        </Row>
      </ListRow>
    </Card>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotificationList();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} query={query} onBack={navigation.goBack} />
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button variant="outline" label={t('common.goBack')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
