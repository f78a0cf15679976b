import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow } from '../../components';
import { SPACING, TONES } from '../../theme';
import { ORDER_STATUSES } from '../../utils/orderStatus';
import { useOpenStatusList } from './useOpenStatusList';

export function StatusLink({ status, tone, title }) {
  const openStatusList = useOpenStatusList();
  const { color } = TONES[tone];
  return (
    <Card tone={tone} style={styles.card} onPress={() => openStatusList(status)}>
      <ListRow
        leading={<Icon name={ORDER_STATUSES[status].icon} size={28} color={color} />}
        title={title}
        titleColor={color}
        trailing={<Icon name="chevron-right" color={color} />}
      />
    </Card>
  );
}

export function FlaggedOrdersLink({ count }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <StatusLink status="flagged" tone="warning" title={t('dashboard.beingChecked', { count })} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
